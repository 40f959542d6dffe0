import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { openDatabase } from '@/server/database/database';
import { startScratchBackend } from '@/tools/trial/scratch-backend';
import type { ScratchOptions } from '@/tools/trial/scratch-backend';

import { scratchFolder } from './helpers';

const { TEST_DATABASE_URL } = process.env;

async function administer(statement: string) {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * A fresh database for the enclosing tests. `start` runs a real server on it, as often as wanted,
 * and `connect` opens it directly. All are closed after the tests.
 */
export function testDatabase(engine: 'SQLite' | 'PostgreSQL' = 'SQLite') {
  const closers = [];
  afterAll(() => Promise.all(closers.map((close) => close())));
  const dataDir = scratchFolder().folder;
  let url;
  if (engine === 'PostgreSQL') {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    beforeAll(async () => {
      await administer(`CREATE DATABASE ${name}`);
      url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
    });
    afterAll(() => administer(`DROP DATABASE ${name} WITH (FORCE)`));
  }
  return {
    engine,
    async start({ env, ...options }: ScratchOptions = {}) {
      const backend = await startScratchBackend({
        dataDir,
        env: { DATABASE_URL: url, ...env },
        ...options,
      });
      closers.push(backend.stop);
      return backend;
    },
    async connect() {
      const db = await openDatabase(url, dataDir);
      closers.push(() => db.destroy());
      return db;
    },
  };
}

/** Runs the same tests on SQLite, and on PostgreSQL when TEST_DATABASE_URL names a server. */
export function onEachDatabase(define: (database: ReturnType<typeof testDatabase>) => void) {
  describe('SQLite', () => define(testDatabase()));
  (TEST_DATABASE_URL ? describe : describe.skip)('PostgreSQL', () =>
    define(testDatabase('PostgreSQL')),
  );
}

/** Sets the time that servers in this process see, until `jest.restoreAllMocks`. */
export function setClock(time: string | number) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
}
