/** Bundles pdf.js as one plain script, which the Reader loads only for a PDF. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import type { BuildOptions } from 'esbuild';

import { packageFile, ROOT } from '../paths';

/** Chinese PDFs often leave their fonts' character maps to the viewer. */
const CHINESE_MAPS = /^(?:GB|B5|ETen|Adobe-(?:GB1|CNS1)-UCS2|Uni(?:GB|CNS)-(?:UCS2|UTF16))/;

const SCRIPT = {
  bundle: true,
  minify: true,
  format: 'iife',
  // pdf.js reads `import.meta` only under Node.
  logOverride: { 'empty-import-meta': 'silent' },
} satisfies BuildOptions;

export function bundlePdfReader(): void {
  const { outputFiles } = buildSync({
    ...SCRIPT,
    entryPoints: [packageFile('pdfjs-dist', 'legacy/build/pdf.worker.mjs')],
    write: false,
  });
  const folder = packageFile('pdfjs-dist', 'cmaps');
  const maps = readdirSync(folder)
    .filter((file) => CHINESE_MAPS.test(file))
    .map((file) => [path.parse(file).name, readFileSync(path.join(folder, file), 'base64')]);
  buildSync({
    ...SCRIPT,
    entryPoints: [path.join(ROOT, 'lib/reader/pdf/pdf-book.ts')],
    outdir: path.join(ROOT, 'public/pdf'),
    globalName: 'pdfReader',
    define: {
      WORKER_SOURCE: JSON.stringify(outputFiles[0]?.text),
      CHARACTER_MAPS: JSON.stringify(Object.fromEntries(maps)),
    },
  });
}
