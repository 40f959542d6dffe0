import { corePacks } from '@/testing/helpers';

import { cellsOf, isDefective, reasonsIn } from '../spanish/conjugation/table';
import { parseFiniteSlot } from '../spanish/slots';
import { readVerb } from './verbs';

const packs = corePacks();

async function tableOf(infinitive) {
  const verb = await readVerb(packs, infinitive);
  return verb.table(verb.askedPronominal);
}

async function cellOf(infinitive, slot) {
  const table = await tableOf(infinitive);
  if (!slot.includes('/')) return table[slot];
  const { tense, person } = parseFiniteSlot(slot);
  return table.tenses[tense][person];
}

test.each([
  ['parecer', 'indicative.present/1', 'parezco'],
  ['esparcir', 'subjunctive.present/1', 'esparza'],
  ['salir', 'imperative.affirmative/2', 'sal'],
  ['correr', 'gerund', 'corriendo'],
  ['pasar', 'indicative.present/1', 'paso'],
  ['pasar', 'participle', 'pasado'],
  ['seguir', 'subjunctive.present/3', 'siga'],
  ['corregir', 'subjunctive.present/1', 'corrija'],
  ['huir', 'subjunctive.present/1', 'huya'],
  ['secarse', 'imperative.affirmative/2', 'sécate'],
  ['abrir', 'indicative.present/2', 'abres'],
  ['abrir', 'indicative.present/vos', 'abrís'],
  ['armar', 'indicative.presentPerfect/1', 'he armado'],
  ['freír', 'participle', 'frito, freído'],
  ['haber', 'indicative.present/3', 'ha, hay'],
  ['hablar', 'subjunctive.imperfect/4', 'habláramos, hablásemos'],
  ['hablar', 'imperative.affirmative/6', 'hablen'],
  ['hablar', 'imperative.affirmative/1', ''],
  ['levantarse', 'imperative.negative/2', 'no te levantes'],
  ['levantarse', 'subjunctive.pluperfect/5', 'os hubierais levantado, os hubieseis levantado'],
  ['irse', 'imperative.affirmative/4', 'vámonos, vayámonos'],
  ['reírse', 'gerund', 'riéndose'],
  ['acostar', 'indicative.present/1', 'acuesto'],
  ['soler', 'indicative.future/1', ''],
  ['soler', 'indicative.imperfect/1', 'solía'],
])('%s, %s: %s', async (verb, slot, forms) => {
  expect((await cellOf(verb, slot)).map(({ text }) => text).join(', ')).toBe(forms);
});

test('abolir and llover have full tables, and soler has gaps', async () => {
  const tables = await Promise.all(['abolir', 'llover', 'soler'].map(tableOf));
  expect(tables.map(isDefective)).toEqual([false, false, true]);
});

test.each([
  ['pensar', 'indicative.present/1', 'irregular e-ie', 'p[ie]nso'],
  ['dormirse', 'indicative.present/1', 'irregular o-ue', 'me d[ue]rmo'],
  ['buscar', 'indicative.preterite/1', 'spelling c-qu', 'bus[qu]é'],
  ['leer', 'indicative.preterite/3', 'spelling i-y', 'le[y]ó'],
  ['argüir', 'indicative.preterite/3', 'spelling i-y', 'arg[uy]ó'],
  ['vencer', 'indicative.present/1', 'spelling c-z', 'ven[z]o'],
  ['conocer', 'indicative.present/1', 'irregular c-zc', 'cono[zc]o'],
  ['poner', 'indicative.present/1', 'irregular g-added', 'pon[g]o'],
  ['enviar', 'indicative.present/1', 'irregular stress-shift', 'env[í]o'],
  ['tener', 'indicative.future/1', 'irregular future-stem', 'ten[d]ré'],
  ['abrir', 'indicative.presentPerfect/1', 'irregular participle', 'he ab[iert]o'],
  ['freír', 'gerund', 'irregular e-i', 'fr[i]endo'],
  ['freír', 'indicative.preterite/3', 'irregular e-i', 'fr[i]o'],
  ['reírse', 'gerund', 'irregular e-i', 'r[i]éndose'],
  ['reírse', 'indicative.preterite/6', 'irregular e-i', 'se r[i]eron'],
  ['sonreír', 'indicative.preterite/3', 'irregular e-i', 'sonr[i]ó'],
  ['teñir', 'gerund', 'irregular e-i', 't[i]ñendo'],
  ['seguir', 'indicative.present/1', 'irregular e-i', 's[i]go'],
  ['elegir', 'indicative.present/1', 'irregular e-i', 'el[ij]o'],
  ['bullir', 'gerund', 'spelling i-lost', 'bu[lle]ndo'],
  ['gruñir', 'indicative.preterite/3', 'spelling i-lost', 'gru[ñó]'],
  ['distinguir', 'indicative.present/1', 'spelling gu-g', 'distin[go]'],
  ['poder', 'indicative.future/1', 'irregular future-stem', 'po[dr]é'],
  ['decir', 'indicative.future/1', 'irregular future-stem', '[di]ré'],
  ['ponerse', 'imperative.affirmative/2', 'irregular short-command', 'po[n]te'],
])('%s, %s is %s: %s', async (verb, slot, why, marked) => {
  const [{ text, change }] = await cellOf(verb, slot);
  expect(`${change.kind} ${change.reason}`).toBe(why);
  expect(
    `${text.slice(0, change.start)}[${text.slice(change.start, change.end)}]${text.slice(change.end)}`,
  ).toBe(marked);
});

test.each(['hablar', 'comerse', 'vivir'])('%s has no changes', async (verb) => {
  expect(reasonsIn(cellsOf(await tableOf(verb)))).toEqual([]);
});

test('only infinitives have tables', async () => {
  expect(
    await Promise.all(['casa', 'hablaron', '', 'se'].map((word) => readVerb(packs, word))),
  ).toEqual([null, null, null, null]);
});
