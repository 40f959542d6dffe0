import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { createServer } from '../server/server';
import { BUILD_DIR } from '../tools/paths';

/** Each test has its own real server, whose catalogue starts empty, so that it can stop it. */
export const test = base.extend<{
  backend: { address: string; packsDir: string; stop: () => Promise<void> };
}>({
  backend: async ({ browserName }, provide, { outputDir }) => {
    const packsDir = path.join(outputDir, `packs-${browserName}`);
    mkdirSync(packsDir, { recursive: true });
    writeFileSync(path.join(packsDir, 'catalogue.json'), '[]');
    const server = await createServer({ packsDir, webDir: path.join(BUILD_DIR, 'web') });
    const address = await server.listen({ host: '127.0.0.1', port: 0 });
    await provide({ address, packsDir, stop: () => server.close() });
    await server.close();
  },
  baseURL: ({ backend }, provide) => provide(backend.address),
});

export { expect };

/** Screens that were left stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function searchFor(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

/** Visits once, then takes the server and the network away and reloads. */
export async function goOffline(page: Page, backend: { stop: () => Promise<void> }) {
  await page.goto('/');
  await page.getByRole('searchbox').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await backend.stop();
  await page.context().setOffline(true);
  await page.reload();
}

/** Headless Chromium has no voices. This gives it some, and lists what they are asked to say. */
export async function installVoices(page: Page, languages: string[]) {
  await page.addInitScript((tags) => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = class extends EventTarget {};
    speechSynthesis.getVoices = () => tags.map((lang) => ({ lang, voiceURI: lang, name: lang }));
    speechSynthesis.speak = ({ text, lang, rate }) => window.spoken.push({ text, lang, rate });
  }, languages);
  return () => page.evaluate(() => window.spoken);
}
