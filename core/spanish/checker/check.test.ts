import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { corePacks } from '@/testing/helpers';

import { checkText, LONGEST_CHECKED_TEXT } from './check';
import { applyEdits } from './finding';
import { KINDS } from './kinds';
import { RULES } from './rules/all';
import { CLASSES } from './syntax/classes';
import { tagText } from './tagged-words';

const packs = corePacks();
const corrected = async (text: string) => applyEdits(text, await checkText(packs, text));

test('a finding has a span, a fix, reasons that name the words, and an article', async () => {
  expect(await checkText(packs, 'Vivo en un casa.')).toEqual([
    {
      start: 8,
      end: 10,
      replacement: 'una',
      severity: 'error',
      kind: 'gender',
      article: 'gender',
      reason: {
        zh: 'casa 是阴性单数名词，前面的 un 要与它一致，改为 una。',
        en: '“casa” is feminine singular, so “un” must agree with it: “una”.',
        es: '«casa» es femenino singular, así que «un» debe concordar: «una».',
      },
    },
  ]);
});

test('a finding is filed under what the learner has to study', async () => {
  const filed = async (text) =>
    (await checkText(packs, text)).map(({ kind, article }) => `${kind} ${article}`);
  expect(await filed('Ayer mi padre compro pan.')).toEqual(['accent written-accents']);
  expect(await filed('Me llamo es Lin.')).toEqual(['calque pronominal-verbs']);
  expect(await filed('Ayer buscé el libro.')).toEqual(['irregularForm spelling-changes']);
  expect(await filed('Mañana haceré la cena.')).toEqual(['irregularForm irregular-future']);
});

test('a needless yo is style, not an error', async () => {
  expect(await checkText(packs, 'Yo vivo en Pekín.')).toMatchObject([
    { replacement: 'Vivo', severity: 'style', kind: 'subjectPronoun' },
  ]);
});

test('two fixes of one word are one finding with both reasons', async () => {
  const findings = await checkText(packs, 'Ella es simpatico.');
  expect(findings).toMatchObject([{ replacement: 'simpática' }]);
  expect(findings[0].reason.en).toMatch(/accent.*feminine/);
});

test('the fixes add up to a consistent text, sentence by sentence', async () => {
  expect(await corrected('mi amigos es muy simpatico 😀.  Donde vives?\nMe gusta perros。')).toBe(
    'Mis amigos son muy simpáticos 😀.  ¿Dónde vives?\nMe gustan los perros.',
  );
});

test('Chinese marks leave the spaces that they had built in', async () => {
  expect(await corrected('Hola，¿qué tal？Soy Ana。Vivo aquí。 Adiós。')).toBe(
    'Hola, ¿qué tal? Soy Ana. Vivo aquí. Adiós.',
  );
});

test('capitals and loose accents are read as they are meant', async () => {
  expect(await corrected('VIVO EN UN CASA.')).toBe('VIVO EN UNA CASA.');
  expect(await checkText(packs, 'Mi mamá está aquí.'.normalize('NFD'))).toEqual([]);
});

test('other languages get no findings', async () => {
  for (const text of [
    'we went home and played games',
    '我喜欢你，你呢？',
    'je ne sais pas pourquoi',
    '',
  ]) {
    expect(await checkText(packs, text)).toEqual([]);
  }
});

test('the longest text is checked to its end, and a longer one is refused', async () => {
  const text = 'un casa y '.repeat(LONGEST_CHECKED_TEXT / 10);
  expect((await checkText(packs, text)).at(-1).start).toBe(LONGEST_CHECKED_TEXT - 10);
  await expect(checkText(packs, `${text}.`)).rejects.toThrow('at most 5000');
});

test('checks that run at once do not disturb each other', async () => {
  const texts = ['Los árbol son verde.', 'Una árboles.', 'Ellos tiene sed.'];
  const together = await Promise.all(texts.map(corrected));
  for (const [i, text] of texts.entries()) expect(together[i]).toBe(await corrected(text));
});

test('the tagger tells words apart by their context', async () => {
  const [words] = await tagText(packs, 'Yo como la sopa como la cocina Ana, zzxq.');
  expect(words.slice(0, -1).map(({ lemma, pos }) => `${lemma} ${pos}`)).toEqual([
    ...['yo pronoun', 'comer verb', 'el determiner', 'sopa noun', 'como conjunction'],
    ...[expect.any(String), expect.any(String), 'Ana properNoun'],
  ]);
  expect(words[6].lemmas).toEqual(expect.arrayContaining(['cocina', 'cocinar']));
  expect(words.at(-1)).toMatchObject({ text: 'zzxq', start: 36, known: false });
});

test('every kind and rule leads to an article that exists', async () => {
  const ids = (await packs[0].db.all('SELECT id FROM article')).map(({ id }) => id);
  const linked = [...Object.values(KINDS), ...RULES].flatMap(({ article }) => article ?? []);
  expect(linked.filter((id) => !ids.includes(id))).toEqual([]);
});

test('every word class that a rule names is defined', () => {
  const sources = readdirSync(__dirname, { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .map((file) => readFileSync(path.join(__dirname, file), 'utf8'));
  const named = new Set(sources.flatMap((source) => source.match(/(?<=@)[a-zA-Z]+/g) ?? []));
  expect(named.size).toBeGreaterThan(50);
  expect([...named].filter((name) => !CLASSES.has(name))).toEqual([]);
});

test('any text gives findings in order, apart, and each a change', async () => {
  const pieces = `el la un los mi me se le lo a de en con que no y pero muy mucho yo Ella Tú es son
    está hay gusta tengo voy quiero ayer cuando si casa amigos alto bonita ver sentarse sabo musica
    María Lunes TODO 20 por porque , . ? ! ¿ " ( ， 。 《 你 😀 \u0301 \ud800 İ ß`.split(/\s+/);
  const salad = fc
    .array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom(' ', ' ', ' ', ' ', '', '\n')), {
      maxLength: 25,
      size: 'max',
    })
    .map((parts) => parts.flat().join(''));
  await fc.assert(
    fc.asyncProperty(fc.oneof(salad, salad, fc.fullUnicodeString()), async (text) => {
      let reached = 0;
      for (const { start, end, replacement, reason } of await checkText(packs, text)) {
        expect(reached <= start && start < end && end <= text.length).toBe(true);
        expect(replacement).not.toBe(text.slice(start, end));
        expect(reason.en).not.toMatch(/\{\w+\}/);
        reached = end;
      }
    }),
    { seed: 6, numRuns: 600 },
  );
}, 300_000);
