import Bugsnag from '@bugsnag/expo';

import { logError, useErrorLog } from './error-log';
import { PRIVATE_REPORTS } from './private-reports';

test('a crash report leaves with its stack, and none of what the user wrote', async () => {
  // Nothing goes to a socket: the library's own delivery hands its request to this.
  const sent = new Promise((resolve) => {
    global.fetch = async (_, { body }) => (resolve(body), { ok: true, text: () => '' });
  });
  const nowhere = 'http://report.invalid';
  const client = Bugsnag.createClient({
    ...PRIVATE_REPORTS,
    apiKey: 'a'.repeat(32),
    autoDetectErrors: false,
    endpoints: { notify: nowhere, sessions: nowhere },
  });
  await new Promise((resolve) => setTimeout(resolve));

  client.setContext('/entry/secreto');
  client.leaveBreadcrumb('opened secreto', { route: '/?q=secreto' });
  client.addMetadata('note', { text: 'mi secreto' });
  client.notify(
    new RangeError('no secreto\n    at secreto (secreto.txt:1:2)\notro secreto', {
      cause: new Error('secreto'),
    }),
  );

  const body = await sent;
  expect(body).not.toContain('secreto');
  expect(JSON.parse(body).events[0].exceptions[0]).toMatchObject({
    errorClass: 'RangeError',
    stacktrace: expect.arrayContaining([
      expect.objectContaining({ file: expect.stringContaining('private-reports.test') }),
    ]),
  });
});

test('the log keeps only its latest lines', () => {
  for (let i = 1; i <= 250; i++) logError(new Error(`failure ${i}`));
  const { lines } = useErrorLog.getState();
  expect(lines).toHaveLength(200);
  expect(lines.at(-1)).toContain('failure 250');
});
