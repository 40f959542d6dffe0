/** Words to offer before anything is typed. */
import { LEMMA_COLUMNS, toLemma } from './lemma-rows';
import type { LemmaRow } from './lemma-rows';
import type { Lemma, Sense } from './model';
import { queryPacks } from './pack';
import type { Pack } from './pack';

const COMMON_VERBS = 120;

export async function commonVerbs(packs: readonly Pack[]): Promise<Lemma[]> {
  const sql = `SELECT ${LEMMA_COLUMNS} FROM lemma l
    WHERE pos = 'verb' AND band = 1 AND headword NOT LIKE '% %' ORDER BY rank LIMIT ${COMMON_VERBS}`;
  return (await queryPacks<LemmaRow>(packs.slice(0, 1), 'words', sql)).map(toLemma);
}

/** A large prime, so that one day's word is far in the alphabet from the next's. */
const STRIDE = 7919;

/** A middling word with no register or region, the same for everyone on the same day. */
export async function wordOfDay(
  packs: readonly Pack[],
  day: number,
): Promise<{ lemma: Lemma; sense: Sense } | null> {
  const sql = `WITH fitting AS NOT MATERIALIZED (
      SELECT l.id, ${LEMMA_COLUMNS}, b.json -> '$.senses[0]' AS sense FROM lemma l CROSS JOIN body b ON b.lemma = l.id
      WHERE band IN (2, 3) AND pos IN ('noun', 'adjective') AND b.json -> '$.senses[0].labels' IS NULL
    )
    SELECT * FROM fitting WHERE id >= :step % (SELECT id FROM fitting ORDER BY id DESC LIMIT 1) ORDER BY id LIMIT 1`;
  const [row] = await queryPacks<LemmaRow & { sense: string }>(packs.slice(0, 1), 'words', sql, {
    step: day * STRIDE,
  });
  return row === undefined ? null : { lemma: toLemma(row), sense: JSON.parse(row.sense) as Sense };
}
