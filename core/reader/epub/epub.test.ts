import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';

import { makeEpub } from '@/testing/books';

import { inspectFile } from '../inspect';
import { CannotOpen, documentTypeOf, MEGABYTE } from '../limits';
import { resolveLink } from './archive';
import { splitChapter } from './chapter';
import { openEpub } from './epub';
import { writeEpub } from './write-epub';

const CHAPTERS = [
  { title: 'Uno', body: '<p>Había una vez un faro.</p>' },
  { title: 'Dos', body: '<p>Nadie vivía allí.</p>' },
];
const textOf = (html: string) => DomUtils.textContent(parseDocument(html));
const refusal = (bytes: Uint8Array) => inspectFile('epub', bytes).catch(({ reason }) => reason);

/** Changes the size that the archive's index states for each chapter. */
function withStatedSize(epub: Buffer, size: number) {
  for (const { index } of epub.toString('latin1').matchAll(/PK\cA\cB[^]{42}OEBPS\/text/g))
    epub.writeUInt32LE(size, index + 24);
  return epub;
}

test.each([2, 3] as const)('EPUB %i gives its title, contents and chapters', async (version) => {
  const epub = await openEpub(makeEpub(CHAPTERS, { version }));
  expect(epub.title).toBe('Libro de prueba');
  expect(epub.contents.map(({ title }) => title)).toEqual(['Uno', 'Dos']);
  expect(await epub.sectionOf(epub.contents[1].link)).toBe(1);
  expect(textOf(await epub.markup(1))).toBe('DosNadie vivía allí.');
});

test.each([
  ['a&b.xhtml', 'a&amp;b.xhtml'],
  ['a&b.xhtml', 'a%26b.xhtml'],
  ['a&b.xhtml', 'a&b.xhtml'],
  ['Chapter 1.xhtml', 'Chapter%201.xhtml'],
  ['Chapter%201.xhtml', 'Chapter%201.xhtml'],
  ['Chapter%201.xhtml', 'Chapter%25201.xhtml'],
  ['第1章.xhtml', '第1章.xhtml'],
  ['第1章.xhtml', encodeURI('第1章.xhtml')],
  ['100%.xhtml', '100%.xhtml'],
  ['n#1.xhtml', 'n%231.xhtml'],
  ['Capi\u0301tulo.XHTML', './../text/capítulo.xhtml'],
])('a chapter named %s opens through %s', async (name, href) => {
  const epub = await openEpub(makeEpub([CHAPTERS[0], { ...CHAPTERS[1], name, href }]));
  expect(await epub.markup(await epub.sectionOf(epub.contents[1].link))).toContain('Nadie vivía');
});

test('a book that was zipped inside a folder, and whose contents name a wrong one, opens', async () => {
  const files = { 'OEBPS/toc.xml': '<nav><ol><li><a href="c1.xhtml">Dos</a></li></ol></nav>' };
  const epub = await openEpub(zipSync({ libro: unzipSync(makeEpub(CHAPTERS, { files })) }));
  expect(await epub.sectionOf(epub.contents[0].link)).toBe(1);
});

test('nested contents keep their depth, and lead into the middle of a long chapter', async () => {
  const body = `${'<p>Relleno y más relleno.</p>'.repeat(3000)}<h2 id="fin">El final</h2>`;
  const nav = `<nav epub:type="toc"><ol><li><span>Parte</span><ol><li><a href="text/c0.xhtml#fin">El <i>final</i></a></li>
    <li><a href="gone.xhtml">Perdido</a></li></ol></li></ol></nav>`;
  const epub = await openEpub(
    makeEpub([{ title: 'Uno', body }], { files: { 'OEBPS/toc.xml': nav } }),
  );
  expect(epub.contents).toMatchObject([
    { title: 'Parte', depth: 0 },
    { title: 'El final', depth: 1 },
  ]);
  const section = await epub.sectionOf(epub.contents[1].link);
  expect(section).toBeGreaterThan(3);
  expect(await epub.markup(section)).toContain('El final');
});

test.each([
  'https://books.invalid/a',
  '//books.invalid/a',
  ' javascript:x()',
  'file:///a',
  'data:,a',
])('%s is no place in the book', (href) => expect(resolveLink('text/a.xhtml', href)).toBeNull());

