import { readSettings } from '@/server/settings';
import { scratchFolder } from '@/testing/helpers';

import { createBackend } from './backend';

const { folder } = scratchFolder();

test.each([
  ['a trial', true, {}, ['sandbox'], 403],
  ['a trial with both parts off', true, { SANDBOX_PURCHASES: 'off', AI_STAND_IN: 'off' }, [], 200],
  ['a public server', false, {}, [], 200],
  ['a public server with the sandbox named', false, { SANDBOX_PURCHASES: 'on' }, ['sandbox'], 200],
])('%s', async (_, isTrial, env, stores, proxiedStatus) => {
  jest.replaceProperty(process, 'env', { DATA_DIR: folder, ...env });
  jest.spyOn(console, 'error').mockImplementation();
  const api = await createBackend({ settings: readSettings({}), packs: [], isTrial });
  const url = `${await api.listen({ host: '127.0.0.1', port: 0 })}/membership/stores`;
  const direct = await (await fetch(url)).json();
  const { status } = await fetch(url, { headers: { 'x-forwarded-proto': 'https' } });
  await api.close();
  expect([direct, status]).toEqual([{ stores }, proxiedStatus]);
});
