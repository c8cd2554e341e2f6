import { defineConfig } from '@playwright/test';

import { findChromium } from './config/find-chromium';
import type { PreviewOptions } from './e2e/support/preview-test';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

const screenshotProjects = COLOR_SCHEMES.flatMap((colorScheme) =>
  PHONES.map(({ width, height, insets }) => ({
    name: `${colorScheme}-${width}`,
    testDir: 'e2e/screenshots',
    use: { colorScheme, insets, viewport: { width, height }, deviceScaleFactor: 2 },
  })),
);

/** The screenshot tours again, with an axe scan in place of each picture. */
const accessibilityProjects = COLOR_SCHEMES.map((colorScheme) => ({
  name: `accessibility-${colorScheme}`,
  testDir: 'e2e/screenshots',
  use: { colorScheme, captureMode: 'axe' as const },
}));

/** Set PREVIEW_URL to drive a running `npm run dev` instead of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig<PreviewOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...accessibilityProjects,
    ...screenshotProjects,
  ],
  webServer: previewUrl
    ? undefined
    : { command: `npm run preview:serve -- --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
