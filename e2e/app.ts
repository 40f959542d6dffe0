import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { CORE_FILE, openFile } from '../testing/helpers';
import { startModel } from '../testing/loopback';
import { BUILD_DIR } from '../tools/paths';
import { startScratchBackend } from '../tools/trial/scratch-backend';
import type { ScratchBackend } from '../tools/trial/scratch-backend';

/** Each test has its own real server, whose catalogue starts empty, so that it can stop it. */
export const test = base.extend<{ env: object; backend: ScratchBackend & { packsDir: string } }>({
  env: [{}, { option: true }],
  backend: async ({ env }, provide, { outputDir }) => {
    const packsDir = path.join(outputDir, 'packs');
    mkdirSync(packsDir, { recursive: true });
    writeFileSync(path.join(packsDir, 'catalogue.json'), '[]');
    const core = await openFile(CORE_FILE);
    const webDir = path.join(BUILD_DIR, 'web');
    const backend = await startScratchBackend({ env, packsDir, webDir, packs: [core] });
    await provide({ ...backend, packsDir });
    await backend.stop();
    await core.db.close();
  },
  baseURL: ({ backend }, provide) => provide(backend.address),
});

/** The same, with the server connected to a language model on loopback. */
export const testWithModel = test.extend<{ model: Awaited<ReturnType<typeof startModel>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  model: async ({}, provide) => {
    const model = await startModel();
    await provide(model);
    model.stop();
  },
  env: ({ model }, provide) => provide(model.env),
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
