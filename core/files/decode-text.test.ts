import fc from 'fast-check';
import { encode } from 'iconv-lite';

import { decodeText } from './decode-text';

const SPANISH = `—¿Cuándo llegará el tren? —preguntó la niña con vergüenza.
«Mañana, quizá», respondió él… y añadió que el billete costaba 5 €.
Después se sentaron en un banco de la estación y miraron cómo caía la lluvia.
`;
const SIMPLIFIED = `canción 歌曲
他们在车站的长椅上坐了下来，看着雨一直下。我们今天学习的是第三课。
`;
const TRADITIONAL = `casa 房子
他們在車站的長椅上坐了下來，看著雨一直下。我們今天學習的是第三課。
`;
const ACCENTS_IN_GBK = `Después se sentaron en un banco de la estación y miraron cómo caía la lluvia.\n`;

test.each([
  ['gbk', SIMPLIFIED, false],
  ['gbk', 'casa,房子\nperro,狗\ncanción,歌曲\nbanco,银行\n', false],
  ['gbk', ACCENTS_IN_GBK.repeat(20), false],
  ['gbk', ACCENTS_IN_GBK.repeat(20) + SIMPLIFIED, false],
  ['gb18030', SPANISH + SIMPLIFIED, false],
  ['big5', TRADITIONAL, false],
  ['windows-1252', SPANISH, false],
  ['windows-1252', 'año\ncanción\nniño\n', false],
  ['windows-1252', ACCENTS_IN_GBK.repeat(20), false],
  ['windows-1252', `${'Sin acentos. '.repeat(9000)}\n${SPANISH}`, false],
  ['utf16le', SPANISH + SIMPLIFIED, true],
  ['utf16le', SPANISH, false],
  ['utf16le', 'casa\nperro\n', false],
  ['utf16be', TRADITIONAL, true],
  ['utf8', SPANISH + SIMPLIFIED, true],
  ['utf8', 'casa\n', true],
  ['utf8', 'año', false],
  ['utf8', '', false],
])(
  'case %#, in %s, gives the same text as UTF-8, also with CRLF',
  async (encoding, text, addBOM) => {
    expect(await decodeText(encode(text, encoding, { addBOM }))).toBe(text);
    expect(await decodeText(encode(text.replaceAll('\n', '\r\n'), encoding, { addBOM }))).toBe(
      text,
    );
  },
);

test('UTF-8 stays readable around a damaged passage', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(SPANISH, SIMPLIFIED.repeat(3)),
      fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }),
      async (text, damage) => {
        const intact = Buffer.from(`\n${text}`);
        const decoded = await decodeText(Buffer.concat([intact, damage, intact]));
        expect([decoded.slice(1, text.length + 1), decoded.slice(-text.length)]).toEqual([
          text,
          text,
        ]);
      },
    ),
    { seed: 1 },
  ));
