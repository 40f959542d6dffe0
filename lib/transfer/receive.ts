import { t } from 'i18next';

import { reasonOf } from '../packs/failure';
import { packManager } from '../packs/packs';
import type { PickedFile } from '../platform/picked-file';
import { addFileToLibrary, describeFailure, openDocument } from '../reader/library';
import { linkTo } from '../shell/links';
import { isPack, refusalOf } from './file-rules';

export interface Outcome {
  message: string;
  /** Missing if the file was not taken. */
  open?: () => void;
}

/** Installs a pack, or adds a document to the Reader's library. */
export async function receiveFile(file: PickedFile): Promise<Outcome> {
  const refusal = refusalOf(file);
  if (refusal !== undefined) return { message: refusal.body };
  if (isPack(file))
    return packManager.installFile(file).then(
      () => ({ message: t('transfer.installed'), open: linkTo('/word-packs') }),
      (error: unknown) => ({
        message: t(reasonOf(error) === 'space' ? 'packs.failures.space' : 'transfer.invalidPack'),
      }),
    );
  return addFileToLibrary(file).then(
    (id) => ({ message: t('transfer.added'), open: () => openDocument(id) }),
    (error: unknown) => ({ message: describeFailure(error) }),
  );
}
