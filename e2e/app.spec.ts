import { expect, test } from '@playwright/test';

import { CLEAN_URL, DIRTY_URL, SHORT_URL } from '../dev/sampleUrls';
import { createDrafts, createRuleFile } from '../test/ruleFactories';
import { AppDriver } from './appDriver';

let app: AppDriver;

test.beforeEach(({ page }) => {
  app = new AppDriver(page);
});

async function openMyRules(ruleCount: number) {
  await app.launch();
  await app.importFile(createRuleFile(createDrafts(ruleCount)));
  await app.press('OK');
  await app.openScreen('My Rules');
}

function getRuleRows() {
  return app.page.getByTestId('custom-rule-row');
}

test('acceptance check 1: a copied link is cleaned and a banner appears', async () => {
  await app.launch();
  await app.copyInOtherApp(DIRTY_URL);
  await expect(app.getText('Link cleaned by 2 rules')).toBeVisible();
  expect(await app.getClipboard()).toBe(CLEAN_URL);
});

test('a created rule rewrites the next copied link', async () => {
  await app.launch();
  await app.openScreen('My Rules');
  await app.press('Add rule');
  await app.fill('Name', 'Move');
  await app.fill('Pattern', String.raw`old\.example/(\w+)`);
  await app.fill('Replacement', 'new.example/p/$1');
  await app.press('Save');
  await expect(getRuleRows()).toHaveCount(1);
  await app.copyInOtherApp('https://old.example/tea');
  await expect.poll(() => app.getClipboard()).toBe('https://new.example/p/tea');
});

test('a dragged rule keeps its new position after a relaunch', async ({ page }) => {
  await openMyRules(3);
  await app.startDrag(0, 170);
  await page.mouse.up();
  await expect
    .poll(() => page.evaluate(() => simulator.phone.storage.items.get('linkhusk/v1/rules')))
    .toMatch(/Rule 1.*Rule 2.*Rule 0/);
  await page.evaluate(() => simulator.relaunchApp());
  await app.openScreen('My Rules');
  await expect(getRuleRows()).toContainText(['Rule 1', 'Rule 2', 'Rule 0']);
});

test('a deleted rule returns to its position after Undo', async () => {
  await openMyRules(3);
  await app.longPress(app.getButton('Rule 1'));
  await app.press('Delete');
  await expect(getRuleRows()).toContainText(['Rule 0', 'Rule 2']);
  await app.press('Undo');
  await expect(getRuleRows()).toContainText(['Rule 0', 'Rule 1', 'Rule 2']);
});

test('scrolling reaches the last of many rules', async ({ page }) => {
  await openMyRules(70);
  await getRuleRows().first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getText('Rule 69')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});

test('the Library stays virtualized while other screens cover it', async ({ page }) => {
  const rows = page.getByTestId('library-row');
  await app.launch();
  await app.openScreen('Library');
  await rows.first().click();
  await app.press('Back');
  await app.openScreen('Home');
  await app.openScreen('Library');
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
});

test('visiting every screen sends no outbound request', async ({ page, baseURL }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.launch();
  await app.loadSampleData();
  await app.copyInOtherApp(SHORT_URL);
  await app.openScreen('Library');
  await app.fill('Search rules', 'Strip UTM');
  await app.press(/^Strip UTM/, 'Back');
  await app.openScreen('My Rules');
  await app.press('Add rule', 'Cancel');
  await app.openScreen('Activity');
  await app.openScreen('Settings');
  await app.press('Sites to leave alone', 'Back', 'About Linkhusk', 'Back');
  await app.share(DIRTY_URL);
  await app.press('Close');

  const networkUrls = requestUrls.filter((url) => url.startsWith('http'));
  expect([...new Set(networkUrls.map((url) => new URL(url).origin))]).toEqual([baseURL]);
  expect(await page.evaluate(() => simulator.phone.redirectResolver.callCount)).toBe(0);
});

test('the simulator panel copies a link and shows its clean form', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  await expect(page.frameLocator('iframe').getByText('Monitoring is on')).toBeVisible({
    timeout: 100_000,
  });
  await app.press('Leave the app', 'Copy it', 'Return to the app');
  await expect(page.getByLabel('Clipboard content')).toHaveText(CLEAN_URL);
});
