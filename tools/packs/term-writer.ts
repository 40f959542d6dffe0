import { splitGloss } from '@/core/dictionary/glosses';
import { chineseKey } from '@/core/dictionary/tokens';
import type { Term, TermSummary } from '@/core/encyclopedia/terms';
import { wordSpans } from '@/core/spanish/text';

import { foldHanziWithTable } from '../chinese';
import type { PackDatabase } from './pack-writer';

/** Shorter words inside a term are articles and prepositions. */
const SHORTEST_WORD = 4;

/** A key is found by its start, so a text is also keyed from each later word or character. */
function laterParts(name: string, equivalents: string[]): string[] {
  const words = wordSpans(name).filter(({ text }) => text.length >= SHORTEST_WORD);
  return [
    ...words.map(({ start }) => name.slice(start)),
    ...equivalents.flatMap((text) =>
      Array.from(text.matchAll(/\p{Script=Han}(?=.)/gu), ({ index }) => text.slice(index)),
    ),
  ];
}

export function writeTerms(db: PackDatabase, terms: Term[]): void {
  const insertTerm = db.prepare('INSERT INTO term VALUES (?, ?, ?, ?, ?)');
  const insertKey = db.prepare('INSERT OR IGNORE INTO term_key VALUES (?, ?, ?)');
  terms.forEach(({ term, gloss, labels, topic, body, example, translation }, id) => {
    const summary: TermSummary = { term, gloss, labels };
    const whole: Term = { ...summary, topic, body, example, translation };
    insertTerm.run(id, term, topic, JSON.stringify(summary), JSON.stringify(whole));
    const equivalents = splitGloss(foldHanziWithTable(gloss)).map(({ text }) => text);
    for (const text of [term, ...equivalents]) insertKey.run(chineseKey(text), id, 0);
    for (const text of laterParts(term, equivalents)) insertKey.run(chineseKey(text), id, 1);
  });
}
