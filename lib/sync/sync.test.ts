import { PAGE_RECORDS } from '@/core/protocol/sync';
import { removeOldTombstones } from '@/server/sync/tombstones';
import { onEachDatabase } from '@/testing/backend';
import { clock, DAY, newDevice, runOnTestClock } from '@/testing/sync-device';

import {
  deleteHighlight,
  newLemmaHighlight,
  readHighlights,
  saveHighlight,
} from '../notes/highlights';
import { addToHistory, readHistory, removeFromHistory } from '../search/history';
import { nameId } from '../storage/ids';
import { putRecords } from '../storage/records';

const YEAR = 365 * DAY;
const highlightOn = (headword) => newLemmaHighlight({ headword, pos: 'verb', gender: null });
const HIGHLIGHT = highlightOn('hablar');
const writeNote = (device, noteText, highlight = HIGHLIGHT) =>
  device.edit((db) => saveHighlight(db, { ...highlight, noteText }));
const notesOn = async ({ db }) => (await readHighlights(db)).map(({ noteText }) => noteText);
const historyOn = async ({ db }) => (await readHistory(db)).map(({ query }) => query);
const countOn = async ({ db }, view) => (await db.all(`SELECT count(*) AS n FROM ${view}`))[0].n;
const lookUpMany = (device, count) =>
  device.edit((db) =>
    putRecords(
      db,
      'history',
      Array.from({ length: count }, (_, n) => ({ id: nameId(`${n}`), query: `${n}`, gloss: '' })),
    ),
  );

async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

/** The server handles the request of this number, but its reply never arrives. */
function losingReply(device, number) {
  let count = 0;
  const send = async (request) => {
    const reply = await device.send(request);
    if (++count === number) throw new Error('timeout');
    return reply;
  };
  return expect(device.sync({ send })).rejects.toThrow('timeout');
}

runOnTestClock();

