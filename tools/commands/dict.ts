import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { ANSWERS } from '../dict/answers';
import { describeError } from '../input-error';
import { openPacks } from '../packs/open-packs';
import { runCommand } from './run-command';

const USAGE = `Usage: npm run -s dict -- <${[...ANSWERS.keys()].join('|')}> [--core] [input]
With no input, it answers each line of standard input.`;

// A reader that stops early, such as head, is no error.
process.stdout.on('error', () => process.exit());

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { core: { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help === true) {
    console.log(USAGE);
    return;
  }
  const [command = '', ...input] = positionals;
  const answer = ANSWERS.get(command);
  if (answer === undefined) throw new Error(USAGE);
  const packs =
    command === 'pronounce' ? [] : await openPacks(values.core === true ? 'core' : 'all');
  const queries =
    input.length > 0
      ? [input.join(' ')]
      : createInterface({ input: process.stdin, crlfDelay: Infinity });
  let lineNumber = 0;
  for await (const query of queries) {
    lineNumber++;
    // A bad line still gets its line of output, so that answers stay in step with inputs.
    const fields = await answer(packs, query).catch((failure: unknown) => {
      const error = describeError(failure).replace(/\s+/g, ' ');
      console.error(`Line ${lineNumber}: ${error}`);
      process.exitCode = 1;
      return { error };
    });
    const line = JSON.stringify({ query, ...fields });
    if (!process.stdout.write(`${line}\n`)) await once(process.stdout, 'drain');
  }
});
