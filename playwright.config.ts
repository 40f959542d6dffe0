import { defineConfig } from '@playwright/test';

import { findChromium } from './tools/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/build-app.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'zh-CN',
    viewport: { width: 360, height: 740 },
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
});
