/** Writes lemmas with everything that finds them: forms, equivalents and near spellings. */
import type { Statement } from 'better-sqlite3';

import { groupBy } from '@/core/collections';
import type { Lemma, LemmaBody } from '@/core/dictionary/model';
import type { Form } from '@/core/spanish/slots';
import { commonPrefixLength, fold, keyOf, splitHead, wordsOf } from '@/core/spanish/text';

import { equivalentWriter } from './equivalent-writer';
import type { PackDatabase } from './pack-writer';
import { SpellingWriter } from './spelling-writer';

export interface Word {
  lemma: Lemma;
  /** From `lemmaForms`. Empty when an earlier pack already leads to the lemma. */
  forms: Form[];
  body: LemmaBody;
}

const SHOWN_SLOTS = new Set([
  'feminine',
  'plural',
  'femininePlural',
  'short',
  'superlative',
  'variant',
]);

export class WordWriter {
  private readonly paradigms = new Map<string, number>();
  private readonly spellings: SpellingWriter;
  private readonly writeEquivalents: ReturnType<typeof equivalentWriter>;
  private readonly insert: Record<'lemma' | 'body' | 'stem' | 'ending', Statement>;

  /** `isSuggested` says whether an earlier pack already suggests a lemma's spellings. */
  constructor(
    private readonly db: PackDatabase,
    isSuggested: (lemma: Lemma) => boolean = () => false,
  ) {
    this.spellings = new SpellingWriter(isSuggested);
    this.writeEquivalents = equivalentWriter(db);
    this.insert = {
      lemma: db.prepare(`INSERT INTO lemma VALUES (NULL, :key, :headword, :pos, :gender, :feminine,
        :pluralOnly, :pronominal, :rank, :band, :gloss, :glossMatched)`),
      body: db.prepare('INSERT INTO body VALUES (?, ?)'),
      stem: db.prepare('INSERT OR IGNORE INTO stem VALUES (?, ?, ?, ?, ?, ?)'),
      ending: db.prepare('INSERT INTO ending VALUES (?, ?, ?, ?, ?)'),
    };
  }

  /** A page's lemmas are shown in the order that they are added. */
  add({ lemma, forms, body }: Word): void {
    const flags = {
      pluralOnly: Number(lemma.pluralOnly),
      glossMatched: Number(lemma.glossMatched),
    };
    const row = { ...lemma, ...flags, key: keyOf(lemma.headword) };
    const id = Number(this.insert.lemma.run(row).lastInsertRowid);
    const shown = lemma.pos === 'verb' ? [] : forms.filter(({ slot }) => SHOWN_SLOTS.has(slot));
    const json = JSON.stringify({
      ...body,
      ...(shown.length > 0 && lemma.gloss !== '' && { forms: shown }),
    });
    if (json !== '{"senses":[]}') this.insert.body.run(id, json);
    this.writeForms(id, forms);
    this.writeEquivalents(id, lemma, body.senses);
    this.spellings.add(lemma, forms);
  }

  finish(): void {
    this.spellings.write(this.db);
  }

  /** Stores the letters that all forms share once, and the rest as a paradigm that words share. */
  private writeForms(id: number, forms: Form[]): void {
    const split = forms.map(({ text, slot }) => ({ slot, ...splitHead(wordsOf(text).join(' ')) }));
    for (const [tail, group] of groupBy(split, (form) => form.tail)) {
      const first = group[0].head;
      const stem = first.slice(
        0,
        Math.min(...group.map(({ head }) => commonPrefixLength(first, head))),
      );
      const paradigm = this.paradigmOf(
        group.map(({ head, slot }) => ({ text: head.slice(stem.length), slot })),
      );
      this.insert.stem.run(fold(stem), fold(tail), id, paradigm, stem, tail);
    }
  }

  private paradigmOf(endings: Form[]): number {
    const signature = endings.map(({ text, slot }) => `${text} ${slot}`).join();
    const known = this.paradigms.get(signature);
    if (known !== undefined) return known;
    const paradigm = this.paradigms.size + 1;
    this.paradigms.set(signature, paradigm);
    endings.forEach(({ text, slot }, position) =>
      this.insert.ending.run(paradigm, fold(text), position, text, slot),
    );
    return paradigm;
  }
}
