import { RECORD_SCHEMAS } from '@/core/protocol/records/kinds';
import { openNodeDatabase } from '@/tools/sqlite/node-database';

import { readMissed, recordAnswer } from '../reference/progress';
import { addToHistory, readHistory, removeFromHistory } from '../search/history';
import { nameId } from './ids';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations/steps';
import { forgetOwner, switchOwner } from './owner';
import { putRecords } from './records';

let db;
beforeEach(async () => {
  db = openNodeDatabase(':memory:');
  await migrate(db);
});

test('a step that fails leaves nothing behind, and the upgrade resumes', async () => {
  await addToHistory(db, 'casa', '家');
  await expect(
    migrate(db, [...MIGRATIONS, 'CREATE TABLE extra (a); NOT SQL']),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  await migrate(db, [...MIGRATIONS, 'CREATE TABLE extra (a)']);
  expect(await readHistory(db)).toMatchObject([{ query: 'casa' }]);
  await expect(migrate(db)).rejects.toThrow('newer version');
});

test('history holds a query once, and keeps no text of a removed one', async () => {
  for (const query of ['casa', "'; DROP TABLE history", 'casa']) await addToHistory(db, query, '');
  const history = await readHistory(db);
  expect(history).toHaveLength(2);
  await removeFromHistory(db, history.find(({ query }) => query === 'casa').id);
  expect(await db.all("SELECT * FROM record WHERE json(data) LIKE '%casa%'")).toEqual([]);
  expect(await readHistory(db)).toHaveLength(1);
  await removeFromHistory(db, null);
  expect(await readHistory(db)).toEqual([]);
});

test('a missed question stays until it is answered rightly', async () => {
  const question = { article: 'gender', prompt: '___ mano' };
  await recordAnswer(db, question, false);
  await recordAnswer(db, question, false);
  expect(await readMissed(db)).toEqual([question]);
  await recordAnswer(db, question, true);
  expect(await readMissed(db)).toEqual([]);
});

test.each(Object.entries(RECORD_SCHEMAS))(
  'the %s view has the fields of its schema',
  async (kind, schema) => {
    const columns = await db.all('SELECT name FROM pragma_table_info(:kind)', { kind });
    expect(columns.map(({ name }) => name).sort()).toEqual(
      ['id', 'updatedAt', ...Object.keys(schema.shape)].sort(),
    );
  },
);

test('name-based ids are standard version 5 UUIDs', () => {
  expect(nameId('canción|noun|f')).toBe('87d241f3-a6e5-5f99-b1c3-5412567d5f14');
});

test('20,000 records are saved together or not at all', async () => {
  const items = Array.from({ length: 20_000 }, (_, n) => ({
    id: nameId(`${n}`),
    query: `${n}`,
    gloss: '',
  }));
  await expect(
    putRecords(db, 'history', [...items, { id: nameId('bad'), query: '', gloss: '' }]),
  ).rejects.toThrow();
  expect(await readHistory(db)).toEqual([]);
  await putRecords(db, 'history', items);
  expect(await db.all('SELECT count(*) AS count FROM history')).toEqual([{ count: 20_000 }]);
});

test('what was saved before sign-in joins the first account, and no other sees it', async () => {
  const queries = async () => (await readHistory(db)).map(({ query }) => query);
  await addToHistory(db, 'casa', '');
  await switchOwner(db, 'first');
  expect(await queries()).toEqual(['casa']);

  await switchOwner(db, "sec'ond");
  expect(await queries()).toEqual([]);
  await addToHistory(db, 'casa', '');
  await removeFromHistory(db, null);
  await addToHistory(db, 'perro', '');

  await switchOwner(db, 'first');
  expect(await queries()).toEqual(['casa']);
  await forgetOwner(db, 'first');
  expect(await db.all('SELECT DISTINCT owner FROM record')).toEqual([{ owner: "sec'ond" }]);
  expect(await queries()).toEqual([]);
});