onEachDatabase((database) => {
  let backend, serverDb, user, a, b;
  beforeAll(async () => {
    backend = await database.start();
    serverDb = await database.connect();
  });
  beforeEach(async () => {
    clock.now += DAY;
    user = await backend.signUp();
    a = await newDevice(backend, user);
    b = await newDevice(backend, user);
  });
  const passDays = (days) => {
    clock.now += days * DAY;
    return removeOldTombstones(serverDb);
  };

  test('an offline edit reaches a device that synced after it was made', async () => {
    await writeNote(a, '离线写的');
    clock.now += DAY;
    await b.edit((db) => addToHistory(db, 'casa', ''));
    await syncInTurn(b, a, b);
    expect(await notesOn(b)).toEqual(['离线写的']);
  });

  test("a review on one device and that word's note on another both survive", async () => {
    const day = '2027-01-09';
    const card = {
      lemmaId: HIGHLIGHT.lemmaId,
      stage: 3,
      dueAt: day,
      lapses: 0,
      firstDay: day,
      lastDay: day,
    };
    await a.edit((db) => putRecords(db, 'card', [{ id: nameId(card.lemmaId), ...card }]));
    await writeNote(b, 'con alguien');
    await syncInTurn(a, b, a);
    for (const device of [a, b]) {
      expect(await device.db.all('SELECT * FROM card')).toMatchObject([card]);
      expect(await notesOn(device)).toEqual(['con alguien']);
    }
  });

  test('a new device wipes nothing, even with what was removed on it before sign-in', async () => {
    await a.edit((db) => addToHistory(db, 'casa', ''));
    await a.sync();
    const fresh = await newDevice(backend, null);
    await fresh.edit((db) => addToHistory(db, 'casa', ''));
    await fresh.edit((db) => removeFromHistory(db, null));
    await fresh.signIn(user);
    await syncInTurn(fresh, a);
    expect([await historyOn(fresh), await historyOn(a)]).toEqual([['casa'], ['casa']]);
  });

  test("a second account neither sees nor sends the first one's edits, which wait for it", async () => {
    await writeNote(a, '私人笔记');
    const other = await backend.signUp();
    await a.signIn(other);
    await a.sync();
    expect(await notesOn(a)).toEqual([]);
    expect((await other.http.get('/sync/pull')).data.records).toEqual([]);
    await a.signIn(user);
    await syncInTurn(a, b);
    expect(await notesOn(b)).toEqual(['私人笔记']);
  });

  test('edits stay queued when a push times out half-way', async () => {
    await lookUpMany(a, 2.5 * PAGE_RECORDS);
    await losingReply(a, 3);
    expect(await a.replica().backlog()).toEqual({ pending: 1.5 * PAGE_RECORDS, refused: 0 });
    await syncInTurn(a, b);
    expect(await a.replica().backlog()).toEqual({ pending: 0, refused: 0 });
    expect(await countOn(b, 'history')).toBe(2.5 * PAGE_RECORDS);
  });

  test('sending an edit again cannot undo a later one', async () => {
    a.skew = YEAR;
    await writeNote(a, 'primero');
    const send = jest.fn(a.send);
    await a.sync({ send });
    await writeNote(b, 'segundo');
    await b.sync();
    await a.send(...send.mock.lastCall);
    await syncInTurn(a, b);
    expect([await notesOn(a), await notesOn(b)]).toEqual([['segundo'], ['segundo']]);
  });

  test('an edit made while its earlier version is being sent is sent too', async () => {
    await writeNote(a, 'uno');
    await a.sync({
      async send(request) {
        if (request.method === 'POST') await writeNote(a, 'dos');
        return a.send(request);
      },
    });
    await syncInTurn(a, b);
    expect(await notesOn(b)).toEqual(['dos']);
  });

  test('long notes are paged by their size', async () => {
    const text = '\0\ud800长'.repeat(3000);
    for (let n = 0; n < 40; n++) await writeNote(a, text, highlightOn(`${n}`));
    await syncInTurn(a, b);
    expect(await countOn(b, 'highlight')).toBe(40);
    expect(await notesOn(b)).toEqual(await notesOn(a));
  });

  test.each([1, 31])(
    'a deleted highlight stays deleted for a device away for %i days',
    async (days) => {
      await writeNote(a, '删掉');
      await writeNote(a, '留下', highlightOn('comer'));
      await syncInTurn(a, b);
      await a.edit((db) => deleteHighlight(db, HIGHLIGHT.id));
      await a.sync();
      await writeNote(b, '离线新写的', highlightOn('vivir'));
      await passDays(days);
      const { records } = await a.send({ url: '/sync/pull' });
      expect(records.filter(({ deleted }) => deleted)).toHaveLength(days > 30 ? 0 : 1);
      await syncInTurn(b, a);
      for (const device of [a, b]) expect(await notesOn(device)).toEqual(['离线新写的', '留下']);
    },
  );

  test('a full reconciliation that is cut short drops nothing, and resumes', async () => {
    await lookUpMany(a, 2.5 * PAGE_RECORDS);
    await syncInTurn(a, b);
    await a.edit((db) => removeFromHistory(db, nameId('7')));
    await a.sync();
    await passDays(31);
    await losingReply(b, 2);
    expect(await countOn(b, 'history')).toBe(2.5 * PAGE_RECORDS);
    const send = jest.fn(b.send);
    await b.sync({ send });
    expect(send).toHaveBeenCalledTimes(2);
    expect(await countOn(b, 'history')).toBe(2.5 * PAGE_RECORDS - 1);
  });

  test('a server that has lost records gets them back', async () => {
    await writeNote(a, '备份之后写的');
    await a.sync();
    for (const table of ['record', 'syncHead'])
      await serverDb.deleteFrom(table).where('userId', '=', user.account.id).execute();
    await syncInTurn(a, b);
    expect(await notesOn(b)).toEqual(['备份之后写的']);
  });

  test.each([YEAR, -YEAR])(
    "the later edit wins though a device's clock is off by %i ms",
    async (skew) => {
      a.skew = skew;
      await writeNote(a, 'antes');
      await writeNote(b, 'después');
      await syncInTurn(b, a, b);
      expect([await notesOn(a), await notesOn(b)]).toEqual([['después'], ['después']]);

      await writeNote(b, 'penúltimo');
      await writeNote(a, 'último');
      await syncInTurn(a, b, a);
      expect([await notesOn(a), await notesOn(b)]).toEqual([['último'], ['último']]);
    },
  );

  test('one bad record stays on the device and does not block the queue', async () => {
    await lookUpMany(a, 3);
    await a.db.all(`UPDATE record SET data = jsonb_set(data, '$.gloss', 5) WHERE id = :id`, {
      id: nameId('1'),
    });
    await syncInTurn(a, b);
    expect(await a.replica().backlog()).toEqual({ pending: 0, refused: 1 });
    expect(await countOn(a, 'history')).toBe(3);
    expect((await historyOn(b)).sort()).toEqual(['0', '2']);
  });
});
