/** When the app syncs, and for whom. */
import { AppState } from 'react-native';

import { useSession } from '../account/session';
import { api } from '../api/client';
import { onReconnect } from '../api/connection';
import { failureOf } from '../api/failure';
import { logError } from '../diagnostics/error-log';
import { exclusively } from '../platform/exclusively';
import { userFiles } from '../platform/files';
import { switchOwner } from '../storage/owner';
import { onEdit, refreshRecords, reportFailedSave, userDatabase } from '../storage/user-database';
import { removeUnusedAttachments, uploadAttachments } from './attachments';
import { exchangeRecords } from './exchange';
import type { Send } from './exchange';
import { Replica } from './replica';
import { useSyncStatus } from './status';
import type { SyncStatus } from './status';

const AFTER_EDIT_MS = 10_000;
const POLL_MS = 15_000;
const LEAVING_MS = 8000;

const signedInId = (): string | undefined => useSession.getState().account?.id;
const replicaOf = (accountId: string): Replica => new Replica(userDatabase(), accountId);

/** With an id, a request fails rather than go out as another account. */
export function senderFor(accountId?: string): Send {
  return async (request) => (await api.request<unknown>({ ...request, accountId })).data;
}

async function showStatus(accountId: string, news?: Partial<SyncStatus>): Promise<void> {
  const replica = replicaOf(accountId);
  const [{ syncedAt }, backlog] = await Promise.all([replica.progress(), replica.backlog()]);
  if (accountId === signedInId()) useSyncStatus.setState({ ...backlog, syncedAt, ...news });
}

/** A job for the signed-in account. Asked for while it runs, it runs once more afterwards. */
function job(name: string, work: (accountId: string) => Promise<void>): () => Promise<void> {
  let running = Promise.resolve();
  let isWaiting = false;
  const run = async (): Promise<void> => {
    isWaiting = false;
    const accountId = signedInId();
    if (accountId !== undefined) await work(accountId);
  };
  return () => {
    if (isWaiting) return running;
    isWaiting = true;
    running = running
      .then(() => exclusively(name, run))
      .catch((error: unknown) => {
        if (failureOf(error) === 'internal') logError(error);
        if (signedInId() !== undefined) useSyncStatus.setState({ connection: 'failed' });
      });
    return running;
  };
}

// Apart from the records, so that a slow upload delays no edit.
const syncFiles = job('sync-files', async (accountId) => {
  await uploadAttachments(replicaOf(accountId), userFiles, senderFor(accountId));
  await showStatus(accountId);
});

const syncRecords = job('sync-records', async (accountId) => {
  await showStatus(accountId);
  await exchangeRecords(replicaOf(accountId), senderFor(accountId), refreshRecords);
  await showStatus(accountId, { connection: 'synced' });
  void syncFiles();
});

const sync = (): void => void syncRecords();

/** The last chance to send what is queued. Answers whether all of it went in time. */
export async function syncBeforeLeaving(accountId: string): Promise<boolean> {
  await Promise.race([
    syncRecords().then(syncFiles),
    new Promise((resolve) => setTimeout(resolve, LEAVING_MS)),
  ]);
  const { pending, refused } = await replicaOf(accountId).backlog();
  return pending + refused === 0;
}

/** Unlike the syncs that run by themselves, this one shows, and retries what the server refused. */
export function syncNow(): void {
  const accountId = signedInId();
  if (accountId === undefined) return;
  useSyncStatus.setState({ connection: 'syncing' });
  reportFailedSave(replicaOf(accountId).requeueRefused().finally(sync));
}

async function followSession(): Promise<void> {
  useSyncStatus.setState(useSyncStatus.getInitialState());
  const accountId = signedInId();
  if (accountId === undefined) return;
  await switchOwner(userDatabase(), accountId);
  refreshRecords();
  syncNow();
}

function watchForChanges(): void {
  useSession.subscribe(() => reportFailedSave(followSession()));
  let debounce: ReturnType<typeof setTimeout> | undefined;
  onEdit(() => {
    const accountId = signedInId();
    if (accountId === undefined) return;
    reportFailedSave(showStatus(accountId));
    clearTimeout(debounce);
    debounce = setTimeout(sync, AFTER_EDIT_MS);
  });
  onReconnect(sync);
  // On leaving too, since the user may be about to pick up another device.
  AppState.addEventListener('change', (status) => {
    if (status !== 'active') sync();
  });
  setInterval(() => {
    if (AppState.currentState === 'active') sync();
  }, POLL_MS);
}

let hasStarted = false;

/** Called when the database is open and the session read, and again if start-up is retried. */
export async function startSync(): Promise<void> {
  if (hasStarted) return;
  await followSession();
  hasStarted = true;
  watchForChanges();
  removeUnusedAttachments(userDatabase(), userFiles).catch(logError);
}
