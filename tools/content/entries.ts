/** Reads the core dictionary's files. docs/writing-entries.md describes the format. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { MARKED_CLASSES } from '@/core/dictionary/class-marks';
import { isLabel } from '@/core/dictionary/labels';
import type { Label } from '@/core/dictionary/labels';
import type { Example, Gender, LemmaName, Sense, WordClass } from '@/core/dictionary/model';
import type { Sentence } from '@/core/dictionary/sentences';

import { InputError, stopAt } from '../input-error';
import type { ListedForms } from '../packs/lemma-forms';
import { CONTENT_DIR } from '../paths';

export const CORE_SOURCE = 'core';

export interface WrittenSense extends Sense {
  zh: string;
  en: string;
  es: string;
  examples: [Required<Pick<Example, 'es' | 'zh'>>];
}

export interface WrittenEntry extends LemmaName, ListedForms {
  band: number;
  senses: WrittenSense[];
  note?: string;
  file: string;
  line: number;
}

const CLASS_CODES: Record<string, [WordClass, Gender?]> = {
  'm.': ['noun', 'm'],
  'f.': ['noun', 'f'],
  'm.f.': ['noun', 'mf'],
  'm.pl.': ['noun', 'm'],
  'f.pl.': ['noun', 'f'],
  ...Object.fromEntries(MARKED_CLASSES.map(([mark, pos]) => [mark.replace(' ', ''), [pos]])),
};
const FORM_KEYS = { pl: 'plurals', short: 'short', sup: 'superlatives', var: 'variants' } as const;

const splitList = (text: string): string[] => text.split(',').map((item) => item.trim());

function requireColumns(columns: string[], names: string[]): void {
  if (columns.length !== names.length) {
    throw new Error(`expected ${names.length} columns (${names.join('|')}), not ${columns.length}`);
  }
  const empty = names.find((name, i) => name !== 'labels' && columns[i] === '');
  if (empty !== undefined) throw new Error(`the ${empty} column is empty`);
}

function parseListedForms(column: string): Partial<ListedForms> {
  const forms: Partial<ListedForms> = {};
  for (const pair of column.split(';').filter((text) => text !== '')) {
    const [key = '', value = ''] = pair.trim().split('=');
    if (!(key in FORM_KEYS) || value === '') throw new Error(`unknown form "${pair}"`);
    forms[FORM_KEYS[key as keyof typeof FORM_KEYS]] = value === '-' ? [] : splitList(value);
  }
  return forms;
}

function parseWord(columns: string[], file: string, line: number): WrittenEntry {
  const [spelling = '', code = '', band = '', forms = '', ...extra] = columns;
  const [pos, gender = null] = CLASS_CODES[code] ?? [];
  if (pos === undefined) throw new Error(`unknown class "${code}"`);
  if (!/^[1-5]$/.test(band)) throw new Error(`the band must be 1 to 5, not "${band}"`);
  if (extra.length > 0) throw new Error('a word row has at most 4 columns');
  // A saying may hold a comma of its own.
  const [headword = '', feminine = null] =
    pos === 'expression' ? [spelling.slice(1)] : splitList(spelling.slice(1));
  if (headword === '') throw new Error('the headword is empty');
  const pluralOnly = code.endsWith('.pl.');
  const word = { headword, pos, gender, feminine, pluralOnly, ...parseListedForms(forms) };
  return { ...word, band: Number(band), senses: [], file, line };
}

function parseLabels(column: string): Pick<Sense, 'labels' | 'pattern'> {
  const tokens = column.split(' ').filter((token) => token !== '');
  const patternStart = tokens.findIndex((token) => !isLabel(token));
  const labels = (patternStart < 0 ? tokens : tokens.slice(0, patternStart)) as Label[];
  const pattern = tokens.slice(labels.length).join(' ');
  const unknown = /^[\p{L}.]+\.(?= [^+]|$)/u.exec(pattern)?.[0];
  if (unknown !== undefined) throw new Error(`unknown label "${unknown}"`);
  return { ...(labels.length > 0 && { labels }), ...(pattern !== '' && { pattern }) };
}

const SENSE_COLUMNS = ['number', 'labels', 'Chinese', 'English', 'definition', 'example', 'translation'];

function addRow(entry: WrittenEntry, columns: string[]): void {
  const [kind = '', first = '', zh = '', en = '', es = '', example = '', translation = ''] = columns;
  if (/^\d+$/.test(kind)) {
    requireColumns(columns, SENSE_COLUMNS);
    const expected = entry.senses.length + 1;
    if (Number(kind) !== expected) throw new Error(`expected sense ${expected}, not ${kind}`);
    const examples: WrittenSense['examples'] = [{ es: example, zh: translation }];
    entry.senses.push({ source: CORE_SOURCE, ...parseLabels(first), zh, en, es, examples });
    return;
  }
  const sense = entry.senses.at(-1);
  if (sense === undefined) throw new Error(`a "${kind}" row needs a sense above it`);
  if (kind === 'col') {
    requireColumns(columns, ['col', 'Spanish', 'Chinese', 'English']);
    (sense.collocations ??= []).push({ es: first, zh, en });
  } else if (kind === 'syn' || kind === 'ant') {
    requireColumns(columns, [kind, 'words']);
    (sense[kind === 'syn' ? 'synonyms' : 'antonyms'] ??= []).push(...splitList(first));
  } else if (kind === 'note') {
    requireColumns(columns, ['note', 'text']);
    if (entry.note !== undefined) throw new Error('a word has at most one note');
    entry.note = first;
  } else {
    throw new Error(`unknown kind of row "${kind}"`);
  }
}

/** Parses one file. Each bad row is passed to `report` and left out. */
export function parseEntries(
  text: string,
  file: string,
  report: (error: InputError) => void,
): WrittenEntry[] {
  const rows = parse(text.normalize('NFC'), {
    delimiter: '|',
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: false,
    bom: true,
    trim: true,
    relax_column_count: true,
  });
  const entries: WrittenEntry[] = [];
  rows.forEach((columns, index) => {
    if (columns.every((column) => column === '')) return;
    try {
      const entry = entries.at(-1);
      if (columns[0]?.startsWith('@') === true) entries.push(parseWord(columns, file, index + 1));
      else if (entry === undefined) throw new Error('expected a word row, starting with @');
      else addRow(entry, columns);
    } catch (error) {
      report(new InputError(file, index + 1, (error as Error).message));
    }
  });
  for (const { senses, headword, line } of entries) {
    if (senses.length === 0) report(new InputError(file, line, `${headword} has no sense`));
  }
  return entries;
}

/** The word packs that the project writes, each in a folder of `content/word-packs`. */
export const WORD_PACKS = ['business', 'law'] as const;
export type WordPack = (typeof WORD_PACKS)[number];

/** All of the core dictionary, or of a word pack, which is then its senses' source. By default the first bad row throws. */
export function readEntries(
  report: (error: InputError) => void = stopAt,
  pack?: WordPack,
): WrittenEntry[] {
  const folder = path.join(CONTENT_DIR, pack === undefined ? 'dictionary' : `word-packs/${pack}`);
  const entries = readdirSync(folder)
    .filter((name) => name.endsWith('.psv'))
    .sort()
    .map((name) => path.relative(process.cwd(), path.join(folder, name)))
    .flatMap((file) => parseEntries(readFileSync(file, 'utf8'), file, report));
  for (const sense of entries.flatMap(({ senses }) => senses)) sense.source = pack ?? CORE_SOURCE;
  return entries;
}

export function examplesOf(entries: WrittenEntry[]): Sentence[] {
  return entries.flatMap(({ senses }) => senses.map(({ examples, source }) => ({ ...examples[0], source })));
}
