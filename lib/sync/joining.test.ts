import { PAGE_RECORDS } from '@/core/protocol/sync';
import { removeOldTombstones } from '@/server/sync/tombstones';
import { onEachDatabase } from '@/testing/backend';
import { clock, DAY, newDevice, runOnTestClock } from '@/testing/sync-device';

import { deleteHighlight, newLemmaHighlight, saveHighlight } from '../notes/highlights';
import { saveGrade } from '../review/cards';
import { forgetOwner } from '../storage/owner';
import { addWords, moveWords, removeWords } from '../word-book/word-book';

const verb = (headword) => ({ headword, pos: 'verb', gender: null, gloss: '', marks: [] });
const HABLAR = 'hablar|verb';
const NOTE = newLemmaHighlight(verb('hablar'));

const add = (device, folder, word = 'hablar') =>
  device.edit((db) => addWords(db, [verb(word)], folder));
const write = (device, noteText, note = NOTE) =>
  device.edit((db) => saveHighlight(db, { ...note, noteText }));

async function review(device, times, day, grade = 'known') {
  for (let n = 0; n < times; n++) await device.edit((db) => saveGrade(db, HABLAR, grade, day));
}

runOnTestClock();

onEachDatabase((database) => {
  let backend, user, home, guest;
  beforeAll(async () => void (backend = await database.start()));
  beforeEach(async () => {
    clock.now += DAY;
    user = await backend.signUp();
    home = await newDevice(backend, user);
    guest = await newDevice(backend, null);
  });

  /** Until this is called again, the guest counts as signed out: it does not sync. */
  async function signIn() {
    await home.sync();
    await guest.signIn(user);
    await guest.sync();
    await home.sync();
    expect(await guest.replica().backlog()).toEqual({ pending: 0, refused: 0 });
  }

  async function expectOnBoth(sql, ...rows) {
    for (const { db } of [home, guest])
      expect((await db.all(sql)).map((row) => Object.values(row).join(' '))).toEqual(rows);
  }
  const expectNotes = (...texts) =>
    expectOnBoth('SELECT noteText FROM highlight ORDER BY 1', ...texts);

  test.each([
    [6, 1, '6 2027-01-31'],
    [1, 3, '3 2027-01-13'],
    [2, 2, '2 2027-01-11'],
  ])('stage %i in the account and %i on the device join as %s', async (kept, made, joined) => {
    await review(home, 1, '2027-01-01', 'forgot');
    await review(home, kept, '2027-01-01');
    await review(guest, made, '2027-01-09');
    await signIn();
    await expectOnBoth('SELECT stage, dueAt, lapses, firstDay FROM card', `${joined} 1 2027-01-01`);
  });

  test.each([
    ['课本', '', '课本'],
    ['课本', '旅行', '课本'],
    ['', '旅行', '旅行'],
  ])('a word in "%s" and in "%s" is one item, in "%s"', async (kept, made, joined) => {
    await add(home, kept);
    const [{ addedAt }] = await home.db.all('SELECT addedAt FROM word');
    await add(guest, made);
    await signIn();
    await expectOnBoth('SELECT folder, addedAt FROM word', `${joined} ${addedAt}`);
  });

  test("a deletion on either side leaves the other side's word", async () => {
    await add(guest, '旅行');
    await add(home, '课本');
    await home.edit((db) => removeWords(db, [HABLAR]));
    await add(home, '课本', 'comer');
    await add(guest, '旅行', 'comer');
    await guest.edit((db) => removeWords(db, ['comer|verb']));
    await signIn();
    await expectOnBoth('SELECT word, folder FROM word ORDER BY 1', 'comer 课本', 'hablar 旅行');
  });

  test('notes on the same word are all kept, even two versions of one', async () => {
    await write(home, 'a');
    await write(guest, 'b', newLemmaHighlight(verb('hablar')));
    await signIn();
    await expectNotes('a', 'b');
    await write(home, 'a, en casa');
    await write(guest, 'a, sin sesión');
    await signIn();
    await expectNotes('a, en casa', 'a, sin sesión', 'b');
  });

  test('what is done after a sign-out undoes nothing that the account has done since', async () => {
    await write(home, 'vieja');
    await review(home, 1, '2027-01-01');
    await signIn();
    await write(home, 'nueva');
    await review(home, 5, '2027-01-02');
    await guest.edit((db) => deleteHighlight(db, NOTE.id));
    await review(guest, 1, '2027-01-03');
    await signIn();
    await expectNotes('nueva');
    await expectOnBoth('SELECT stage FROM card', '6');
  });

  test('what the account has left alone is changed as usual, also after a long absence', async () => {
    await add(home, '课本');
    await add(home, '课本', 'comer');
    await write(home, 'vieja');
    await review(home, 6, '2027-01-01');
    await signIn();
    await home.edit((db) => removeWords(db, ['comer|verb']));
    await home.sync();
    clock.now += 31 * DAY;
    await removeOldTombstones(await database.connect());
    await guest.edit((db) => moveWords(db, [HABLAR], '旅行'));
    await guest.edit((db) => deleteHighlight(db, NOTE.id));
    await review(guest, 1, '2027-02-01', 'forgot');
    await signIn();
    await expectNotes();
    await expectOnBoth('SELECT folder, stage FROM word, card', '旅行 0');
  });

  test('once both are signed in, the last write wins', async () => {
    await signIn();
    await review(home, 6, '2027-01-01');
    await review(guest, 1, '2027-01-02');
    for (const device of [home, guest, home]) await device.sync();
    await expectOnBoth('SELECT stage FROM card', '1');
  });

  test("the device's earlier copy of the account is joined too", async () => {
    await review(home, 6, '2027-01-01');
    await signIn();
    const other = await backend.signUp();
    await guest.signIn(other);
    await forgetOwner(guest.db, other.account.id);
    await review(guest, 1, '2027-01-02');
    await signIn();
    await expectOnBoth('SELECT stage FROM card', '6');
  });

  test('a first sync that is cut short, with reviews meanwhile, still joins', async () => {
    const many = Array.from({ length: PAGE_RECORDS }, (_, n) => verb(`v${n}`));
    await home.edit((db) => addWords(db, many));
    await home.sync();
    await review(home, 6, '2027-01-01');
    await home.sync();
    await review(guest, 1, '2027-01-02');
    await guest.signIn(user);
    const send = jest.fn().mockImplementationOnce(guest.send).mockRejectedValue(new Error('down'));
    await expect(guest.sync({ send })).rejects.toThrow('down');
    await review(guest, 1, '2027-01-03');
    for (const device of [guest, home]) await device.sync();
    await expectOnBoth('SELECT stage FROM card', '6');
  });
});
