/** Every simple form of a verb, from conjugate-esp. The app reads these from a pack. */
import { Conjugator } from '@jirimracek/conjugate-esp';
import type { Result } from '@jirimracek/conjugate-esp/dist/lib/conjugator';

import type { Pronominal } from '@/core/dictionary/model';
import { finiteSlot, SIX_PERSONS } from '@/core/spanish/slots';
import type { Form, SimpleTense, Slot } from '@/core/spanish/slots';
import { stressAt, stressedVowel } from '@/core/spanish/syllables';

import { CORRECTED_CELLS, LIVING_MODELS } from './corrections';

type Table = Result['conjugation'];
type Cells = Map<Slot, string[]>;

/** The library with its model list opened up, so that it can conjugate verbs that it lacks. */
class ModelConjugator extends Conjugator {
  readonly models = this.templates;

  tables(verb: string, like: string, region: 'castellano' | 'voseo'): Result[] {
    // The library sorts its whole list on each call, so it is shown one verb at a time.
    this.templates = { [verb]: this.models[like] ?? 'hablar' };
    const results = this.conjugateSync(verb, region);
    if (typeof results === 'string') throw new Error(`Cannot conjugate ${verb}: ${results}`);
    const living = LIVING_MODELS[verb];
    if (living !== undefined) {
      return living.flatMap((model) => results.filter(({ info }) => info.model === model));
    }
    const full = results.filter(({ info }) => info.defective !== true);
    return full.length > 0 ? full : results;
  }
}

const library = new ModelConjugator();

export const INFINITIVE = /^[a-zñáéíóúü]*(?:ar|er|ir|ír)$/;

/** The plain infinitives of all the verbs that the library lists. */
export function listedVerbs(): string[] {
  return [...new Set(Object.keys(library.models).map((verb) => verb.replace(/se$/, '')))];
}

export function listedPronominal(verb: string): Pronominal | null {
  if (!(`${verb}se` in library.models)) return null;
  return verb in library.models ? 'also' : 'only';
}

function listedAs(verb: string): string | undefined {
  return [verb, `${verb}se`].find((spelling) => spelling in library.models);
}

/** How verbs coined today conjugate, by their ending. */
const PRODUCTIVE_MODELS: [RegExp, string][] = [
  [/olver$/, 'volver'],
  [/car$/, 'sacar'],
  [/guar$/, 'averiguar'],
  [/gar$/, 'pagar'],
  [/zar$/, 'rozar'],
  [/[^cg]uar$/, 'actuar'],
  [/ar$/, 'cantar'],
  [/[aeiou]cer$/, 'agradecer'],
  [/ger$/, 'coger'],
  [/er$/, 'temer'],
  [/[^gq]uir$/, 'construir'],
  [/gir$/, 'dirigir'],
  [/[ñ]ir$/, 'plañir'],
  [/ír$/, 'sonreír'],
  [/ir$/, 'vivir'],
];
const PREFIX = /^(?:auto|ciber|contra|co|des|entre|hiper|inter|mal|pre|re|sobre|sub|super|tele)/;

/** The listed verb that an unlisted one follows: its base if it has a prefix, else by ending. */
function modelVerb(verb: string): string {
  const base = verb.replace(PREFIX, '');
  return (
    listedAs(verb) ??
    (base.length > 4 ? listedAs(base) : undefined) ??
    PRODUCTIVE_MODELS.find(([ending]) => ending.test(verb))?.[1] ??
    'cantar'
  );
}

function simpleRows({ Indicativo, Subjuntivo }: Table): [SimpleTense, string[]][] {
  return [
    ['indicative.present', Indicativo.Presente],
    ['indicative.imperfect', Indicativo.PreteritoImperfecto],
    ['indicative.preterite', Indicativo.PreteritoIndefinido],
    ['indicative.future', Indicativo.FuturoImperfecto],
    ['indicative.conditional', Indicativo.CondicionalSimple],
    ['subjunctive.present', Subjuntivo.Presente],
    ['subjunctive.imperfect', Subjuntivo.PreteritoImperfectoRa],
    ['subjunctive.imperfect', Subjuntivo.PreteritoImperfectoSe],
    ['subjunctive.future', Subjuntivo.FuturoImperfecto],
  ];
}

function addToCell(cells: Cells, slot: Slot, text: string | undefined): void {
  const variants = text?.split('/').filter((variant) => variant !== '-') ?? [];
  if (variants.length > 0) cells.set(slot, [...new Set([...(cells.get(slot) ?? []), ...variants])]);
}

function addTable(cells: Cells, table: Table): void {
  addToCell(cells, 'gerund', table.Impersonal.Gerundio);
  addToCell(cells, 'participle', table.Impersonal.Participio);
  for (const [tense, row] of simpleRows(table)) {
    for (const person of SIX_PERSONS) addToCell(cells, finiteSlot(tense, person), row[person - 1]);
  }
  const commands = table.Imperativo.Afirmativo;
  for (const person of [2, 4, 5] as const) {
    addToCell(cells, finiteSlot('imperative.affirmative', person), commands[person - 1]);
  }
  // The library leaves out the usted commands here. They are the present subjunctive.
  if (commands[1] === '-') return;
  addToCell(cells, 'imperative.affirmative/3', table.Subjuntivo.Presente[2]);
  addToCell(cells, 'imperative.affirmative/6', table.Subjuntivo.Presente[5]);
}

function addVoseo(cells: Cells, table: Table): void {
  addToCell(cells, 'indicative.present/vos', table.Indicativo.Presente[1]);
  addToCell(cells, 'imperative.affirmative/vos', table.Imperativo.Afirmativo[1]);
  // The standard subjunctive is that of tú; speech also stresses the ending (hablés).
  const stressedEnding = cells.get('subjunctive.present/5')?.[0]?.match(/^(.*[áé])is$/)?.[1];
  addToCell(cells, 'subjunctive.present/vos', table.Subjuntivo.Presente[1]);
  if (stressedEnding !== undefined) {
    addToCell(cells, 'subjunctive.present/vos', `${stressedEnding}s`);
  }
}

function agreeingParticiples(participle: string): Form[] {
  return ['a', 'os', 'as'].map((ending) => ({
    text: stressAt(participle.slice(0, -1) + ending, stressedVowel(participle)),
    slot: 'participleAgreeing',
  }));
}

export function verbForms(verb: string): Form[] {
  const like = modelVerb(verb);
  const cells: Cells = new Map([['base', [verb]]]);
  for (const { conjugation } of library.tables(verb, like, 'castellano')) {
    addTable(cells, conjugation);
  }
  for (const { conjugation } of library.tables(verb, like, 'voseo')) addVoseo(cells, conjugation);
  for (const [slot, texts] of Object.entries(CORRECTED_CELLS[verb] ?? {})) {
    cells.set(slot as Slot, texts);
  }
  return [
    ...[...cells].flatMap(([slot, texts]) => texts.map((text) => ({ text, slot }))),
    ...(cells.get('participle') ?? []).flatMap(agreeingParticiples),
  ];
}
