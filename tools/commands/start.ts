import { createServer } from '@/server/server';

import { packsDir } from '../paths';
import { ensureWebApp, WEB_DIR } from '../web/export-web';
import { serverPort } from './port';
import { runCommand } from './run-command';

runCommand(async () => {
  const port = serverPort();
  await ensureWebApp();
  const server = await createServer({ packsDir: packsDir(), webDir: WEB_DIR });
  console.log(`The dictionary is at ${await server.listen({ host: '127.0.0.1', port })}`);
});
