import {defineConfig} from '@playwright/test';
import {execSync} from 'node:child_process';

const previewPort = Number(process.env.E2E_PORT ?? 5273);
const env = {
  PREVIEW_PORT: String(previewPort),
  API_PORT: String(previewPort + 1),
  DATABASE_NAME: `goodstead_e2e_${previewPort}`,
};
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium-headless-shell || command -v chromium || true')
    .toString()
    .trim();

export default defineConfig({
  testDir: 'e2e',
  metadata: {databaseName: env.DATABASE_NAME},
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    channel: executablePath ? undefined : 'chrome',
    launchOptions: {
      executablePath: executablePath || undefined,
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  webServer: [
    {
      command:
        'npm run --silent predev -- --reset && exec npx concurrently --kill-others npm:dev:api npm:dev:worker',
      port: previewPort + 1,
      env,
      timeout: 180_000,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
    },
    {
      command:
        'npx vite build --logLevel error && exec npx vite preview --port $PREVIEW_PORT',
      port: previewPort,
      env,
      timeout: 180_000,
    },
  ],
});
