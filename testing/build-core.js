const { execFileSync } = require('node:child_process');

// The tests read the real core pack, so it is built first if it is stale.
module.exports = () => {
  const script = "require('./tools/packs/build-packs.ts').ensureCorePack()";
  execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], { stdio: 'inherit' });
};
