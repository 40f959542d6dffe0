/** Runs an Expo command with the packs built, beside a backend that a phone on the network can reach. */
import { createServer } from '@/server/server';

import { packsDir } from '../paths';
import { runExpo } from '../web/expo';
import { prepareApp } from '../web/prepare-app';
import { serverPort } from './port';
import { runCommand } from './run-command';

runCommand(async () => {
  const port = serverPort();
  await prepareApp();
  const server = await createServer({ packsDir: packsDir() });
  await server.listen({ host: '0.0.0.0', port });
  console.log(`The backend is open to this network on port ${port}.`);
  try {
    await runExpo(process.argv.slice(2), { EXPO_PUBLIC_DEV_API_PORT: String(port) });
  } finally {
    await server.close();
  }
});
