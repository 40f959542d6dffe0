import { t } from 'i18next';

const STANDARD_PACKS = ['core', 'extended', 'sentences', 'recordings', 'business', 'law'] as const;

/** An operator's pack keeps the name that it was given. */
export function packName(id: string, given = id): string {
  const standard = STANDARD_PACKS.find((each) => each === id);
  return standard === undefined ? given : t(`packs.names.${standard}`);
}
