/** The rules that every entry of the core dictionary must keep, beyond its format. */
import { labelKind } from '@/core/dictionary/labels';
import { lemmaId } from '@/core/dictionary/model';
import { splitClitics } from '@/core/spanish/clitics';
import { splitDerivation } from '@/core/spanish/derivation';
import { fold, hasChinese, wordsOf } from '@/core/spanish/text';

import { InputError } from '../input-error';
import { lemmaForms } from '../packs/lemma-forms';
import { INFINITIVE } from '../verbs/verb-forms';
import type { WrittenEntry, WrittenSense } from './entries';
import { writingProblems } from './spelling';
import type { MisspelledIn } from './spelling';

const CONTRACTIONS = new Map(Object.entries({ al: ['a', 'el'], del: ['de', 'el'] }));
/** Parts of a phrase that change with the speaker: a mi gusto, a su gusto. */
const POSSESSIVE = /^(?:mi|tu|su|nuestr[oa]|vuestr[oa])s?$/;

/** A word, and what it could be with its pronouns or suffix taken off. */
function readingsOf(word: string): string[] {
  return [
    word,
    ...(CONTRACTIONS.get(word) ?? []),
    ...(POSSESSIVE.test(word) ? ['su', 'sus'] : []),
    ...splitClitics(word).flatMap(({ host, clitics }) => [host, ...clitics]),
    ...splitDerivation(word).map(({ base }) => base),
  ];
}

/** Whether the words of one of the forms come in the text in order. Others may stand between. */
export function containsForm(text: string, forms: string[]): boolean {
  const readings = wordsOf(fold(text)).map(readingsOf);
  // The last word of a phrase may agree with the subject: estar harto, están hartas.
  const matches = (reading: string[], part: string, isHead: boolean): boolean =>
    reading.includes(part) ||
    (!isHead && reading.some((word) => word.replace(/[oa]s?$/, 'o') === part));
  return forms.some((form) => {
    const parts = wordsOf(fold(form));
    let next = 0;
    for (const reading of readings) {
      if (matches(reading, parts[next] ?? '', next === 0)) next++;
    }
    return next >= parts.length;
  });
}

const OPEN_CLASSES = new Set(['noun', 'verb', 'adjective', 'adverb']);
/** Verbs that no definition can do without. */
const DEFINING_VERBS = new Set(['ser', 'estar', 'haber', 'hacer', 'tener']);

function isCircular(entry: WrittenEntry, definition: string, forms: string[]): boolean {
  if (!OPEN_CLASSES.has(entry.pos) || DEFINING_VERBS.has(entry.headword)) return false;
  if (entry.headword.length <= 3 && entry.pos === 'adverb') return false;
  const text = ` ${wordsOf(definition.toLowerCase()).join(' ')} `;
  // A conjugated form may be another word altogether (para, como, cosa), so it is let pass.
  const spellings = entry.pos === 'verb' ? [entry.headword, `${entry.headword}se`] : forms;
  return spellings.some((spelling) => text.includes(` ${spelling} `));
}

function* senseProblems(entry: WrittenEntry, sense: WrittenSense, forms: string[]): Generator<string> {
  const [example] = sense.examples;
  const isPlainVerb = entry.pos === 'verb' && !entry.headword.includes(' ');
  if (isPlainVerb && sense.labels?.some((label) => labelKind(label) === 'verb') !== true) {
    yield 'needs tr., intr., prnl., cop., aux. or impers.';
  }
  if (!hasChinese(sense.zh) || !hasChinese(example.zh)) yield 'a Chinese column has no Chinese';
  if (hasChinese(sense.en + sense.es + example.es)) yield 'Chinese in a Spanish or English column';
  if (!/[.?!…»”"]$/.test(example.es)) yield 'the example has no final punctuation';
  if (example.es.includes('?') !== example.es.includes('¿')) yield 'the example lacks ¿ or ?';
  if (example.es.includes('!') !== example.es.includes('¡')) yield 'the example lacks ¡ or !';
  if (!containsForm(example.es, forms)) {
    yield `the example has no form of the headword: ${example.es}`;
  }
  if (isCircular(entry, sense.es, forms)) yield `the definition uses the headword: ${sense.es}`;
}

function* entryProblems(entry: WrittenEntry, misspelledIn: MisspelledIn): Generator<string> {
  const { headword, senses } = entry;
  if (entry.pos === 'verb' && !headword.includes(' ') && !INFINITIVE.test(headword)) {
    yield 'a verb goes under its plain infinitive';
  }
  const forms = lemmaForms(entry).map(({ text }) => text);
  for (const [index, sense] of senses.entries()) {
    for (const problem of senseProblems(entry, sense, forms)) yield `sense ${index + 1}: ${problem}`;
  }
  const pairs = senses.flatMap((sense) => [sense, ...sense.examples, ...(sense.collocations ?? [])]);
  const spanish = [headword, entry.feminine ?? '', ...pairs.map(({ es }) => es)].join(' ');
  yield* writingProblems(misspelledIn(spanish), pairs.map(({ zh }) => zh).join('') + (entry.note ?? ''));
}

function problemAt(entry: WrittenEntry, problem: string): InputError {
  return new InputError(entry.file, entry.line, `${entry.headword}: ${problem}`);
}

export function checkEntry(entry: WrittenEntry, misspelledIn: MisspelledIn): InputError[] {
  return Array.from(entryProblems(entry, misspelledIn), (problem) => problemAt(entry, problem));
}

export function findDuplicates(entries: WrittenEntry[], among = entries): InputError[] {
  const byId = new Map<string, WrittenEntry[]>();
  for (const entry of among) byId.set(lemmaId(entry), [...(byId.get(lemmaId(entry)) ?? []), entry]);
  return entries.flatMap((entry) => {
    const other = byId.get(lemmaId(entry))?.find((candidate) => candidate !== entry);
    return other === undefined ? [] : [problemAt(entry, `also at ${other.file}:${other.line}`)];
  });
}

export function findBrokenReferences(entries: WrittenEntry[], among = entries): InputError[] {
  const headwords = new Set(among.map(({ headword }) => headword));
  return entries.flatMap((entry) =>
    entry.senses
      .flatMap(({ synonyms = [], antonyms = [] }) => [...synonyms, ...antonyms])
      .filter((word) => !headwords.has(word) || word === entry.headword)
      .map((word) => problemAt(entry, `"${word}" is not another entry: take it out of syn or ant`)),
  );
}
