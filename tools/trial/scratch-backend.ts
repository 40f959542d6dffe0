/** The real server on a free loopback port with a database of its own, for tests and benchmarks. */
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import axios from 'axios';
import type { AxiosInstance } from 'axios';
import { millisecondsInWeek } from 'date-fns/constants';

import type { Credentials, Session } from '@/core/protocol/accounts';
import type { Entitlement } from '@/core/protocol/membership';
import type { Api } from '@/server/api';
import { createServer } from '@/server/server';
import type { ServerOptions } from '@/server/server';
import { readSettings } from '@/server/settings';
import type { Environment } from '@/server/settings';

import { packsDir } from '../paths';
import { sandboxStore } from './sandbox-store';
import { standIn } from './stand-in';

export interface ScratchUser extends Session, Credentials {
  /** Sends this user's token. */
  http: AxiosInstance;
  setMembership(state: Entitlement['state']): Promise<unknown>;
}

export interface ScratchBackend {
  api: Api;
  address: string;
  dataDir: string;
  /** Resolves whatever the status. */
  http: AxiosInstance;
  /** What the server has logged. */
  log: string[];
  signUp(): Promise<ScratchUser>;
  stop(): Promise<void>;
}

export type ScratchOptions = Partial<ServerOptions> & { env?: Environment };

async function signUp(anonymous: AxiosInstance): Promise<ScratchUser> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const { data: session } = await anonymous.post<Session>('/auth/sign-up', credentials);
  const http = anonymous.create({ headers: { authorization: `Bearer ${session.accessToken}` } });
  const setMembership: ScratchUser['setMembership'] = (state) => {
    const receipt = JSON.stringify({ state, expiresAt: new Date(Date.now() + millisecondsInWeek) });
    return http.post('/membership/purchases', { store: 'sandbox', receipt });
  };
  return { ...credentials, ...session, http, setMembership };
}

export async function startScratchBackend({
  env = {},
  ...options
}: ScratchOptions = {}): Promise<ScratchBackend> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'spanish-dictionary-'));
  const log: string[] = [];
  const api = await createServer({
    settings: readSettings(env),
    dataDir,
    packsDir: packsDir(),
    packs: [],
    stores: { sandbox: sandboxStore },
    standIn,
    log: { write: (line: string) => log.push(line) > 0 },
    ...options,
  });
  const address = await api.listen({ host: '127.0.0.1', port: 0 });
  const http = axios.create({ baseURL: address, validateStatus: null, proxy: false });
  const stop = async (): Promise<void> => {
    await api.close();
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { api, address, dataDir, http, log, signUp: () => signUp(http), stop };
}
