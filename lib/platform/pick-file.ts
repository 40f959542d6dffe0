import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { contentOf } from './phone-file';
import type { PickedFile } from './picked-file';

/** Opens the system's file picker. Null when the user cancels. Nothing is read until asked for. */
export async function pickFile(mimeTypes?: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
  if (asset === undefined) return null;
  // The picker's copy in the cache has a made-up name.
  return { name: asset.name, ...contentOf(new File(asset.uri)) };
}
