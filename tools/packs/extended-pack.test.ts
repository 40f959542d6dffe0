import path from 'node:path';

import { readEntry, relationsOf } from '@/core/dictionary/entry';
import { search } from '@/core/dictionary/search/search';
import { readVerb } from '@/core/dictionary/verbs';
import { CORE_FILE, corePacks, openFile, scratchFolder } from '@/testing/helpers';

import { writePack } from './pack-writer';
import { downloadRecipes, wordPackRecipe } from './recipes';

const { folder, write } = scratchFolder();
const packs = corePacks();

const RED = { senses: [], etymology: 'From Latin.', examples: [['Son rojas.', 'They are red.']] };

/** Small files in the formats, and with the defects, of the pinned sources. */
const SOURCES = {
  'word-classes': {
    'noms-fdic.txt':
      'botijo=categories: M;fonts: x;\ngato=categories: M;\n#zarrio=categories: M;\nzoclo [pl. zoclis]=categories: M;',
    'adjectius-fdic.txt': 'zurumbático zurumbática=categories: A;',
    'verbs-fdic.txt': 'tuitificar=categories: V;model:abarcar;',
  },
  frequency: {
    'frequency.csv':
      'count,spanish,pos,flags,usage\n9,tranquilar,v,,9:tranquilo\n5,botijo,n,,5:botijo',
  },
  'wiktionary-2026': {
    'chunk-0.json': JSON.stringify({
      stores: {
        entries: [
          {
            lemma: 'gato',
            pos: 'noun',
            gender: 'm',
            senses: [
              { gloss: 'purse', labels: ['obsolete'], synonyms: ['bolsa'] },
              { gloss: 'cat (pet)' },
              { gloss: 'noughts and crosses' },
            ],
          },
          { lemma: 'rojo', pos: 'adj', ...RED },
          { lemma: 'rojo', pos: 'noun', ...RED },
          {
            lemma: 'comer',
            pos: 'verb',
            senses: [],
            examples: [
              ['Corre como yo.', 'She runs as I do.'],
              ['Comimos higos.', 'We ate figs.'],
            ],
          },
          { lemma: 'quedarse', pos: 'verb', senses: [{ gloss: 'to freeze up' }] },
        ],
      },
    }),
  },
  'wiktionary-2015': {
    'es-en-x.txt':
      '# header\ngato {f} :: [[clamp]]\nbotijo {m} :: water jar\nbotijos {m} :: plural of botijo\nzoclo {m} ::\nbúcaro {m} :: water jar',
    'en-es-x.txt':
      'jar {n} (vessel) :: botijo {m}\ncar {n} (vehicle) :: coche {m}\nmotor {n} (vehicle) :: coche {m}\nnatural person {n} (human) :: persona física {f}',
    'en-cmn-x.txt':
      'jar {n} (vessel) :: 水壺, 水壶 /shuǐhú/\ncar {n} (vehicle) :: 豬 /zhū/\nnatural person {n} (human) :: 肉身 /ròushēn/',
  },
  'wikcionario-first-senses': {
    'shards/0.json': JSON.stringify([
      { word: 'botijo', pos: 'sust.', definition: 'Jarra de barro₁ para el agua.' },
      { word: 'persona física', definition: 'Alguien de carne y hueso' },
      { word: 'zubiaga', definition: 'Apellido.' },
      { word: 'villa de zeta', definition: 'Ciudad de la costa.' },
      { word: 'cura', pos: 'sust.', definition: 'Tira que tapa un corte.' },
    ]),
  },
  'wikcionario-common-words': {
    'es.grande.txt': 'botijos=Jarra de barro para el agua.\ngato=Prostituta de lujo.',
  },
  'wordnet-spanish': { 'spa.tab': '00000001-n\tlemma\tbotijo' },
  'wordnet-chinese': { 'cmn.tab': '00000001-n\tcmn:lemma\t陶罐' },
  thesaurus: {
    'th.dat': Buffer.from(
      'ISO8859-1\nbotijo|1\n-|cápsula|gato|búcaro\ncápsula|1\n-|botijo\nbúcaro|1\n-|botijo\n',
      'latin1',
    ),
  },
  derivations: { 'spa.derivations': 'casa\tbotijo\tN:N\t-ijo\ngato\tbotijo\tN:N\t-ero' },
};

function build(name, sources) {
  const files = (id, pattern) =>
    Object.entries(sources[id] ?? {}).flatMap(([file, content]) =>
      pattern.test(file) ? write(`${name}/${file}`, content) : [],
    );
  const recipe = downloadRecipes(
    files,
    { wiktextract: [], sentences: [], recordings: [], papers: [] },
    CORE_FILE,
  ).find(({ id }) => id === 'extended');
  return writePack(path.join(folder, `${name}.sqlite`), recipe.id, (db) => recipe.fill(db));
}

beforeAll(async () => {
  await build('good', SOURCES);
  packs.push(await openFile(path.join(folder, 'good.sqlite')));
});

const importedSenses = async (word) =>
  (await readEntry(packs, word)).sections
    .flatMap(({ senses }) => senses)
    .filter(({ source }) => source !== 'core');

test('sources add to a core word without repeating it, marginal senses last', async () => {
  const { sections } = await readEntry(packs, 'gato');
  expect(sections.map(({ lemma }) => [lemma.pos, lemma.gender])).toEqual([
    ['noun', 'mf'],
    ['unclassed', null],
  ]);
  expect(sections[0].senses[0].source).toBe('core');
  expect(
    (await importedSenses('gato')).map(({ en, es, labels = [] }) =>
      [en ?? es, ...labels].join(' '),
    ),
  ).toEqual(['noughts and crosses', 'purse ant.', 'Prostituta de lujo. vulg.']);
});

