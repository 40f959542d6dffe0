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
  const url = '/membership/stores';
  expect((await api.inject(url)).json()).toEqual({ stores });
  expect((await api.inject({ url, headers: { 'x-forwarded-proto': 'https' } })).statusCode).toBe(
    proxiedStatus,
  );
  await api.close();
});
