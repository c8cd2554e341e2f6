import type { Locator, Page } from '@playwright/test';

import type { Switches } from '../../dev/switches';

type Name = string | RegExp;
type TabName = 'Home' | 'Collection' | 'Materials' | 'Writing' | 'Projects';
type UploadFile = string | { name: string; mimeType: string; buffer: Buffer };

const LAUNCH_TIMEOUT_MS = 90_000;
const LONG_PRESS_DURATION_MS = 700;
const SETTLE_DURATION_MS = 300;

/** Drives the app as a user does. Role queries skip the screens that are out of focus. */
export class Preview {
  constructor(readonly page: Page) {}

  /** Loads the page with `switches`, without waiting for the notebook. */
  async load(switches: Partial<Switches> = {}) {
    const entries = Object.entries(switches).map(([name, value]) => [name, String(value)]);
    await this.page.goto(`/?${new URLSearchParams(entries).toString()}`);
  }

  async launch(switches: Partial<Switches> = {}) {
    await this.load(switches);
    await this.getTab('Home').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async restart() {
    await this.page.reload();
    await this.getTab('Home').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A chip, a segment or a picker row. */
  getChoice(name: Name): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getInput(name: Name): Locator {
    const options = { name, exact: true };
    return this.page.getByRole('textbox', options).or(this.page.getByRole('searchbox', options));
  }

  getText(text: Name): Locator {
    const focusedContent = this.page.locator('#root *:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(focusedContent);
  }

  async openTab(name: TabName) {
    await this.getTab(name).click();
  }

  async press(name: Name) {
    await this.getButton(name).first().click();
  }

  async longPress(name: Name) {
    await this.getButton(name).first().click({ delay: LONG_PRESS_DURATION_MS });
  }

  async choose(name: Name) {
    await this.getChoice(name).first().click();
  }

  async enterText(name: Name, text: string) {
    await this.getInput(name).fill(text);
  }

  async swipeLeft(target: Locator) {
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.move(x + width * 0.9, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.2, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  /** Taps the slider at `fraction` of its width. */
  async setSlider(name: Name, fraction: number) {
    const slider = this.page.getByRole('slider', { name });
    const width = (await slider.boundingBox())?.width ?? 0;
    await slider.click({ position: { x: Math.min(width * fraction, width - 1), y: 22 } });
  }

  /** Presses the button `name`, and answers the file chooser that it opens with `file`. */
  async pickFile(name: Name, file: UploadFile) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(name)]);
    await chooser.setFiles(file);
  }

  /** Scrolls the content under the middle of the screen by `distance` points. */
  async scrollBy(distance: number) {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height * 0.7);
    await this.page.mouse.wheel(0, distance);
  }

  async scrollTo(target: Locator) {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Waits for layout, transitions and images. */
  async waitUntilSettled() {
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
    await this.page.waitForFunction(() =>
      [...document.images].every(
        (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
      ),
    );
  }
}
