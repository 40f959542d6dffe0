import { setImmediate } from 'node:timers/promises';

import { takingTurns } from './taking-turns';

test('queries overlap each other, but no transaction, even a failed one, nor the closing', async () => {
  const log = [];
  const call = async (name) => {
    log.push(`<${name}`);
    await setImmediate();
    log.push(`${name}>`);
    if (name === 'bad') throw new Error(name);
    return name;
  };
  const db = takingTurns({ all: call, transact: call, close: () => call('close') });

  const outcomes = await Promise.allSettled([
    db.all('a'),
    db.all('b'),
    db.transact('bad'),
    db.transact('good'),
    db.all('c'),
    db.close(),
  ]);

  expect(log.join(' ')).toBe('<a <b a> b> <bad bad> <good good> <c c> <close close>');
  expect(outcomes.map(({ status, value = status }) => value).join(' ')).toBe(
    'a b rejected good c close',
  );
});
