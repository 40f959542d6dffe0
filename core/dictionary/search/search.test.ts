import fc from 'fast-check';

import { corePacks } from '@/testing/helpers';
import { listedVerbs, verbForms } from '@/tools/verbs/verb-forms';

import { cellsOf } from '../../spanish/conjugation/table';
import { readVerb } from '../verbs';
import { findForms } from './forms';
import { hypothesesFor } from './hypotheses';
import { meantLemma } from './equivalents';
import { lookUp, search } from './search';

const packs = corePacks();
const headwords = async (query) => [
  ...new Set((await search(packs, query)).hits.map(({ lemma }) => lemma.headword)),
];

test.each([
  ['hablaron', 'hablar'],
  ['cancion', 'canción'],
  ['me levanto', 'levantar'],
  ['he comido', 'comer'],
  ['no hables', 'hablar'],
  ['te echo de menos', 'echar de menos'],
  ['me he dado cuenta', 'darse cuenta'],
  ['fines de semana', 'fin de semana'],
  ['miénteme', 'mentir'],
  ['quítatelo', 'quitar'],
  ['dámelo', 'dar'],
  ['vámonos', 'ir'],
  ['tenés', 'tener'],
  ['oído', 'oído, oír'],
  ['fui', 'ser, ir'],
  ['sale', 'salir, salar'],
  ['cómo', 'cómo, como'],
  ['como', 'como, comer, cómo'],
  ['año', 'año, ano'],
  ['ano', 'ano, año'],
  ['capsulas', 'cápsula, capsular'],
  ['nino', 'niño'],
  ['verguenza', 'vergüenza'],
  ['Ronquido,', 'ronquido'],
  ['¡HOLA!', 'hola'],
  ['ｃａｓａ', 'casa'],
  ['cancio\u0301n', 'canción'],
  ['ca\u00adsa', 'casa'],
  ['la casa', 'casa'],
  ['alemanes', 'alemán'],
  ['luces', 'luz'],
  ['jóvenes', 'joven'],
  ['buena', 'bueno'],
  ['rapidísimo', 'rápido'],
  ['casita', 'casa'],
  ['amiguitas', 'amigo'],
  ['comparadas', 'comparar, comparado'],
  ['银行', 'banco'],
  ['銀行', 'banco'],
  ['yinhang', 'banco'],
  ['yín háng', 'banco'],
  ['bank', 'banco'],
  ['to eat', 'comer'],
  ['went', 'ir'],
  ['teeth', 'diente'],
  ['se fue', 'ir'],
  ['食堂', 'comedor'],
  ['中国', 'China'],
  ['我', 'yo'],
  ['和', 'y'],
  ['高兴', 'contento'],
  ['所有', 'todo'],
  ['属于', 'pertenecer'],
  ['以南', 'sur'],
  ['当时', 'entonces'],
  ['办手续', 'trámite'],
])('%s finds first: %s', async (query, expected) => {
  const wanted = expected.split(', ');
  expect((await headwords(query)).slice(0, wanted.length)).toEqual(wanted);
});

test.each([
  ['hablaron', { slots: ['indicative.preterite/6'], pronominal: false }],
  ['me levanto', { slots: ['indicative.present/1'], pronominal: true }],
  ['me gusta', { slots: ['indicative.present/3'], clitics: ['me'], pronominal: false }],
  ['no hables', { slots: ['imperative.negative/2', 'subjunctive.present/2'] }],
  ['damelo', { form: 'dámelo', slots: ['imperative.affirmative/2'], clitics: ['me', 'lo'] }],
  ['yo hablaba', { slots: ['indicative.imperfect/1'] }],
  ['casita', { derivation: 'diminutive' }],
])('%s is analysed', async (query, via) => {
  expect((await search(packs, query)).hits[0].via).toMatchObject(via);
});

test.each([
  ['visita', 'visa'],
  ['vamosnos', 'ir'],
  ['hablabalo', 'hablar'],
  ['he hablo', 'hablar'],
  ['no habla tú', 'hablar'],
])('%s is not read as a form of %s', async (query, headword) => {
  expect((await lookUp(packs, query)).map(({ lemma }) => lemma.headword)).not.toContain(headword);
});

test.each([
  ['red', 'rojo'],
  ['once', 'vez'],
])('%s is the Spanish word first, then English for %s', async (query, translation) => {
  const found = await headwords(query);
  expect(found[0]).toBe(query);
  expect(found).toContain(translation);
});

test.each([
  ['abeulo', 'abuelo'],
  ['travajo', 'trabajo'],
  ['ablaron', 'hablaron'],
  ['sabo', 'sé'],
  ['hacieron', 'hicieron'],
  ['cancion', 'canción'],
  ['comprá', 'compré'],
  ['enciclodia', 'enciclopedia'],
  ['comda', 'comida'],
])('%s suggests %s', async (query, meant) => {
  expect((await search(packs, query)).suggestions.slice(0, 3)).toContain(meant);
});