test('an older edition and a table turned round lead to a described word, and stay off its page', async () => {
  expect(await importedSenses('coche')).toEqual([]);
  const leadsTo = async (query) =>
    (await search(packs, query)).hits.map(({ lemma }) => lemma.headword);
  expect(await leadsTo('clamp')).toContain('gato');
  expect(await leadsTo('motor')).toContain('coche');
});

test('classes that share an etymology or an example show it once', async () => {
  const { sections } = await readEntry(packs, 'rojo');
  expect(sections.flatMap(({ etymology }) => etymology?.text ?? [])).toEqual(['From Latin.']);
  expect(sections.flatMap(({ examples = [] }) => examples)).toHaveLength(1);
});

test('an example of another word, and the synonyms of an old sense, are left out', async () => {
  expect((await readEntry(packs, 'comer')).sections[0].examples).toMatchObject([
    { es: 'Comimos higos.' },
  ]);
  expect(relationsOf(await readEntry(packs, 'gato')).map(({ word }) => word)).not.toContain(
    'bolsa',
  );
});

describe('a word pack', () => {
  let all;
  beforeAll(async () => {
    const file = path.join(folder, 'law.sqlite');
    await writePack(file, 'law', (db) => wordPackRecipe('law').fill(db));
    all = [packs[0], await openFile(file), packs[1]];
  });
  const sourcesOf = async (some, word) =>
    (await readEntry(some, word)).sections.map(({ senses }) => senses.map(({ source }) => source));

  test('is offered without the open sources, and waits to be asked for', () => {
    const none = { wiktextract: [], sentences: [], recordings: [], papers: [] };
    expect(downloadRecipes(null, none, CORE_FILE)).toMatchObject([
      { id: 'business', optional: true },
      { id: 'law', optional: true },
    ]);
  });

  test('takes the place of repeats and joined Chinese only while it is installed', async () => {
    expect(await sourcesOf(packs, 'persona física')).toEqual([
      ['wikcionario', 'wiktionary', 'matched'],
    ]);
    expect(await sourcesOf(all, 'persona física')).toEqual([['law', 'wikcionario']]);
  });

  test('gives meaning to a verb that the core only conjugates', async () => {
    expect(await sourcesOf(all, 'tipificar')).toEqual([['law']]);
    const { hits } = await search(all, 'tipificaron');
    expect(hits).toMatchObject([{ lemma: { gloss: expect.stringContaining('入罪') } }]);
  });

  test('lists its phrases under core words, which stay the core’s', async () => {
    const entry = await readEntry(all, 'código');
    expect(relationsOf(entry)).toContainEqual({
      kind: 'phrase',
      word: 'código penal',
      source: 'law',
    });
    expect(entry.sections).toMatchObject([
      { lemma: (await readEntry(packs, 'código')).sections[0].lemma },
    ]);
    const { hits } = await search(all, 'código', 'law');
    expect(hits.map(({ lemma }) => lemma.headword)).not.toContain('código');
    expect((await search(all, '刑法典')).hits[0].lemma.headword).toBe('código penal');
  });
});

test('a pronominal headword joins the plain verb', async () => {
  expect(await importedSenses('quedar')).toMatchObject([{ en: 'to freeze up', labels: ['prnl.'] }]);
});

test('a noun of unknown gender joins the page, not one of two homographs', async () => {
  expect((await readEntry(packs, 'cura')).sections.at(-1)).toMatchObject({
    lemma: { pos: 'unclassed' },
    senses: [{ source: 'wikcionario' }],
  });
});

test('joined Chinese is marked, ranked by agreement, and only for words that the core lacks', async () => {
  expect((await search(packs, 'botijos')).hits[0].lemma).toMatchObject({
    headword: 'botijo',
    gloss: '水壶',
    glossMatched: true,
  });
  expect(await importedSenses('coche')).toEqual([]);
});

test('names, inflected forms, junk and disabled lines make no entry', async () => {
  for (const word of ['zubiaga', 'tranquilar', 'zarrio'])
    expect(await readEntry(packs.slice(1), word)).toBeNull();
  expect((await readEntry(packs, 'botijos')).headword).toBe('botijo');
  expect((await readEntry(packs, 'villa de zeta')).headword).toBe('Villa de Zeta');
});

test('listed forms are found, and an unlisted verb conjugates by its ending', async () => {
  expect((await readEntry(packs, 'zoclis')).headword).toBe('zoclo');
  expect((await readEntry(packs, 'zurumbáticas')).headword).toBe('zurumbático');
  expect(
    (await readVerb(packs, 'tuitificar')).table(false).tenses['indicative.preterite'][1][0].text,
  ).toBe('tuitifiqué');
});

test('only mutual synonyms that share a meaning, and plausible derivations, are linked', async () => {
  expect(
    relationsOf(await readEntry(packs, 'botijo')).map(({ kind, word }) => `${kind} ${word}`),
  ).toEqual(['synonym búcaro', 'base casa']);
});

test('the pack filter searches one pack', async () => {
  expect(
    (await search(packs, 'botijo', 'core')).hits.map(({ lemma }) => lemma.headword),
  ).not.toContain('botijo');
});

test('a bad line stops the build with its file and line', async () => {
  const sources = {
    ...SOURCES,
    derivations: { 'spa.derivations': 'casa\tcasero\tN:N\t-ero\nroto' },
  };
  await expect(build('bad', sources)).rejects.toThrow('spa.derivations:2: expected base');
});
