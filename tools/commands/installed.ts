/** The `spanish-dictionary` command. Its package holds the built app, and it writes only to DATA_DIR. */
import { parseArgs } from 'node:util';

import coreListing from '@/build/core.json';
import { packListingSchema } from '@/core/protocol/packs';

import { ensurePacks } from '../packs/build-packs';
import { BUILD_DIR } from '../paths';
import { runCommand } from './run-command';
import { serve } from './serve';

const USAGE = `Usage: spanish-dictionary [--trial]   Serve the app, the backend and the packs on PORT
       spanish-dictionary sources     Download the sources of the extended packs
       spanish-dictionary feedback    Print users' feedback
--trial adds sandbox purchases and sample AI replies, for this computer only.`;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { trial: { type: 'boolean', default: false }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  const command = positionals.join(' ');
  const core = { file: `${BUILD_DIR}/core.sqlite`, listing: packListingSchema.parse(coreListing) };
  if (values.help) console.log(USAGE);
  else if (command === '') await serve(values.trial, () => ensurePacks(core));
  else if (command === 'sources') await import('./sources');
  else if (command === 'feedback') await import('./feedback');
  else throw new Error(USAGE);
});
