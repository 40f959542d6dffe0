const { execFileSync } = require('node:child_process');

// The tests read the real credits and the real core pack, which is built first if it is stale.
module.exports = () => {
  const script = `require('./tools/web/prepare-app.ts').writeLibraryCredits();
    require('./tools/packs/build-packs.ts').ensureCorePack()`;
  execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], { stdio: 'inherit' });
};
