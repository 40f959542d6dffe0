import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './picked-file';

export async function pickFile(mimeTypes?: string[]): Promise<PickedFile | null> {
  return (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file ?? null;
}
