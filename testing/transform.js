const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      loader: 'ts',
      format: 'cjs',
      sourcefile,
      sourcemap: 'inline',
      supported: { 'dynamic-import': false },
    }),
};
