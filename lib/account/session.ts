import { create } from 'zustand';

import { sessionSchema } from '@/core/protocol/accounts';
import type { Account, Session } from '@/core/protocol/accounts';

import type { SessionKeeper } from '../api/authorize';
import { deleteSecret, readSecret, writeSecret } from '../platform/secrets';

const KEY = 'session';

export const useSession = create<{ account: Account | null }>(() => ({ account: null }));

function show(session: Session | null): void {
  const account = session?.account ?? null;
  if (account?.id !== useSession.getState().account?.id) useSession.setState({ account });
}

/** Each request reads the stored session afresh, since another tab may have changed it. */
export const sessionKeeper: SessionKeeper = {
  async read() {
    const session = sessionSchema.nullable().parse(JSON.parse((await readSecret(KEY)) ?? 'null'));
    show(session);
    return session;
  },
  async write(session) {
    await (session === null ? deleteSecret(KEY) : writeSecret(KEY, JSON.stringify(session)));
    show(session);
  },
};
