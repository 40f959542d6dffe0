import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { DAILY_AI_REQUESTS } from '@/core/protocol/ai/kind';

import type { Database } from '../database/database';
import { ApiFailure } from '../failures';
import { timeZoneOf } from './time-zone';

function midnightAfter(time: number, timeZone: string): number {
  return startOfDay(addDays(time, 1, { in: tz(timeZone) })).getTime();
}

/** Starts the user's next day if the last has ended, and answers when the current one ends. */
async function currentDayEnd(db: Database, userId: string, zoneName: string): Promise<number> {
  const now = Date.now();
  const last = await db
    .selectFrom('aiUsage')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (last !== undefined && last.resetsAt > now) return last.resetsAt;
  const timeZone = timeZoneOf(zoneName);
  // A new zone never shortens a day, or hopping between zones would bring a midnight each hour.
  const hasMoved = last !== undefined && last.timeZone !== timeZone;
  const earliest = hasMoved ? Math.max(now, last.resetsAt + millisecondsInDay - 1) : now;
  const day = { userId, timeZone, count: 0, resetsAt: midnightAfter(earliest, timeZone) };
  await db
    .insertInto('aiUsage')
    .values(day)
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet(day).where('aiUsage.resetsAt', '<=', now),
    )
    .execute();
  return day.resetsAt;
}

/** Runs a call as one of the user's requests for the day. A call that fails is given back. */
export async function withinDailyLimit<Result>(
  db: Database,
  userId: string,
  timeZone: string,
  call: () => Promise<Result>,
): Promise<Result> {
  const dayEnd = await currentDayEnd(db, userId, timeZone);
  const usage = db.updateTable('aiUsage').where('userId', '=', userId);
  // One statement tests and counts, so concurrent requests cannot pass the limit.
  const { resetsAt } = await usage
    .set((row) => ({ count: row('count', '+', 1) }))
    .where('count', '<', DAILY_AI_REQUESTS)
    .returning('resetsAt')
    .executeTakeFirstOrThrow(
      () => new ApiFailure('dailyLimit', `A day has ${DAILY_AI_REQUESTS} AI requests`, dayEnd),
    );
  try {
    return await call();
  } catch (error) {
    await usage
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('resetsAt', '=', resetsAt)
      .execute();
    throw error;
  }
}
