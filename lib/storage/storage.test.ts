import { openNodeDatabase } from '@/tools/sqlite/node-database';

import { readMissed, recordAnswer } from '../reference/progress';
import { addToHistory, readHistory, removeFromHistory } from '../search/history';
import { migrate, MIGRATIONS } from './migrations';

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
  expect(await db.all("SELECT * FROM history WHERE query = 'casa'")).toEqual([]);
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
