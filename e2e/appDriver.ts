import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { Simulator } from '../dev/simulator';

/** Drives the dev entry as a user would, and its simulated phone as other apps would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launch() {
    await this.page.goto('/');
    await expect(this.getButton('Open menu')).toBeVisible({ timeout: 100_000 });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click();
  }

  async toggle(name: string) {
    await this.page.getByRole('switch', { name, exact: true }).last().click();
  }

  async fill(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }

  async openScreen(name: string) {
    await this.press('Open menu', name);
    await expect(this.getText('Monitoring on')).not.toBeInViewport();
  }

  async longPress(locator: Locator) {
    await locator.click({ delay: 800 });
  }

  /** Leaves the pointer down, `offsetY` below the drag handle of the row at `index`. */
  async startDrag(index: number, offsetY: number) {
    const handle = this.page.getByTestId('drag-handle').nth(index);
    await handle.hover();
    const box = await handle.boundingBox();
    if (!box) throw new Error(`Drag handle ${index} is not visible`);
    await this.page.mouse.down();
    await this.page.waitForTimeout(400);
    const y = box.y + box.height / 2 + offsetY;
    await this.page.mouse.move(box.x + box.width / 2, y, { steps: 20 });
    await this.page.waitForTimeout(400);
  }

  async loadSampleData() {
    await this.page.evaluate(() => simulator.loadSampleData());
    await expect(this.getText('Last cleaned')).toBeVisible();
  }

  async importFile(content: string) {
    await this.page.evaluate((text) => simulator.phone.files.content.setState(text, true), content);
    await this.openScreen('Settings');
    await this.press('Import rules');
  }

  copyInOtherApp(text: string) {
    return this.page.evaluate((value) => simulator.phone.copyInOtherApp(value), text);
  }

  share(text: string) {
    return this.page.evaluate(
      (value) => simulator.phone.openWithIntent({ type: 'share', text: value }),
      text,
    );
  }

  setNetwork(mode: Parameters<Simulator['setNetwork']>[0]) {
    return this.page.evaluate((value) => simulator.setNetwork(value), mode);
  }

  getClipboard() {
    return this.page.evaluate(() => simulator.phone.clipboard.text);
  }
}
