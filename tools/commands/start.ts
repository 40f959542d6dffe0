import { parseArgs } from 'node:util';

import { readSettings } from '@/server/settings';

import { ensurePacks } from '../packs/build-packs';
import { ensureWebApp, WEB_DIR } from '../web/export-web';
import { createBackend } from './backend';
import { serverPort } from './port';
import { runCommand } from './run-command';

const LOOPBACK = '127.0.0.1';

runCommand(async () => {
  const isTrial = parseArgs({ options: { trial: { type: 'boolean', default: false } } }).values
    .trial;
  const port = serverPort();
  const settings = readSettings(process.env);
  await ensureWebApp();
  const api = await createBackend({
    settings,
    packs: await ensurePacks(),
    webDir: WEB_DIR,
    isTrial,
  });
  const host = isTrial ? LOOPBACK : (process.env.HOST ?? LOOPBACK);
  console.log(`The dictionary is at ${await api.listen({ host, port })}`);
});
