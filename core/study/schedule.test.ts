import { TZDate } from '@date-fns/tz';

import { dayOf } from './days';
import { gradeCard, GRADES, newCard, planDay, queueAfter, queueBefore } from './schedule';

const TODAY = '2027-01-01';
const cardAt = (stage) => ({ ...newCard('casa|noun|f', '2026-06-01'), stage, lapses: 1 });
const progress = (dueDays, today = TODAY, startedToday = 0) => ({
  today,
  dueDays: new Map(Object.entries(dueDays)),
  startedToday,
});

test.each([
  [0, 1, '2027-01-02'],
  [1, 2, '2027-01-03'],
  [2, 3, '2027-01-05'],
  [3, 4, '2027-01-08'],
  [4, 5, '2027-01-16'],
  [5, 6, '2027-01-31'],
  [6, 7, '2027-03-02'],
  [7, 8, '2027-05-01'],
  [8, 8, '2027-05-01'],
])('Known takes stage %i to %i, due on %s', (before, stage, dueAt) => {
  expect(gradeCard(cardAt(before), 'known', TODAY)).toMatchObject({ stage, dueAt, lapses: 1 });
});

test('Hard keeps the stage and is due tomorrow', () => {
  expect(gradeCard(cardAt(6), 'hard', TODAY)).toMatchObject({ stage: 6, dueAt: '2027-01-02' });
  expect(queueAfter(['a', 'b'], 'hard')).toEqual(['b']);
});

test('Forgot starts over, counts a lapse and comes round again', () => {
  expect(gradeCard(cardAt(6), 'forgot', TODAY)).toMatchObject({
    stage: 0,
    lapses: 2,
    dueAt: TODAY,
  });
  expect(queueAfter(['a', 'b'], 'forgot')).toEqual(['b', 'a']);
});

test.each(GRADES)('undoing %s puts the queue back', (grade) => {
  for (const queue of [['a'], ['a', 'b', 'c']])
    expect(queueBefore(queueAfter(queue, grade), 'a', grade)).toEqual(queue);
});

test('the cap limits new words, never reviews, and counts those started today', () => {
  const due = { a: TODAY, b: '2026-12-01', c: '2027-01-09' };
  expect(planDay([...'abcdefg'], progress(due, TODAY, 3), 5)).toEqual({
    reviews: ['b', 'a'],
    fresh: ['d', 'e'],
    started: 3,
    nextDue: '2027-01-02',
  });
  expect(planDay([...'abcdefg'], progress(due, TODAY, 20), 5).fresh).toEqual([]);
  expect(planDay([...'abc'], progress(due), 5).nextDue).toBe('2027-01-09');
});

describe('a day starts at local midnight', () => {
  const dayIn = (zone, instant) => dayOf(new TZDate(instant, zone));
  const isDue = ({ dueAt }, day) =>
    planDay(['a'], progress({ a: dueAt }, day), 20).reviews.length > 0;

  test.each([
    ['clocks go forward', '2027-03-27T23:30Z', 'Europe/Madrid', '2027-03-28T22:00Z'],
    ['clocks go back', '2027-10-30T22:30Z', 'Europe/Madrid', '2027-10-31T23:00Z'],
    ['the user flies to Beijing', '2027-01-10T09:00Z', 'Asia/Shanghai', '2027-01-10T16:00Z'],
  ])('when %s', (_, gradedAt, zone, midnight) => {
    const card = gradeCard(cardAt(0), 'known', dayIn('Europe/Madrid', gradedAt));
    expect(isDue(card, dayIn(zone, Date.parse(midnight) - 1))).toBe(false);
    expect(isDue(card, dayIn(zone, midnight))).toBe(true);
  });
});