test('cutting a chapter into parts loses and repeats nothing, whatever its markup', () => {
  const tag = fc.constantFrom('p', 'div', 'em', 'ol', 'li', 'table', 'tr', 'td', 'section', 'x-y');
  const piece = fc.oneof(
    tag.map((name) => `<${name}>`),
    tag.map((name) => `</${name}>`),
    fc.constantFrom(
      '<br/>',
      '<a id="a"/>',
      '<img src="a.png">',
      '&lt;b&gt;',
      '&amp;',
      'año ',
      '好😀',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 300, size: 'max' }),
      fc.integer({ min: 1, max: 12 }),
      (pieces, count) => {
        const { parts } = splitChapter(pieces.join(''), 'a.xhtml', count);
        expect(parts).toHaveLength(count);
        expect(parts.map(textOf).join('')).toBe(textOf(pieces.join('')));
      },
    ),
    { seed: 2 },
  );
});

test.each(['Una línea.<br/>', 'palabra ', '字'])('a chapter of only %s is still cut', (unit) => {
  const { parts } = splitChapter(unit.repeat(300_000 / unit.length), 'a.xhtml', 30);
  expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(35_000);
});

describe('refusals', () => {
  const locking = (path: string) => ({
    files: {
      'META-INF/encryption.xml': `<encryption><enc:CipherReference URI="${path}"/></encryption>`,
    },
  });

  test('a file that is cut short, or is no book, is corrupt', async () => {
    expect(await refusal(makeEpub(CHAPTERS).subarray(0, 700))).toBe('corrupt');
    expect(await refusal(makeEpub([]))).toBe('corrupt');
    await expect(inspectFile('pdf', makeEpub(CHAPTERS))).rejects.toThrow('corrupt');
  });

  test('DRM and passwords are named, and obfuscated fonts are neither', async () => {
    expect(await refusal(makeEpub(CHAPTERS, locking('OEBPS/text/c1.xhtml')))).toBe('encrypted');
    expect(await refusal(makeEpub(CHAPTERS).fill(1, 6, 7))).toBe('encrypted');
    expect(await inspectFile('epub', makeEpub(CHAPTERS, locking('a.otf')))).toBe('Libro de prueba');
  });

  test('a chapter or a book past its limit is refused before it is unpacked', async () => {
    const noise = fc.sample(fc.hexaString({ minLength: 20 }), { numRuns: 8000, seed: 3 }).join('');
    const book = (length: number) => makeEpub(Array(length).fill({ title: 'A', body: noise }));
    expect(await refusal(withStatedSize(book(1), 51 * MEGABYTE))).toBe('unpacksTooLarge');
    expect(await refusal(withStatedSize(book(11), 49 * MEGABYTE))).toBe('unpacksTooLarge');
    const understated = await openEpub(withStatedSize(book(1), 100));
    expect((await understated.markup(0).catch(() => '')).length).toBeLessThan(200);
  });

  test('any damage gives a book or a cause', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 }),
        async (changes) => {
          const bytes = makeEpub(CHAPTERS);
          for (const [at, value] of changes) bytes[at % bytes.length] = value;
          await inspectFile('epub', bytes).catch((error) =>
            expect(error).toBeInstanceOf(CannotOpen),
          );
        },
      ),
      { seed: 4, numRuns: 300 },
    ));

  test('the type comes from the name in any case, and the size is checked first', () => {
    expect(documentTypeOf({ name: 'LIBRO.EPUB', size: 1 })).toBe('epub');
    expect(() => documentTypeOf({ name: 'libro.docx', size: 1 })).toThrow('unknownType');
    expect(() => documentTypeOf({ name: 'libro.txt', size: 0 })).toThrow('empty');
    expect(() => documentTypeOf({ name: 'a.pdf', size: 201 * MEGABYTE })).toThrow('tooLarge');
  });
});

test('a text that the app made keeps its bold words, and its signs stay text', async () => {
  const own = {
    title: 'A <b> & C',
    text: 'Te echo de menos.\n\n1 < 2',
    bold: [{ start: 3, end: 16 }],
  };
  const epub = await openEpub(writeEpub(own));
  expect(epub.title).toBe(own.title);
  expect(await epub.markup(0)).toContain('<p>Te <b>echo de menos</b>.</p>\n\n<p>1 &#60; 2</p>');
});
