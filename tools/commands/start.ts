import { parseArgs } from 'node:util';

import { ensureWebApp } from '../web/export-web';
import { runCommand } from './run-command';
import { serve } from './serve';

runCommand(async () => {
  const { values } = parseArgs({ options: { trial: { type: 'boolean', default: false } } });
  await serve(values.trial, ensureWebApp);
});
