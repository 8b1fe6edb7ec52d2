import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, type Project } from '@playwright/test';

const PORT = process.env.E2E_PORT ?? '8765';
const PREVIEW_DIRECTORY = path.join(__dirname, 'dist');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const BASE_URL = `http://127.0.0.1:${PORT}`;
export const COMPANY_KEY = 'tarish_dc_end_to_end_tests';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

function defineScreenshots(
  locale: string,
  colorScheme: 'light' | 'dark',
  grep?: RegExp,
  viewport = PHONE_VIEWPORT,
): Project {
  return {
    name: `screenshots-${locale}-${colorScheme}-${viewport.width}`,
    testDir: 'screenshots',
    grep,
    use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'benchmark', testDir: 'benchmarks', workers: 1, timeout: 600_000 },
    defineScreenshots('en', 'light'),
    defineScreenshots('en', 'dark'),
    defineScreenshots('ar', 'light'),
    defineScreenshots('ar', 'dark'),
    defineScreenshots('en', 'light', /@main/, SMALL_PHONE_VIEWPORT),
    defineScreenshots('ar', 'dark', /@main/, SMALL_PHONE_VIEWPORT),
  ],
  webServer: {
    command: `.venv/bin/python -m dev --scratch --port ${PORT} --company-key ${COMPANY_KEY} --preview-directory "${PREVIEW_DIRECTORY}"`,
    cwd: '../backend',
    url: `${BASE_URL}/health`,
    timeout: 180_000,
    // On SIGINT the server drops its scratch database.
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
