import { gzipSync } from 'node:zlib';

import { collect, scratchFolder } from '@/testing/helpers';

import { cleanGloss, isMeaning } from './clean-text';
import { readParallelText } from './parallel-text';
import { readRecordingManifest } from './recordings';
import { readWiktextract } from './wiktextract';

const { write } = scratchFolder();
const jsonLines = (...records) => records.map((record) => JSON.stringify(record)).join('\n');
const LONG = 'Recipiente de barro que se usa en las casas de campo para guardar agua fresca';

test.each([
  ["a [[small|tiny]] ''dog'' {m} [informal]", 'a tiny dog (informal)'],
  ['Acción de correr₂. ^([cita requerida])', 'Acción de correr.'],
  ['Propio del pez₁ o ₂.', 'Propio del pez.'],
  ['Sal de fórmula CaCO₃.', 'Sal de fórmula CaCO₃.'],
  [`${LONG}. Suele tener dos asas y una boca estr…`, `${LONG}.`],
  [`${LONG}, con dos asas y una boca muy estr…`, `${LONG}, con dos asas y una boca muy…`],
  [' . ', ''],
])('%s is mended', (text, mended) => {
  expect(cleanGloss(text)).toBe(mended);
});

test('names and inflected forms are no meanings', () => {
  const glosses = [
    'Apellido.',
    'Nombre de pila de mujer.',
    'Participio de saltar.',
    'feminine plural of alto',
    'male given name',
  ];
  expect(glosses.filter(isMeaning)).toEqual([]);
  expect(
    ['surname', 'Forma de hablar de un lugar.', 'Participio que funciona como adjetivo.'].every(
      isMeaning,
    ),
  ).toBe(true);
});

describe('wiktextract', () => {
  const record = { word: 'botijo', pos: 'noun', lang_code: 'es', tags: ['masculine'] };

  test('reads a gzipped English edition, without other languages or forms', async () => {
    const senses = [
      {
        glosses: ['jar', 'clay water jar'],
        tags: ['Spain'],
        examples: [{ text: 'Bebe del botijo.', translation: 'Drink from the jar.' }],
      },
    ];
    const lines = jsonLines(
      { ...record, senses, etymology_text: 'From botija.' },
      { word: 'pot', pos: 'noun', lang_code: 'fr', senses },
      {
        ...record,
        word: 'botijos',
        senses: [{ glosses: ['more than one'], form_of: [{ word: 'botijo' }] }],
      },
    );
    expect(
      await collect(readWiktextract(write('en.jsonl.gz', gzipSync(lines)), 'en')),
    ).toMatchObject([
      {
        headword: 'botijo',
        gender: 'm',
        etymology: { text: 'From botija.' },
        senses: [
          { en: 'clay water jar', labels: ['Esp.'], examples: [{ en: 'Drink from the jar.' }] },
        ],
      },
    ]);
  });

  test('keeps only titled entries of the Chinese edition, in Simplified script', async () => {
    const senses = [{ glosses: ['陶製水壺'] }];
    const file = write(
      'zh.jsonl',
      jsonLines({ ...record, senses, pos_title: '名詞' }, { ...record, senses }),
    );
    expect(await collect(readWiktextract(file, 'zh'))).toMatchObject([
      { senses: [{ zh: '陶制水壶' }] },
    ]);
  });

  test('names a broken line', async () => {
    const file = write('cut.jsonl', `${jsonLines(record)}\n{"word": "bot`);
    await expect(collect(readWiktextract(file, 'es'))).rejects.toThrow('cut.jsonl:2:');
  });
});

describe('parallel text', () => {
  const read = (es, zh) =>
    collect(readParallelText({ spanish: write('a.es', es), chinese: write('a.zh', zh) }, 'mine'));

  test('stays aligned across blank lines, a BOM and CRLF', async () => {
    expect(
      await read('\uFEFFHace frío.\r\n\r\n#1 soy yo.\r\n\r\n', '天氣很冷。\n空\n我是第一。'),
    ).toEqual([
      { es: 'Hace frío.', zh: '天气很冷。', source: 'mine' },
      { es: '#1 soy yo.', zh: '我是第一。', source: 'mine' },
    ]);
  });

  test('refuses files that are unequal, swapped or not UTF-8', async () => {
    await expect(read('Uno.\nDos.', '一。')).rejects.toThrow('a.es:2: has no partner');
    await expect(read('一。', 'Uno.')).rejects.toThrow('swapped');
    await expect(read(Buffer.from('Hace frío.', 'latin1'), '冷。')).rejects.toThrow('utf-8');
  });
});

describe('a manifest of recordings', () => {
  const read = (rows) =>
    collect(
      readRecordingManifest(write('list.csv', `Text,Region,Speaker,Licence,File\r\n${rows}`)),
    );
  beforeAll(() => void write('hola.mp3', 'sound'));

  test('gives each row its file', async () => {
    expect(await read('"Hola, Ana.",MX,Speaker 1,CC0,hola.mp3\r\n,,,,\r\n')).toMatchObject([
      { text: 'Hola, Ana.', region: 'MX', file: expect.stringMatching(/hola\.mp3$/) },
    ]);
  });

  test.each(['hola,PE,A,CC0,hola.mp3', 'hola,MX,A,CC0,adios.mp3', 'hola,MX,A,CC0,hola.ogg'])(
    'names the line of %s',
    (row) => expect(read(row)).rejects.toThrow('list.csv:2:'),
  );
});
