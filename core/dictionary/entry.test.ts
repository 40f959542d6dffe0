import { corePacks } from '@/testing/helpers';

import { readBankExamples } from './bank-examples';
import { readEntry, relationsOf } from './entry';
import { readAlternatives, readForeignEntry } from './foreign-entry';
import { lemmaId } from './model';
import { readRelated } from './related';

const packs = corePacks();

test('homographs are sections with lasting ids', async () => {
  const { sections } = await readEntry(packs, 'cura');
  expect(sections.map(({ lemma }) => lemmaId(lemma))).toEqual(['cura|noun', 'cura|noun|f']);
});

test.each([
  ['quedarse', 'quedar'],
  ['embarazada', 'embarazado'],
  ['Cancion', 'canción'],
])('%s opens %s', async (word, headword) => {
  expect((await readEntry(packs, word)).headword).toBe(headword);
});

test('an unknown word has no entry', async () => {
  expect(await readEntry(packs, 'zzzq')).toBeNull();
});

test('a phrase is listed under its words', async () => {
  for (const word of ['dar', 'cuenta']) {
    expect(relationsOf(await readEntry(packs, word))).toContainEqual(
      expect.objectContaining({ kind: 'phrase', word: 'darse cuenta' }),
    );
  }
});

test('a Chinese word groups its equivalents by meaning', async () => {
  const { pinyin, meanings } = await readForeignEntry(packs, 'zh', '開');
  const groupOf = (word) =>
    meanings.findIndex((group) => group.some(({ lemma }) => lemma.headword === word));
  expect(pinyin).toBe('kāi');
  expect(groupOf('abrir')).toBe(0);
  expect(new Set([-1, ...['abrir', 'encender', 'conducir'].map(groupOf)]).size).toBe(4);
});

test('ZH–ES lists the other words for a gloss', async () => {
  const alternatives = await readAlternatives(packs, await readEntry(packs, 'abrir'));
  const words = alternatives
    .find(({ chinese }) => chinese === '开')
    .words.map(({ headword }) => headword);
  expect(words).toContain('encender');
  expect(words).not.toContain('abrir');
});

test('bank examples hold a form of the word, and not its commoner homograph', async () => {
  const sentences = await readBankExamples(packs, await readEntry(packs, 'casar'), 8);
  expect(sentences.length).toBeGreaterThan(2);
  for (const { es } of sentences) expect(es).toMatch(/\bcas(?!as?\b|os?\b)\p{L}+/iu);
});

test.each([
  ['libro', 'volumen', /卷|册/],
  ['actual', 'presente', /本|当前/],
])('beside %s, %s is glossed by the sense that relates it', async (headword, synonym, meaning) => {
  const related = await readRelated(packs, await readEntry(packs, headword));
  expect(related.find(({ word }) => word === synonym).meaning).toMatch(meaning);
});
