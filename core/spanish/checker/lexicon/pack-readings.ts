/** Reads words off one pack's stems and endings, each with the rest of its paradigm. */
import { groupBy, sortBy, unique } from '../../../collections';
import { rarity } from '../../../dictionary/lemma-rows';
import type { LemmaRow } from '../../../dictionary/lemma-rows';
import type { WordClass } from '../../../dictionary/model';
import type { Pack } from '../../../dictionary/pack';
import { isFiniteSlot } from '../../slots';
import type { Slot } from '../../slots';
import { byVowelEnding } from './reading';
import type { Features, Reading, Tag } from './reading';

// CROSS JOIN fixes the order: each cut of a word is tried as a stem, then the rest as an ending.
const STEMS_SQL = `
SELECT w.value AS key, s.text AS stem, s.paradigm, e.text AS ending, e.slot, l.id,
  l.headword, l.pos, l.gender, l.feminine, l.pluralOnly, l.rank, l.band
FROM json_each(:keys) w
CROSS JOIN cut ON cut.length <= length(w.value)
CROSS JOIN stem s ON s.key = substr(w.value, 1, cut.length) AND s.tailKey = ''
CROSS JOIN ending e ON e.paradigm = s.paradigm AND e.key = substr(w.value, cut.length + 1)
CROSS JOIN lemma l ON l.id = s.lemma`;
const PARADIGMS_SQL = `
SELECT paradigm, slot, text FROM ending
WHERE paradigm IN (SELECT value FROM json_each(:ids)) ORDER BY position DESC`;

interface Row extends Omit<LemmaRow, 'gloss' | 'glossMatched' | 'pronominal'> {
  key: string;
  stem: string;
  paradigm: number;
  ending: string;
  slot: Slot;
  id: number;
}

const TAG_OF_CLASS: Partial<Record<WordClass, Tag>> = {
  noun: 'NOUN',
  properNoun: 'NAME',
  adjective: 'ADJ',
  determiner: 'ADJ',
  adverb: 'ADV',
  pronoun: 'PRON',
  numeral: 'NUM',
  preposition: 'PREP',
  conjunction: 'SUB',
  interjection: 'INTERJ',
  expression: 'INTERJ',
};

/** How rare each form is among its lemma's. All that match are added up. */
const SLOT_COSTS: [RegExp, number][] = [
  [/^(?:plural|feminine)/, 0.6],
  [/^(?:participle|gerund|superlative)/, 2.5],
  [/^variant/, 1],
  [/\//, 1.7],
  // Learners write mostly of themselves: vivo is more often I live than alive.
  [/\/1/, 0.4],
  [/\/[46]/, 0.9],
  [/\/2/, 1.8],
  [/\/(?:5|vos)/, 4],
  [/^indicative\.(?!present)/, 0.6],
  [/^subjunctive/, 1.8],
  [/^imperative/, 2],
  [/^subjunctive\.future/, 6],
];
const slotCosts = new Map<Slot, number>();

function slotCost(slot: Slot): number {
  const cost =
    slotCosts.get(slot) ??
    SLOT_COSTS.reduce((sum, [pattern, each]) => sum + (pattern.test(slot) ? each : 0), 0);
  slotCosts.set(slot, cost);
  return cost;
}

const RARE_COST = 2;

function tagOf({ pos, slot }: Row): Tag {
  if (pos !== 'verb') return TAG_OF_CLASS[pos] ?? 'FOREIGN';
  if (isFiniteSlot(slot) || slot === 'variant') return 'VERB';
  if (slot === 'base') return 'INF';
  return slot === 'gerund' ? 'GER' : 'PART';
}

function featuresOf(row: Row, slots: Slot[]): Features {
  const only = (pattern: RegExp): boolean => slots.every((slot) => pattern.test(slot));
  let number: Features['number'] = null;
  if (row.pluralOnly === 1 || only(/plural/i)) number = 'pl';
  else if (only(/^(?:base|feminine|short)$/)) number = 'sg';
  if (row.pos === 'numeral') number = /(?:uno|cero)$/.test(row.headword) ? null : 'pl';
  else if (!['noun', 'adjective', 'determiner'].includes(row.pos)) number = null;

  if (row.feminine === null) return { number, gender: row.gender === 'mf' ? null : row.gender };
  if (only(/^feminine/)) return { number, gender: 'f' };
  return { number, gender: only(/^(?:base|plural|short)$/) ? 'm' : null };
}

export class PackReader {
  /** A pack has a few thousand paradigms at most, so these are all kept. */
  private readonly paradigms = new Map<number, Map<Slot, string>>();

  constructor(private readonly pack: Pack) {}

  /** The readings of each accent-blind key that has any. */
  async read(keys: string[]): Promise<Map<string, Reading[]>> {
    const rows = await this.pack.db.all<Row>(STEMS_SQL, { keys: JSON.stringify(keys) });
    await this.loadParadigms(unique(rows.map(({ paradigm }) => paradigm)));
    const readingsOf = (ofKey: Row[]): Reading[] =>
      Array.from(
        groupBy(ofKey, (row) => `${row.id} ${row.ending} ${tagOf(row)}`).values(),
        (same) => this.toReading(same),
      );
    return new Map(
      Array.from(
        groupBy(rows, ({ key }) => key),
        ([key, ofKey]) => [key, readingsOf(ofKey)],
      ),
    );
  }

  private async loadParadigms(wanted: number[]): Promise<void> {
    const ids = wanted.filter((id) => !this.paradigms.has(id));
    if (ids.length === 0) return;
    const rows = await this.pack.db.all<{ paradigm: number; slot: Slot; text: string }>(
      PARADIGMS_SQL,
      { ids: JSON.stringify(ids) },
    );
    for (const [id, endings] of groupBy(rows, ({ paradigm }) => paradigm)) {
      this.paradigms.set(id, new Map(endings.map(({ slot, text }) => [slot, text])));
    }
  }

  private toReading(rows: [Row, ...Row[]]): Reading {
    const [row] = rows;
    const { stem } = row;
    const endings = this.paradigms.get(row.paradigm);
    const slots = sortBy(unique(rows.map(({ slot }) => slot)), slotCost);
    const form = stem + row.ending;
    const tag = tagOf(row);
    const { gender, number } = featuresOf(row, slots);
    const reading: Reading = {
      form,
      lemma: row.headword,
      tag,
      gender,
      number,
      slots,
      clitics: [],
      cost:
        rarity(row.rank) + Math.min(...slots.map(slotCost)) + (row.band === null ? RARE_COST : 0),
      source: row.band === null ? 'rare' : 'core',
      hasSex: row.gender === 'mf',
      formAt: (slot) => {
        const ending = endings?.get(slot);
        return ending === undefined ? undefined : stem + ending;
      },
    };
    return tag === 'PART' || row.slot === 'superlative'
      ? { ...reading, ...byVowelEnding(form) }
      : reading;
  }
}
