/** Writes the index that suggestions come from. */
import { sortBy } from '@/core/collections';
import type { Lemma } from '@/core/dictionary/model';
import { attachClitics, CLITICS, takesAttachedClitics } from '@/core/spanish/clitics';
import { changeIn, spell } from '@/core/spanish/conjugation/changes';
import { regularEndings, splitInfinitive } from '@/core/spanish/conjugation/regular';
import { nearKeys } from '@/core/spanish/misspelling';
import type { Form } from '@/core/spanish/slots';
import { fold } from '@/core/spanish/text';

import { spellingRank } from './frequency';
import type { PackDatabase } from './pack-writer';

/** The verb forms that learners write, which are offered even where no word list has them. */
const LEARNER_SLOT =
  /^(?:base|gerund|participle$|(?:indicative\.\w+|subjunctive\.present)\/[12346])/;
const LEARNER_BAND = 3;
/** Words up to this rank are found across two wrong letters, and the rest across one. */
const DEEP_RANK = 9000;
const UNATTESTED_RANK = 50_000;

export class SpellingWriter {
  private readonly ranks = new Map<string, number>();
  private readonly mistakes: [key: string, text: string][] = [];

  /** `skips` says which spellings an earlier pack already offers. */
  constructor(private readonly skips: (lemma: Lemma) => boolean) {}

  add(lemma: Lemma, forms: Form[]): void {
    if (lemma.gloss === '' || lemma.headword.includes(' ') || this.skips(lemma)) return;
    const isLearnerVerb = lemma.pos === 'verb' && lemma.band !== null && lemma.band <= LEARNER_BAND;
    for (const form of forms) {
      const { text, slot } = form;
      const isExpected =
        lemma.pos === 'verb' ? isLearnerVerb && LEARNER_SLOT.test(slot) : lemma.band !== null;
      // A rare word that is spelled like a common one is no likelier for that.
      const attested = spellingRank(text);
      if (attested !== undefined) this.offer(text, Math.max(attested, lemma.rank));
      else if (isExpected || (slot === 'base' && lemma.rank < UNATTESTED_RANK)) {
        this.offer(text, UNATTESTED_RANK + 20 * lemma.rank);
      }
      if (lemma.pos !== 'verb' || lemma.band === null) continue;
      if (takesAttachedClitics(slot)) this.addWithClitics(text);
      if (isExpected) this.addRegularised(form, lemma.headword);
    }
  }

  private offer(text: string, rank: number): void {
    this.ranks.set(text, Math.min(rank, this.ranks.get(text) ?? Infinity));
  }

  private addWithClitics(form: string): void {
    for (const clitic of CLITICS) {
      const text = attachClitics(form, [clitic]);
      const rank = spellingRank(text);
      if (rank !== undefined) this.offer(text, rank);
    }
  }

  /** What a learner writes who takes an irregular verb for a regular one: sabo, hació. */
  private addRegularised(form: Form, infinitive: string): void {
    if (changeIn(form, infinitive) === null) return;
    const { stem, verbClass } = splitInfinitive(infinitive);
    for (const ending of regularEndings(verbClass, form.slot)) {
      for (const wrong of [stem + ending, spell(stem, ending, verbClass).text]) {
        if (fold(wrong) !== fold(form.text)) this.mistakes.push([fold(wrong), form.text]);
      }
    }
  }

  write(db: PackDatabase): void {
    const insertSpelling = db.prepare('INSERT INTO spelling VALUES (?, ?, ?)');
    const insertNear = db.prepare('INSERT OR IGNORE INTO near VALUES (?, ?)');
    const insertMistake = db.prepare('INSERT OR IGNORE INTO mistake VALUES (?, ?, ?)');
    for (const [id, [text, rank]] of sortBy(this.ranks, ([, place]) => place).entries()) {
      insertSpelling.run(id, text, rank);
      const depth = rank <= DEEP_RANK && text.length >= 6 ? 2 : 1;
      for (const hash of nearKeys(fold(text), depth)) insertNear.run(hash, id);
    }
    for (const [key, text] of this.mistakes)
      insertMistake.run(key, text, this.ranks.get(text) ?? UNATTESTED_RANK);
  }
}