test('a translation comes as its sense uses it', async () => {
  const first = async (query) => (await search(packs, query)).hits[0];
  expect(meantLemma(await first('起床'))).toMatchObject({
    headword: 'levantar',
    pronominal: 'only',
  });
  expect(meantLemma(await first('举起'))).toMatchObject({
    headword: 'levantar',
    pronominal: 'also',
  });
  const { hits } = await search(packs, '食堂');
  expect(hits.find(({ lemma }) => lemma.headword === 'casino').equivalent.usage.labels).toEqual([
    'Chil.',
  ]);
});

test('a Chinese word that only a collocation translates is glossed by it, once', async () => {
  const { gloss } = await search(packs, '火车站在哪里');
  expect(gloss[0].readings.map(({ collocation }) => collocation).sort()).toEqual([
    'estación de ferrocarril',
    'estación de tren',
  ]);
});

test('a Chinese word inside a sentence is a sentence hit', async () => {
  const { sentences } = await search(packs, '用户');
  expect(sentences.length).toBeGreaterThan(0);
  expect(sentences.every(({ zh }) => zh.includes('用户'))).toBe(true);
});

test.each([
  ['Ayer te eché de menos en la casa.', ['ayer', 'echar de menos', 'en', 'el', 'casa']],
  ['想念银行', ['echar de menos', 'banco']],
])('%s is glossed word by word', async (query, expected) => {
  const { gloss } = await search(packs, query);
  expect(gloss).toHaveLength(expected.length);
  gloss.forEach(({ readings }, i) =>
    expect(readings.map(({ lemma }) => lemma.headword)).toContain(expected[i]),
  );
});

test('any input is text, and costs at most four queries', async () => {
  let queries = 0;
  const counted = packs.map((pack) => ({
    ...pack,
    db: { all: (...query) => (queries++, pack.db.all(...query)) },
  }));
  const odd = [
    '"',
    '%',
    '_',
    '*',
    'a OR b',
    'NEAR(a b)',
    "l'a",
    '😀',
    '\ud83d',
    'constructor',
    '__proto__',
    'a'.repeat(10_000),
    '的 de '.repeat(2500),
    'de la '.repeat(2000),
  ];
  const usual = ['c', 'casa', 'cancion', 'kasa', 'no sé qué', '开', '虚拟式', '我想去银行'];
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.fullUnicodeString(), fc.asciiString()), async (query) => {
      queries = 0;
      await search(counted, query);
      expect(queries).toBeLessThanOrEqual(4);
    }),
    { seed: 3, numRuns: 300, examples: [...odd, ...usual].map((query) => [query]) },
  );
  expect((await search(packs, '%')).hits).toEqual([]);
  expect((await search(packs, 'a'.repeat(10_000))).truncated).toBe(true);
});

test('every simple form of every verb leads back to it', async () => {
  const lost = [];
  for (const verb of listedVerbs()) {
    const forms = [...new Set(verbForms(verb).map(({ text }) => text))];
    const { found } = await findForms(
      packs,
      forms.map((form) => hypothesesFor([form], 0, 1)[0]),
    );
    const reached = new Set(
      found.filter(({ row }) => row.headword === verb).map(({ row }) => row.form),
    );
    lost.push(...forms.filter((form) => !reached.has(form)));
  }
  expect(lost).toEqual([]);
}, 240_000);

test('every cell of a table, plain or pronominal, leads back to its verb', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...listedVerbs()),
      fc.boolean(),
      async (infinitive, pronominal) => {
        const table = (await readVerb(packs, infinitive)).table(pronominal);
        for (const { text } of cellsOf(table).flat()) {
          const hits = await lookUp(packs, text);
          if (!hits.some(({ lemma, match }) => lemma.headword === infinitive && match === 'exact'))
            throw new Error(text);
        }
      },
    ),
    {
      seed: 4,
      numRuns: 60,
      examples: ['ir', 'ser', 'dar', 'haber', 'reír', 'oír', 'estar', 'huir'].map((verb) => [
        verb,
        true,
      ]),
    },
  );
});

test.each([
  ['el capital', 'm'],
  ['la capital', 'f'],
  ['la cura', 'f'],
  ['el cura', 'm'],
  ['el agua', 'f'],
  ['la frente', 'f'],
  ['la final', 'f'],
  ['el parte', 'm'],
  ['la problema', 'm'],
  ['la programa', 'm'],
])('the article of %s chooses the gender', async (query, gender) => {
  expect((await search(packs, query)).hits[0].lemma.gender).toBe(gender);
});
