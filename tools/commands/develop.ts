/** Runs an Expo command with the packs built, beside a backend that a phone on the network can reach. */
import { readSettings } from '@/server/settings';

import { runExpo } from '../web/expo';
import { prepareApp } from '../web/prepare-app';
import { createBackend } from './backend';
import { serverPort } from './port';
import { runCommand } from './run-command';

runCommand(async () => {
  const port = serverPort();
  // In development the web app comes from the bundler's port.
  const settings = readSettings({ APP_ORIGINS: 'http://localhost:8081', ...process.env });
  const server = await createBackend({ settings, packs: await prepareApp(), isTrial: true });
  await server.listen({ host: '0.0.0.0', port });
  console.log(`The backend is open to this network on port ${port}.`);
  try {
    await runExpo(process.argv.slice(2), { EXPO_PUBLIC_DEV_API_PORT: String(port) });
  } finally {
    await server.close();
  }
});
