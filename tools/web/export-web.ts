import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BuiltPack } from '../packs/build-packs';
import { BUILD_DIR } from '../paths';
import { isFresh, stampOf } from '../stamp';
import { runExpo } from './expo';
import { prepareApp } from './prepare-app';

export const WEB_DIR = path.join(BUILD_DIR, 'web');

const APP_FILES = [
  ...['app', 'assets', 'core', 'lib', 'locales', 'public', 'tools/web', 'build/core.json'],
  ...['app.json', 'babel.config.js', 'metro.config.js', 'package-lock.json', 'tailwind.config.ts'],
];

/** Caches every file of the app but the core pack, which the app keeps as a database. */
async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: WEB_DIR,
    globPatterns: ['**/*.{html,js,css,json,wasm,ttf,png,ico}'],
    // Fonts are exported under node_modules, which is ignored by default.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    swDest: path.join(WEB_DIR, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/packs(?:\/|$)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
}

/** Builds the packs and exports the web app, where they are stale. */
export async function ensureWebApp(): Promise<BuiltPack[]> {
  const packs = await prepareApp();
  const stampFile = path.join(WEB_DIR, '.stamp');
  const stamp = stampOf(APP_FILES, process.env.EXPO_PUBLIC_API_URL);
  if (isFresh(stampFile, stamp)) return packs;
  console.error('Building the web app…');
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR], { EXPO_OFFLINE: '1' });
  await writeServiceWorker();
  writeFileSync(stampFile, stamp);
  return packs;
}
