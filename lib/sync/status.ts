import { create } from 'zustand';

import { useConnection } from '../api/connection';
import type { Backlog } from './replica';

export interface SyncStatus extends Backlog {
  connection: 'signedOut' | 'syncing' | 'failed' | 'synced';
  /** By the server's clock. 0 before the first sync. */
  syncedAt: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  connection: 'signedOut',
  pending: 0,
  refused: 0,
  syncedAt: 0,
}));

/** What most needs saying. */
export function syncState(status: SyncStatus): SyncStatus['connection'] | keyof Backlog {
  if (status.connection === 'syncing') return 'syncing';
  if (status.refused > 0) return 'refused';
  return status.pending > 0 ? 'pending' : status.connection;
}

/** Whether to badge the tab. Each lookup is an edit, so one that only awaits its turn does not count. */
export function useIsSyncPending(): boolean {
  const { isOnline } = useConnection();
  return useSyncStatus(
    ({ pending, refused, connection }) =>
      refused > 0 || (pending > 0 && (!isOnline || connection === 'failed')),
  );
}
