import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './scripts/support/chromium';
import {PHONE} from './scripts/support/clerk';

const PORT = Number(process.env.E2E_PORT ?? 4317);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: `npm run -s build && vite preview --config web/vite.config.mts --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 180_000,
  },
});
