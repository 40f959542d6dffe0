import { existsSync } from 'node:fs';

import { checkContent } from '../content/check-content';
import { runCommand } from './run-command';

runCommand(async () => {
  const files = process.argv.slice(2);
  const missing = files.find((file) => !existsSync(file));
  if (missing !== undefined) throw new Error(`${missing}: no such file`);
  const problems = await checkContent(files);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('No problems found.');
});
