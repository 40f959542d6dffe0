import { findListed } from '@/core/study/word-list';
import { corePacks } from '@/testing/helpers';
import { openNodeDatabase } from '@/tools/sqlite/node-database';

import { readFace, saveGrade, undoGrade } from '../review/cards';
import { readDecks } from '../review/decks';
import { migrate } from '../storage/migrate';
import { switchOwner } from '../storage/owner';
import { Replica } from '../sync/replica';
import {
  addWords,
  ALL_WORDS,
  moveWords,
  readFolders,
  readWords,
  removeWords,
  restoreWords,
} from './word-book';

const packs = corePacks();
const TODAY = '2027-01-01';
let db;

const add = async (words, folder?) => addWords(db, (await findListed(packs, words)).lemmas, folder);
const listed = async (query = {}) =>
  (await readWords(db, { ...ALL_WORDS, ...query })).map(({ word }) => word);

beforeEach(async () => {
  db = openNodeDatabase(':memory:');
  await migrate(db);
});

test('words sort by date, or as a Spanish dictionary has them', async () => {
  const words = ['año', 'zapato', 'árbol', 'España', 'antes'];
  await add(words);
  expect(await listed({ order: 'oldest' })).toEqual(words);
  expect(await listed({ order: 'alphabetical' })).toEqual([
    'antes',
    'año',
    'árbol',
    'España',
    'zapato',
  ]);
});

test('the filter ignores accents, reads meanings, and takes signs as text', async () => {
  await add(['niño', 'quejarse']);
  expect(await listed({ text: 'NINO' })).toEqual(['niño']);
  expect(await listed({ text: '抱怨' })).toEqual(['quejarse']);
  expect(await listed({ text: '%' })).toEqual([]);
});

test('adding a word again leaves it in its folder', async () => {
  await add(['casa', 'sol']);
  await moveWords(db, ['sol|noun'], "l'été");
  expect(await add(['sol', 'luz'], 'B')).toBe(1);
  expect(await listed({ folder: "l'été" })).toEqual(['sol']);
  expect((await readFolders(db)).map(({ name }) => name)).toEqual(['', 'B', "l'été"]);
});

test('undoing a removal brings back folder, date and review progress', async () => {
  await add(['sol'], 'A');
  await saveGrade(db, 'sol|noun', 'known', TODAY);
  const [{ addedAt }] = await readWords(db);
  const removed = await removeWords(db, ['sol|noun']);
  expect(await listed()).toEqual([]);
  await restoreWords(db, removed);
  expect(await readWords(db)).toMatchObject([{ folder: 'A', addedAt }]);
  expect((await readFace(db, packs, 'sol|noun')).stage).toBe(1);
});

test('a card is shown without its pack, and by its spelling when its id is gone', async () => {
  await add(['sol']);
  expect((await readFace(db, [], 'sol|noun')).gloss).toContain('太阳');
  expect((await readFace(db, packs, 'luna|unclassed')).gloss).toContain('月');
});

test('decks share their cards and one daily cap', async () => {
  await add(['ser', 'casa', 'sol', 'luz', 'mar']);
  const [, , firstBand] = await readDecks(db, packs, TODAY, 5);
  const graded = ['ser|verb', ...firstBand.fresh.filter((id) => id !== 'ser|verb').slice(0, 2)];
  for (const lemmaId of graded) await saveGrade(db, lemmaId, 'known', TODAY);
  const [today] = await readDecks(db, packs, TODAY, 5);
  expect(today).toMatchObject({ reviews: [], fresh: ['casa|noun|f', 'sol|noun'], started: 1 });
  const [tomorrow] = await readDecks(db, packs, '2027-01-02', 5);
  expect([tomorrow.reviews, tomorrow.fresh.length]).toEqual([['ser|verb'], 4]);
});

test("undoing a grade restores the card, and a new word's place under the cap", async () => {
  await add(['sol', 'luz']);
  const cards = () => db.all('SELECT stage, lapses, dueAt, firstDay, lastDay FROM card');
  const first = await saveGrade(db, 'sol|noun', 'known', TODAY);
  const learnt = await cards();
  await undoGrade(db, await saveGrade(db, 'sol|noun', 'forgot', '2027-01-02'));
  expect(await cards()).toEqual(learnt);
  expect((await readDecks(db, packs, TODAY, 1))[0].fresh).toEqual([]);
  await undoGrade(db, first);
  expect((await readDecks(db, packs, TODAY, 1))[0].fresh).toEqual(['sol|noun']);
});

test('decks read the words again only when an edit, sync or another account changes them', async () => {
  const size = async () => (await readDecks(db, packs, TODAY, 5))[0].size;
  await switchOwner(db, 'first');
  await add(['sol', 'luz', 'mar']);
  expect(await size()).toBe(3);
  const queries = jest.spyOn(db, 'all');
  await saveGrade(db, 'sol|noun', 'known', TODAY);
  expect(await size()).toBe(3);
  expect(queries.mock.calls.join()).not.toContain('FROM word');

  await removeWords(db, ['sol|noun']);
  expect(await size()).toBe(2);
  await switchOwner(db, 'second');
  expect(await size()).toBe(0);
  await switchOwner(db, 'first');
  expect(await size()).toBe(2);
  await db.all("UPDATE record SET state = 'unconfirmed'");
  await new Replica(db, 'first').dropUnconfirmed();
  expect(await size()).toBe(0);
});
