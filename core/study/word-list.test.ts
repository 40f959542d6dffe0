import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { corePacks } from '@/testing/helpers';

import { lemmaId } from '../dictionary/model';
import { vocabularyBooks } from './vocabulary-books';
import { findListed, parseWordList } from './word-list';

// Jest cannot load the browser build, which is the same code as an ES module.
jest.mock('csv-stringify/browser/esm/sync', () => require('csv-stringify/sync'));
const { wordsToCsv } = require('./word-csv');

const packs = corePacks();
const saved = (word, gloss, folder) => ({ word, mark: 'm.', gloss, folder });

test.each([
  ['casa\r\n\r\n perro \rcasa\n', ['casa', 'perro']],
  ['1. casa\n2、perro\n(3) gato\n- sol\n• luz', ['casa', 'perro', 'gato', 'sol', 'luz']],
  ['casa, perro；gato、echar de menos', ['casa', 'perro', 'gato', 'echar de menos']],
  ['casa f. 房子，家 perro m.狗\nniño (小孩)', ['casa', 'perro', 'niño']],
  ['1\tcasa\thouse\n红\trojo\tred', ['casa', 'rojo']],
  [
    'bueno, na adj. 好\nalumno/a\nprofesor, ra\nperro, ya',
    ['bueno adj.', 'alumno', 'profesor', 'perro', 'ya'],
  ],
  ['el abuelo / la abuela\nmalo, la adj. 坏', ['el abuelo', 'la abuela', 'malo adj.']],
  ['el/la estudiante\nespañol, la\ntener que + inf.', ['el estudiante', 'español', 'tener que']],
  ['# lección 1\n第一课\n¡hola!\nｃａｓａ\n---', ['第一课', 'hola', 'casa']],
])('the list %j', (text, items) => {
  expect(parseWordList(text)).toEqual(items);
});

test('forms lead to their lemmas, and the rest is reported', async () => {
  const items = ['Hablaron', 'hablar', 'cancion', 'vino', 'quejarse', 'la cura', 'xyzzy', '第一课'];
  const { lemmas, missing } = await findListed(packs, items);
  expect(lemmas.map(lemmaId)).toEqual([
    'hablar|verb',
    'canción|noun|f',
    'vino|noun',
    'quejar|verb',
    'cura|noun|f',
  ]);
  expect(missing).toEqual(['xyzzy', '第一课']);
});

test("a word's class chooses among its homographs, if the dictionary has that class", async () => {
  const list =
    'sobre m. 信封\nsobre prep.\nbajo (prep.)\n"frente","f. 额头",""\nmesa adv.\ntu pron.';
  const { lemmas } = await findListed(packs, parseWordList(list));
  expect(lemmas.map(lemmaId)).toEqual([
    'sobre|noun',
    'sobre|preposition',
    'bajo|preposition',
    'frente|noun|f',
    'mesa|noun|f',
    expect.stringMatching(/^tu\|/),
  ]);
});

test('any text can be imported without an error', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.fullUnicodeString(), fc.string()), async (text) => {
      const items = parseWordList(`${text}\ncasa`);
      expect((await findListed(packs, items)).lemmas.map(lemmaId)).toContain('casa|noun|f');
    }),
    { seed: 1 },
  );
});

test('an export keeps formulas as text, and imports again', () => {
  const csv = wordsToCsv([saved('año', 'year; "age", <b>', '=1+1'), saved('sol', '太阳', '@课')]);
  expect(csv).toMatch(/^\ufeff#separator:Comma\r\n#html:false\r\n/);
  expect(parse(csv, { bom: true, comment: '#' })).toEqual([
    ['año', 'm. year; "age", <b>', "'=1+1"],
    ['sol', 'm. 太阳', "'@课"],
  ]);
  expect(parseWordList(csv)).toEqual(['año m.', 'sol m.']);
});

test('the core dictionary gives a vocabulary book for each band', async () => {
  const books = await vocabularyBooks(packs);
  expect(books.map(({ band }) => band)).toEqual([1, 2, 3, 4, 5]);
  expect(books[0].lemmaIds.slice(0, 20)).toContain('ser|verb');
});
