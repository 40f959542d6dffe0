/** Builds what an installed copy runs: the web app, the core pack and the command. */
import path from 'node:path';

import { buildSync } from 'esbuild';

import { BUILD_DIR, ROOT } from '../paths';
import { ensureWebApp } from '../web/export-web';
import { runCommand } from './run-command';

runCommand(async () => {
  // The package is the same wherever it is made, and making it leaves the user's data alone.
  process.env.DATA_DIR = path.join(BUILD_DIR, 'package-data');
  process.env.SOURCES_DIR = path.join(BUILD_DIR, 'package-data/sources');
  await ensureWebApp();
  buildSync({
    entryPoints: [path.join(ROOT, 'tools/commands/installed.ts')],
    outfile: path.join(BUILD_DIR, 'spanish-dictionary.js'),
    banner: { js: '#!/usr/bin/env node' },
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
});
