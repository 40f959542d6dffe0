import { corePacks } from '@/testing/helpers';

import { meaningAt, meaningsOf } from './meanings';
import { aimAtCentre, boxBetween, linesWithin, textOf } from './regions';

const packs = corePacks();

/** Lines of equal height, each filled by words of equal width. */
const page = (...lines) =>
  lines.map((line, row) =>
    line.split(' ').map((text, column, { length }) => ({
      text,
      box: {
        left: (column + 0.05) / length,
        right: (column + 0.95) / length,
        top: (row + 0.1) / lines.length,
        bottom: (row + 0.9) / lines.length,
      },
    })),
  );

test('text is joined across lines: hyphenated words whole, and Chinese without spaces', () => {
  expect(textOf(page('Voy a la biblio-', 'teca de la', 'escuela'))).toBe(
    'Voy a la biblioteca de la escuela',
  );
  expect(textOf(page('我 喜欢 ， 你', '呢 ？'))).toBe('我喜欢，你呢？');
});

test('a region takes the words it touches, whichever way it was drawn, and a tap takes one', () => {
  const lines = page('uno dos tres', 'cuatro cinco seis');
  const within = (a, b = a) => textOf(linesWithin(lines, boxBetween(a, b)));
  expect(within({ x: 0.9, y: 0.8 }, { x: 0.5, y: 0.2 })).toBe('dos tres cinco seis');
  expect(within({ x: 0.1, y: 0.7 })).toBe('cuatro');
  expect(within({ x: 0.1, y: 0.5 })).toBe('');
});

test.each([
  ['Ayer «hablaron», dijo', 'hablaron', 'hablar'],
  ['我 去 图 书 馆 看 报', '图书馆', 'biblioteca'],
])('the word at the centre of %s', async (line, text, headword) => {
  const found = await meaningAt(packs, aimAtCentre(page('arriba', line, 'abajo')));
  expect([found.text, found.readings[0].lemma.headword]).toEqual([text, headword]);
});

test('nothing is aimed at when the centre is empty', () => {
  expect(aimAtCentre(page('uno | | | dos'))).toBeNull();
});

test('a sentence is glossed word by word, and marks alone not at all', async () => {
  expect((await meaningsOf(packs, 'El gato duerme.')).map(({ text }) => text)).toEqual([
    'El',
    'gato',
    'duerme',
  ]);
  expect(await meaningsOf(packs, ' … ')).toEqual([]);
});
