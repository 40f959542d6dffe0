import { t } from 'i18next';

import { sessionSchema } from '@/core/protocol/accounts';
import type { Credentials } from '@/core/protocol/accounts';

import { api, openApi } from '../api/client';
import { showToast } from '../components/toast';
import { userFiles } from '../platform/files';
import { removeUnlistedFiles } from '../reader/documents';
import { forgetOwner } from '../storage/owner';
import { changeRecords, userDatabase } from '../storage/user-database';
import { removeUnusedAttachments } from '../sync/attachments';
import { prepareToJoin } from '../sync/joining';
import { syncBeforeLeaving } from '../sync/sync';
import { sessionKeeper } from './session';

export type Entrance = 'sign-in' | 'sign-up';

export async function enter(entrance: Entrance, credentials: Credentials): Promise<void> {
  const { data } = await openApi.post<unknown>(`/auth/${entrance}`, credentials);
  const session = sessionSchema.parse(data);
  await prepareToJoin(userDatabase(), session.account.id);
  await sessionKeeper.write(session);
}

/** The device keeps its data. Offline, the server's side of the session is left to lapse. */
export async function signOut(accountId: string): Promise<void> {
  if (!(await syncBeforeLeaving(accountId))) showToast(t('account.unsent'));
  const session = await sessionKeeper.read();
  await sessionKeeper.write(null);
  await Promise.allSettled([
    openApi.post('/auth/sign-out', { refreshToken: session?.refreshToken }),
  ]);
}

export async function deleteAccount(accountId: string, password: string): Promise<void> {
  await api.post('/auth/delete-account', { password }, { accountId });
  await sessionKeeper.write(null);
  await changeRecords((db) => forgetOwner(db, accountId));
  await removeUnusedAttachments(userDatabase(), userFiles);
  await changeRecords(removeUnlistedFiles);
}
