/** Streams complete wiktextract files of the Spanish, English and Chinese Wiktionaries. */
import { z } from 'zod';

import type { Gender, Sense } from '@/core/dictionary/model';

import { toSimplified } from '../chinese';
import { cleanGloss, isMeaning } from './clean-text';
import { parseLines } from './lines';
import { labelsOf } from './source-labels';
import { wordClassOf } from './source-word';
import type { SourceWord } from './source-word';
import { WIKCIONARIO } from './wikcionario';
import { relationsTo, WIKTIONARY } from './wiktionary-2026';

export const EDITIONS = ['es', 'en', 'zh'] as const;
export type Edition = (typeof EDITIONS)[number];
export const CHINESE_WIKTIONARY = 'zhwiktionary';
const SOURCES: Record<Edition, string> = {
  es: WIKCIONARIO,
  en: WIKTIONARY,
  zh: CHINESE_WIKTIONARY,
};

const texts = z.array(z.string()).default([]);
const links = z.array(z.object({ word: z.string().default('') })).default([]);
const example = z.object({
  text: z.string().default(''),
  translation: z.string().optional(),
  ref: z.string().optional(),
});
const sense = z.object({
  glosses: texts,
  tags: texts,
  topics: texts,
  form_of: links,
  synonyms: links,
  antonyms: links,
  examples: z.array(example).default([]),
});
const record = z.object({
  word: z.string(),
  pos: z.string().optional(),
  pos_title: z.string().optional(),
  tags: texts,
  senses: z.array(sense).default([]),
  forms: z.array(z.object({ form: z.string().default(''), tags: texts })).default([]),
  etymology_text: z.string().optional(),
  etymology_texts: texts,
  synonyms: links,
  antonyms: links,
  derived: links,
  related: links,
  idioms: links,
});
type WiktextractRecord = z.infer<typeof record>;

const wordsIn = (list: z.infer<typeof links>): string[] => list.map(({ word }) => word);

function senseOf(row: z.infer<typeof sense>, wordTags: string[], edition: Edition): Sense[] {
  const inScript = (text: string): string => (edition === 'zh' ? toSimplified(text) : text);
  // A sub-sense repeats its parents' glosses before its own.
  const gloss = inScript(cleanGloss(row.glosses.at(-1) ?? ''));
  if (!isMeaning(gloss) || row.form_of.length > 0 || row.tags.includes('form-of')) return [];
  const examples = row.examples
    .filter(({ text, ref }) => text !== '' && ref === undefined)
    .map(({ text, translation }) => ({
      es: cleanGloss(text),
      ...(translation !== undefined && edition !== 'es' && { [edition]: inScript(translation) }),
    }));
  const labels = labelsOf([...wordTags, ...row.tags, ...row.topics]);
  const related = { synonyms: wordsIn(row.synonyms), antonyms: wordsIn(row.antonyms) };
  return [{ source: SOURCES[edition], labels, [edition]: gloss, examples, ...related }];
}

function genderOf({ tags, senses }: WiktextractRecord): Gender | undefined {
  const all = [...tags, ...(senses[0]?.tags ?? [])];
  if (all.includes('masculine')) return all.includes('feminine') ? 'mf' : 'm';
  return all.includes('feminine') ? 'f' : undefined;
}

function wordOf(row: WiktextractRecord, edition: Edition): SourceWord[] {
  // The Chinese edition's untitled entries are reported to be copies of a printed dictionary.
  if (edition === 'zh' && (row.pos_title ?? '') === '') return [];
  const senses = row.senses.flatMap((each) => senseOf(each, row.tags, edition));
  if (senses.length === 0 || row.pos === 'character') return [];
  const source = SOURCES[edition];
  const pos = wordClassOf(row.pos);
  const etymology = cleanGloss(row.etymology_text ?? row.etymology_texts.join(' '));
  const feminine = row.forms.find(
    ({ tags }) => tags.includes('feminine') && !tags.includes('plural'),
  )?.form;
  return [
    {
      headword: row.word,
      pos,
      gender: pos === 'noun' ? genderOf(row) : undefined,
      feminine: pos === 'adjective' && feminine !== row.word ? feminine : undefined,
      senses,
      etymology: etymology === '' ? undefined : { text: etymology, source },
      relations: [
        ...relationsTo('synonym', wordsIn(row.synonyms), source),
        ...relationsTo('antonym', wordsIn(row.antonyms), source),
        ...relationsTo(
          'associated',
          wordsIn([...row.derived, ...row.related, ...row.idioms]),
          source,
        ),
      ],
    },
  ];
}

const anyRecord = z.looseObject({ lang_code: z.string().optional() });

export function readWiktextract(file: string, edition: Edition): AsyncGenerator<SourceWord> {
  return parseLines(file, (line) => {
    // Most lines of a complete file are other languages, and parsing them would take hours.
    if (/^\s*\{.*\}\s*$/.test(line) && !line.includes('"es"')) return [];
    const parsed = anyRecord.parse(JSON.parse(line));
    return parsed.lang_code === 'es' ? wordOf(record.parse(parsed), edition) : [];
  });
}
