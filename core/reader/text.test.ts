import fc from 'fast-check';

import { makeEpub } from '@/testing/books';
import { corePacks } from '@/testing/helpers';

import { chapterAt, progressAt } from './book';
import { inspectFile } from './inspect';
import { glossPassage } from './gloss';
import { paragraphAt, quote, sentenceAt, wordAt, wordBeside } from './passages';
import { pageParagraphs } from './pdf-text';
import { textBook } from './text-book';

const packs = corePacks();

async function paragraphs(text: string) {
  const book = textBook(text);
  const sections = await Promise.all(book.sizes.map((_, i) => book.section(i)));
  return sections.flatMap((section) => section.text.split('\n').filter(Boolean));
}

const prose = fc
  .array(
    fc.tuple(
      fc.constantFrom(
        'casa ',
        'Él. ',
        '¿Sí? ',
        '\n',
        '\n\n',
        '好。',
        '😀',
        '\nCapítulo 2\n',
        ' ',
        'Sr. ',
      ),
      fc.constantFrom(1, 1, 1, 14, 3000),
    ),
    { maxLength: 30 },
  )
  .map(
    (pieces) =>
      `A${pieces.map(([piece, times]) => piece.repeat(piece.length > 9 ? 1 : times)).join('')}`,
  );

describe('plain text', () => {
  test('headings become the contents, and sentences that start like them do not', async () => {
    const titles = [
      'PRÓLOGO',
      'Capítulo primero. Que trata del faro',
      'CAPÍTULO XIV',
      'Lección 3 En el banco',
      '第十二章 归来',
    ];
    const filler =
      'Parte dos huevos en un plato.\nLibro mil batallas.\ncapítulo 3. Y así fue\n第一章写得很好。';
    const book = textBook(titles.map((title) => `${title}\n${filler}\n`).join('\n'));
    expect(book.contents.map(({ title }) => title)).toEqual(titles);
    const place = await book.locate(book.contents[2].link);
    expect((await book.section(place.section)).text).toMatch(/^\nCAPÍTULO XIV\n/);
    expect(await chapterAt(book, { ...place, offset: 20 })).toBe(2);
    expect(progressAt(book, place, 100)).toBeCloseTo(0.4, 1);
  });

  test('wrapped lines are joined, and verses and word lists are not', async () => {
    const lines = [
      'El faro llevaba tantos años apagado que los vecinos del pueblo ya no',
      'recordaban de qué color había sido su luz, ni quién había sido el úl-',
      'timo en subir.',
    ];
    const joined = lines.join(' ').replace('- ', '');
    expect(await paragraphs([...lines, '', ...lines].join('\n'))).toEqual([joined, joined]);
    expect(await paragraphs('casa 房子\nperro 狗\ngato 猫')).toHaveLength(3);
  });

  test('sections are small, and together hold every character once', () =>
    fc.assert(
      fc.asyncProperty(prose, async (text) => {
        const read = await paragraphs(text);
        expect(Math.max(...textBook(text).sizes)).toBeLessThanOrEqual(16_000);
        expect(read.every((paragraph) => paragraph.isWellFormed())).toBe(true);
        expect(read.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 5, numRuns: 60 },
    ));

  test('another kind of file, or a blank one, is refused', async () => {
    await expect(inspectFile('txt', makeEpub([]))).rejects.toThrow('notText');
    await expect(inspectFile('txt', Buffer.from(' \r\n'))).rejects.toThrow('empty');
  });
});

describe('passages', () => {
  test.each([
    ['El Sr. Ruiz vive en EE. UU. desde 1990.', 'J. R. Gil, no.'],
    ['—¿Vienes? —preguntó ella.', '¡Claro!', '«Cuesta 3.500 euros».', 'Bueno… no sé.'],
    ['Dijo: “Ya voy.”', 'Y no fue.'],
    ['他来了。', '“你好！”', '再见'],
  ])('sentences: %s', (...sentences) => {
    const text = `\nAntes\n${sentences.join(' ')}\nDespués`;
    for (const sentence of sentences)
      for (const within of [0, sentence.length - 1])
        expect(quote(text, sentenceAt(text, text.indexOf(sentence) + within))).toBe(sentence);
  });

  test.each([
    ['dijo—y', 2, 'dijo'],
    ['la ca\u00adsa.', 7, 'casa'],
    ['¿cancio\u0301n?', 1, 'canción'],
  ])('the word in %s', (text, offset, word) =>
    expect(quote(text, wordAt(text, offset))).toBe(word),
  );

  test('stepping by words passes over punctuation, and stops at the ends', () => {
    const text = '\n—Ven —dijo—y 好。\n';
    const step = (offset, isForward) => quote(text, wordBeside(text, offset, isForward));
    expect([step(0, true), step(5, true), step(12, false), step(13, true)]).toEqual([
      'Ven',
      'dijo',
      'dijo',
      '好',
    ]);
    expect([wordBeside(text, 2, false), wordBeside(text, 15, true)]).toEqual([null, null]);
  });

  test('a sentence or paragraph holds the tapped character, and fits one translation', () =>
    fc.assert(
      fc.property(prose, fc.nat(), (text, at) => {
        const offset = at % text.length;
        fc.pre(/\S/.test(text[offset]));
        for (const { start, end } of [sentenceAt(text, offset), paragraphAt(text, offset)]) {
          expect(start <= offset && offset < end).toBe(true);
          expect(text.slice(start, end)).toMatch(/^[^\n]{1,5000}$/);
        }
      }),
      { seed: 6, numRuns: 300 },
    ));

  test('the dictionary glosses a sentence, a whole paragraph, and Chinese', async () => {
    expect(await glossPassage(packs, 'Compró el pan, Xqz.')).toEqual([
      { word: 'Compró', meaning: expect.stringContaining('买') },
      { word: 'el', meaning: expect.stringMatching(/^\p{Script=Han}+$/u) },
      { word: 'pan', meaning: expect.stringContaining('面包') },
      { word: 'Xqz', meaning: '' },
    ]);
    const [{ meaning }] = await glossPassage(packs, 'subía');
    expect(new Set(meaning.split('；')).size).toBe(2);
    expect(await glossPassage(packs, 'Compró pan. '.repeat(400))).toHaveLength(800);
    expect(await glossPassage(packs, '我去银行。')).toContainEqual({
      word: '银行',
      meaning: 'banco',
    });
    for (const passage of ['我去火车站。', '火车站'])
      expect(await glossPassage(packs, passage)).toContainEqual({
        word: '火车站',
        meaning: expect.stringContaining('estación'),
      });
  });
});

test("a PDF page's lines become its headings and paragraphs", () => {
  const line = (text: string, y: number, width = 400, size = 10, x = 50) => ({
    text,
    x,
    y,
    width,
    size,
  });
  expect(
    pageParagraphs([
      line('El faro', 800, 80, 18),
      line('La canci´on del ni˜no se o´ıa desde la ca-', 770),
      line('rretera que sube', 758, 200),
      line(' ', 758, 3, 10, 250),
      line('hasta el', 758, 197, 10, 253),
      line('faro.', 746, 30),
      line('Nadie contestaba.', 734),
      line('Con sangría empieza otro.', 722, 385, 10, 65),
      line('• Un punto', 710, 60),
    ]),
  ).toEqual([
    { text: 'El faro', isHeading: true },
    {
      text: 'La canción del niño se oía desde la carretera que sube hasta el faro.',
      isHeading: false,
    },
    { text: 'Nadie contestaba.', isHeading: false },
    { text: 'Con sangría empieza otro.', isHeading: false },
    { text: '• Un punto', isHeading: false },
  ]);
});

test('wherever a PDF draws its words, all of them are kept in order', () => {
  const piece = fc.record({
    text: fc.constantFrom('Año', 'casa.', '好', ' ', ''),
    ...{ x: fc.nat(600), y: fc.nat(60), width: fc.nat(600), size: fc.nat(20) },
  });
  const letters = (all: { text: string }[]) =>
    all.map(({ text }) => text.replaceAll(' ', '')).join('');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => letters(pageParagraphs(pieces)) === letters(pieces)),
    { seed: 7, numRuns: 300 },
  );
});
