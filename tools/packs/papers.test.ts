import path from 'node:path';

import { readExamFrequency, readFrequentWords } from '@/core/papers/frequency';
import { listPapers, readPaper } from '@/core/papers/papers';
import { CORE_FILE, corePacks, openFile, scratchFolder } from '@/testing/helpers';

import { readImports } from './imports';
import { writePack } from './pack-writer';
import { downloadRecipes } from './recipes';

const { folder, write } = scratchFolder();
const core = corePacks();

const HEAD = '---\ntitle: Examen de junio\nyear: 2031\n---\n';
const PAPER = `${HEAD}
## Lectura

Ana Campos alquiló una bicicleta. Sin embargo, nosotros hemos alquilado dos bicicletas.

(1) ¿Qué alquila Ana?
A. Una bicicleta.
B. Nada.

## Soluciones

(1) A. Es una bicicleta.
`;

function importsOf(name, yaml) {
  write(`${name}/imports.yaml`, yaml);
  const env = jest.replaceProperty(process, 'env', {
    ...process.env,
    DATA_DIR: path.join(folder, name),
  });
  try {
    return readImports();
  } finally {
    env.restore();
  }
}

const listing = (id) => `{ id: ${id}, name: Ours, licence: Ours, kind: past, folder: papers }`;

async function build(name, text) {
  write(`${name}/papers/junio 2031.md`, text);
  const recipe = downloadRecipes(
    null,
    importsOf(name, `papers: [${listing('ours')}]`),
    CORE_FILE,
  ).at(-1);
  const file = path.join(folder, `${name}.sqlite`);
  await writePack(file, recipe.id, (db) => recipe.fill(db));
  return openFile(file);
}

let own;
beforeAll(async () => void (own = await build('good', PAPER)));

test('the core holds 12 papers, all of them practice, and an operator’s join them by year', async () => {
  const papers = await listPapers([...core, own]);
  expect(papers.map(({ kind }) => kind)).toEqual(['past', ...Array(12).fill('practice')]);
  expect((await readPaper([...core, own], papers[0].id)).sections[0].paragraphs[1]).toBe(
    '(1) ¿Qué alquila Ana?\nA. Una bicicleta.\nB. Nada.',
  );
});

test.each([
  ['alquilar', 3],
  ['bicicleta', 3],
  ['sin embargo', 1],
  ['haber', 1],
])('%s is counted in every form, outside the answers', async (word, times) => {
  expect(await readExamFrequency([own], word)).toEqual([{ kind: 'past', times, papers: 1 }]);
});

test.each(['campo', 'embargo', 'a'])(
  'a name, a phrase or a letter is no use of %s',
  async (word) => {
    expect(await readExamFrequency([own], word)).toEqual([]);
  },
);

test('practice counts stay apart from past ones', async () => {
  const practice = await readExamFrequency(core, 'bicicleta');
  expect(practice).toMatchObject([{ kind: 'practice' }]);
  expect(await readExamFrequency([...core, own], 'bicicleta')).toEqual([
    { kind: 'past', times: 3, papers: 1 },
    ...practice,
  ]);
});

test('a paper’s frequent words come with its forms of them, and without basic words', async () => {
  expect(await readFrequentWords([own], 'ours_junio 2031')).toMatchObject([
    { headword: 'alquilar', forms: ['alquiló', 'hemos alquilado', 'alquila'] },
    { headword: 'bicicleta', forms: ['bicicleta', 'bicicletas'] },
  ]);
});

test('a paper saved on Windows, with loose spaces and accents, reads the same', async () => {
  const other = await build('windows', `\uFEFF${PAPER.replaceAll('\n', ' \r\n').normalize('NFD')}`);
  expect(await readPaper([other], 'ours_junio 2031')).toEqual(
    await readPaper([own], 'ours_junio 2031'),
  );
});

test.each([
  ['## Lectura\n\nHola.', '.md:1: expected front matter'],
  [PAPER.replace('2031', 'ayer'), '.md:3: '],
  [`${HEAD}Hola.\n`, '.md:5: the text must start with a ## heading'],
  [Buffer.from(PAPER, 'latin1'), '.md: cannot be read'],
  [PAPER + 'a '.repeat(100_000), 'at most 200 kB'],
])('a bad paper stops the build with its file: %#', async (text, message) => {
  await expect(build('bad', text)).rejects.toThrow(message);
});

test.each([
  [listing('law'), 'standard pack'],
  [`${listing('ours')}, ${listing('ours')}`, 'the same id'],
])('an id that is taken is refused: %#', (listed, message) => {
  expect(() => importsOf('good', `papers: [${listed}]`)).toThrow(message);
});
