import { unique } from '../collections';
import { chineseRuns } from './tokens';
import { CORE_PACK } from './pack';
import type { Pack } from './pack';

/** Folds Traditional characters to the Simplified ones that indexes are keyed by. */
export async function foldHanzi(packs: readonly Pack[], text: string): Promise<string> {
  const characters = unique(Array.from(chineseRuns(text).join('')));
  const core = packs.find(({ id }) => id === CORE_PACK);
  if (core === undefined || characters.length === 0) return text;
  const rows = await core.db.all<{ traditional: string; simplified: string }>(
    'SELECT * FROM hanzi WHERE traditional IN (SELECT value FROM json_each(:characters))',
    { characters: JSON.stringify(characters) },
  );
  return rows.reduce((folded, row) => folded.replaceAll(row.traditional, row.simplified), text);
}
