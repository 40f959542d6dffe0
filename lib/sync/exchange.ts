/** One round of sync between a replica and the backend. It knows nothing of React or the device. */
import type { AxiosRequestConfig } from 'axios';

import { pullReplySchema, pushReplySchema, toSyncRecord } from '@/core/protocol/sync';
import type { PullReply } from '@/core/protocol/sync';

import { joinEdits } from './joining';
import type { Progress, Replica } from './replica';

/** Makes a request as the replica's account, and resolves to the body of a successful reply. */
export type Send = (request: AxiosRequestConfig) => Promise<unknown>;

async function pullPage(send: Send, since: string): Promise<PullReply> {
  return pullReplySchema.parse(await send({ url: '/sync/pull', params: { since } }));
}

async function pullAll(replica: Replica, send: Send, onChange: () => void): Promise<Progress> {
  const last = await replica.progress();
  const isJoining = await replica.isJoining();
  const askedAt = Date.now();
  let page = await pullPage(send, last.cursor);
  const now = Date.parse(page.serverTime);
  const times = { clockOffset: now - askedAt, lastSync: last.syncedAt, now };
  // An edit that is to be joined waits for its date, and so still tells which version it began from.
  if (!isJoining) await replica.dateEdits(times);

  for (;;) {
    if (page.reset !== undefined) await replica.startAfresh(page.reset);
    if (isJoining) await joinEdits(replica, page.records);
    if (page.records.length > 0) await replica.merge(page.records).then(onChange);
    await replica.saveProgress({ cursor: page.cursor, syncedAt: now });
    if (!page.more) break;
    page = await pullPage(send, page.cursor);
  }
  if (isJoining) {
    await replica.dateEdits(times);
    await replica.endJoining();
  }
  if ((await replica.dropUnconfirmed()) > 0) onChange();
  await replica.dropOldTombstones(now);
  return { cursor: page.cursor, syncedAt: now };
}

async function pushAll(
  replica: Replica,
  send: Send,
  { cursor, syncedAt }: Progress,
): Promise<void> {
  for (;;) {
    const records = await replica.nextToPush();
    if (records.length === 0) return;
    const data = { records: records.map(toSyncRecord), since: cursor };
    const reply = pushReplySchema.parse(await send({ method: 'POST', url: '/sync/push', data }));
    const refused = new Set(reply.refused.map(({ index }) => index));
    await replica.settle(
      records.filter((_, index) => !refused.has(index)),
      'synced',
    );
    await replica.settle(
      records.filter((_, index) => refused.has(index)),
      'refused',
    );
    cursor = reply.cursor;
    await replica.saveProgress({ cursor, syncedAt });
  }
}

/**
 * Pulls first, since the reply tells the time by which the device's edits are dated. `onChange`
 * is called whenever the device's records have changed.
 */
export async function exchangeRecords(
  replica: Replica,
  send: Send,
  onChange: () => void,
): Promise<void> {
  await pushAll(replica, send, await pullAll(replica, send, onChange));
}
