import { defineConfig } from '@playwright/test';

import { findChromium } from './tools/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/build-app.ts',
  timeout: 180_000,
  // Each test starts by installing the core pack, which is slow on a busy machine.
  expect: { timeout: 60_000 },
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 60_000,
    locale: 'zh-CN',
    viewport: { width: 360, height: 740 },
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
});
