import { t } from 'i18next';

import { DEFAULT_FOLDER } from './word-book';

/** Null stands for every folder. */
export function folderName(folder: string | null): string {
  if (folder === null) return t('wordBook.allWords');
  return folder === DEFAULT_FOLDER ? t('wordBook.defaultFolder') : folder;
}
