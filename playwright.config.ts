import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/lib/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const BASE_URL = `http://127.0.0.1:${PORT}`;
const MODE_OPTION = process.env.PREVIEW_MODE === 'development' ? '' : '--production';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${PORT}`,
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'takeScreenshots.ts'},
  ],
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'dot',
  use: {
    baseURL: BASE_URL,
    viewport: {width: 1000, height: 900},
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: `npm run dev -- ${MODE_OPTION} --host 127.0.0.1 --port ${PORT}`,
    url: BASE_URL,
    timeout: 180_000,
  },
});
