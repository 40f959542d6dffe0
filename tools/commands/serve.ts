import { readSettings } from '@/server/settings';

import type { BuiltPack } from '../packs/build-packs';
import { WEB_DIR } from '../web/export-web';
import { createBackend } from './backend';
import { serverPort } from './port';

const LOOPBACK = '127.0.0.1';

/** Serves the app, the backend and the packs. Settings are checked before anything is built. */
export async function serve(isTrial: boolean, build: () => Promise<BuiltPack[]>): Promise<void> {
  const port = serverPort();
  const settings = readSettings(process.env);
  const api = await createBackend({ settings, packs: await build(), webDir: WEB_DIR, isTrial });
  const { HOST = '' } = process.env;
  const host = isTrial || HOST === '' ? LOOPBACK : HOST;
  console.log(`The dictionary is at ${await api.listen({ host, port })}`);
}
