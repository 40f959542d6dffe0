import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import i18next from 'i18next';

import { startHttpServer } from '../lib/transfer/http-server';
import { handleUploads } from '../lib/transfer/uploads';
import { MESSAGES } from '../locales/messages';

export const CODE = '123456';

/** The phone's transfer server on Node's sockets, on loopback. It spools into `folder`. */
export async function startTransfer(folder: string, overrides = {}) {
  await i18next.init({ lng: 'zh', resources: { zh: { translation: MESSAGES.zh } } });
  mkdirSync(folder, { recursive: true });
  const received = [];
  const handler = handleUploads({
    code: CODE,
    createSpool() {
      const file = path.join(folder, randomUUID());
      return {
        write: (bytes) => appendFileSync(file, bytes),
        finish: () => ({ content: readFileSync(file) }),
        remove: () => rmSync(file),
      };
    },
    receive: async (file) => void received.push(file),
    onLocked: () => undefined,
    ...overrides,
  });
  return { received, ...(await startHttpServer(createServer, '127.0.0.1', handler)) };
}
