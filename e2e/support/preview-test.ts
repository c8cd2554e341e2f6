import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { Preview } from './preview';

export interface PreviewOptions {
  insets: { top: number; bottom: number };
  captureMode: 'screenshot' | 'axe';
}

interface PreviewFixtures {
  preview: Preview;
  /** Records the current screen under `name`: as a picture, or as an accessibility scan. */
  capture: (name: string) => Promise<void>;
}

async function expectNoSeriousViolations(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).include('#root').analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  insets: [{ top: 47, bottom: 34 }, { option: true }],
  captureMode: ['screenshot', { option: true }],

  /** Fails the test on an uncaught error, or on any request that leaves the preview's origin. */
  preview: async ({ page, context, baseURL, insets }, provide) => {
    const faults: string[] = [];
    const isExternal = (url: URL) => url.origin !== baseURL && url.protocol !== 'data:';
    await context.route(isExternal, (route) => route.abort());
    context.on('request', (request) => {
      if (isExternal(new URL(request.url()))) faults.push(`External request: ${request.url()}`);
    });
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.message}`));
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(new Preview(page));

    expect(faults).toEqual([]);
  },

  capture: async ({ page, preview, captureMode }, provide, { project }) => {
    await provide(async (name) => {
      await preview.waitUntilSettled();
      if (captureMode === 'axe') await expectNoSeriousViolations(page, name);
      else await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});

export { expect };
