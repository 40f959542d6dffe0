// npm runs this when it packs the project or installs it from git, and also after a plain
// install in the checkout, which needs no build.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isCheckout = realpathSync(project) === realpathSync('.');

if (!isCheckout || command === 'pack') {
  // Standard output is left to npm, which prints the archive's name there.
  const { status } = spawnSync('node tools/install.mjs && tsx tools/commands/package.ts', {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  process.exit(status ?? 1);
}
