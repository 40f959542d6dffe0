/** English senses, etymologies and examples from the pinned 2026 extract of Wiktionary. */
import { z } from 'zod';

import type { Relation, RelationKind, Sense } from '@/core/dictionary/model';

import { cleanGloss, isMeaning } from './clean-text';
import { readJson } from './lines';
import { labelsOf } from './source-labels';
import { wordClassOf } from './source-word';
import type { SourceWord } from './source-word';

export const WIKTIONARY = 'wiktionary';
export const TATOEBA = 'tatoeba';

const words = z.array(z.string()).default([]);
const examples = z.array(z.array(z.string().nullable())).default([]);
const sense = z.object({
  gloss: z.string(),
  labels: words,
  regionLabels: words,
  topics: words,
  synonyms: words,
  antonyms: words,
  examples,
});
const entry = z.object({
  lemma: z.string(),
  pos: z.string(),
  gender: z.enum(['m', 'f', 'mf']).optional(),
  senses: z.array(sense),
  examples,
  etymology: z.string().optional(),
  relatedWords: words,
  synonyms: words,
  antonyms: words,
});
const chunk = z.object({ stores: z.object({ entries: z.array(entry).default([]) }) });

export function relationsTo(kind: RelationKind, targets: string[], source: string): Relation[] {
  return targets.map((word) => ({
    kind: kind === 'associated' && word.includes(' ') ? 'phrase' : kind,
    word,
    source,
  }));
}

function senseOf(row: z.infer<typeof sense>): Sense[] {
  const en = cleanGloss(row.gloss);
  if (!isMeaning(en)) return [];
  const labels = labelsOf([...row.labels, ...row.regionLabels, ...row.topics]);
  const translated = row.examples.flatMap(([es, english]) =>
    typeof es === 'string' && typeof english === 'string'
      ? [{ es: cleanGloss(es), en: cleanGloss(english) }]
      : [],
  );
  return [
    {
      source: WIKTIONARY,
      labels,
      en,
      examples: translated,
      synonyms: row.synonyms,
      antonyms: row.antonyms,
    },
  ];
}

function wordOf(row: z.infer<typeof entry>): SourceWord {
  const etymology = cleanGloss(row.etymology ?? '');
  return {
    headword: row.lemma,
    pos: wordClassOf(row.pos),
    gender: row.gender,
    senses: row.senses.flatMap(senseOf),
    etymology: etymology === '' ? undefined : { text: etymology, source: WIKTIONARY },
    examples: row.examples.flatMap(([es, en, , author, , translator]) => {
      if (typeof es !== 'string' || typeof en !== 'string') return [];
      const credit = [...new Set([author, translator])]
        .filter((name) => typeof name === 'string')
        .join(', ');
      return [{ es, en, credit, source: TATOEBA }];
    }),
    relations: [
      ...relationsTo('synonym', row.synonyms, WIKTIONARY),
      ...relationsTo('antonym', row.antonyms, WIKTIONARY),
      ...relationsTo('associated', row.relatedWords, WIKTIONARY),
    ],
  };
}

export function* readWiktionary2026(files: string[]): Generator<SourceWord> {
  for (const file of files) yield* readJson(file, chunk).stores.entries.map(wordOf);
}
