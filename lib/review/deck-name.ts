import { t } from 'i18next';

import { packName } from '../packs/pack-name';
import { folderName } from '../word-book/folder-name';
import type { DeckSource } from './decks';

const BANDS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

export function deckName(source: DeckSource): string {
  if ('folder' in source) return folderName(source.folder);
  const band = source.band === null ? undefined : BANDS[source.band - 1];
  return band === undefined ? packName(source.pack) : t(`review.bands.${band}`);
}
