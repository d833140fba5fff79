import { CLEAN_URL, DIRTY_URL, SHORT_URL } from '../../dev/sampleUrls';
import { createDraft, createRuleFile, SLOW_PATTERN, SLOW_URL } from '../../test/ruleFactories';
import type { AppDriver } from '../appDriver';

/** Saves a screenshot, after scrolling to `anchorText` if it is given. */
export type Capture = (name: string, anchorText?: string | RegExp) => Promise<void>;

const WRAPPED_URL =
  'https://www.google.com/url?q=https://news.example/story/42?utm_medium%3Demail&sa=D';
const LONGEST_URL =
  `https://long.example/a?${Array.from({ length: 15 }, (_, index) => `utm_${index}=x`).join('&')}&data=`.padEnd(
    8192,
    'Zq9',
  );
const LONGEST_NAME = 'Remove every campaign label from the weekly gardening digest';

function wrapUrl(depth: number): string {
  return depth === 0
    ? CLEAN_URL
    : `https://www.google.com/url?q=${encodeURIComponent(wrapUrl(depth - 1))}`;
}

async function cleanManually(app: AppDriver, text: string) {
  await app.fill('Link to clean', text);
  await app.press('Clean');
}

/** Each scene starts from a fresh install. */
export const SCENES: Record<string, (app: AppDriver, capture: Capture) => Promise<void>> = {
  async home(app, capture) {
    await capture('first-run');
    await app.press('Got it');
    await capture('example', /shorter/);
    await app.copyInOtherApp(DIRTY_URL);
    await capture('banner');
    await app.press('Restore original');
    await capture('restored', 'Turn on');
    await app.press('Dismiss');
    await app.toggle('Monitoring');
    await capture('paused');
    await app.press('Open menu');
    await capture('drawer');
  },

  async manual(app, capture) {
    await app.press('Got it', 'Paste');
    await capture('nothing-to-paste');
    await cleanManually(app, 'hello');
    await capture('not-a-link');
    await cleanManually(app, CLEAN_URL);
    await capture('already-clean');
    await cleanManually(app, WRAPPED_URL);
    await app.press('Copy result');
    await capture('copied');
    await cleanManually(app, 'https://files.example/a.zip?utm_source=x&Expires=1&Signature=AAAA');
    await capture('protected');
    await app.press('Remove Expires');
    await capture('remove-parameter');
    await app.press('Cancel');
    await cleanManually(app, LONGEST_URL);
    await capture('longest-url', 'Show 9 more');
  },

  async redirect(app, capture) {
    await app.loadSampleData();
    await app.setNetwork('timeout');
    await app.copyInOtherApp(SHORT_URL);
    await capture('offer');
    await app.press('Expand short links');
    await capture('resolving');
    await app.getButton('Retry').waitFor();
    await capture('unresolved');
    await app.openScreen('Activity');
    await capture('activity-unresolved');
    await app.share(`${SHORT_URL}?utm_source=x`);
    await capture('share-resolving');
    await app.page.getByRole('dialog').getByText('Retry').waitFor();
    await capture('share-unresolved');
    await app.press('Close');
    await app.openScreen('Library');
    await app.fill('Search rules', 'Bitly');
    await app.press(/^Bitly/);
    await app.fill('Test link', SHORT_URL);
    await app.press('Expand');
    await capture('test-resolving', 'Expanding bit.ly…');
    await capture('test-unresolved', 'Retry');
  },

  async share(app, capture) {
    await app.share(WRAPPED_URL);
    await capture('cleaned');
    await app.press('Copy');
    await capture('copied');
    await app.share(CLEAN_URL);
    await capture('already-clean');
    await app.share('hello');
    await capture('no-link');
    await app.share(
      `お茶の記事 https://ja.wikipedia.org/wiki/緑茶?utm_source=共有 と ${DIRTY_URL}。`,
    );
    await capture('text-with-links');
    await app.share(wrapUrl(20));
    await capture('twenty-steps', /^20 · /);
  },

  async library(app, capture) {
    await app.openScreen('Library');
    await capture('list');
    await app.press('Name A–Z');
    await capture('sort-menu');
    await app.page.getByRole('menuitem', { name: 'Site' }).click();
    await app.press('Filter: Follow redirect');
    await capture('redirects-off');
    await app.press(/^Bitly/);
    await capture('detail-redirect');
    await app.press('Back', 'Filter: Follow redirect');
    await app.fill('Search rules', 'zzzz');
    await capture('no-match');
    await app.fill('Search rules', 'youtube');
    await capture('search');
    await app.press(/^YouTube Strip/);
    await capture('detail');
    await capture('detail-definition', /^\^https/);
    await app.fill('Test link', 'hello');
    await capture('test-invalid', "That isn't a web link");
    await app.fill('Test link', CLEAN_URL);
    await capture('test-no-match', "This rule doesn't change that link");
    await app.fill('Test link', 'https://youtu.be/abc?si=1&utm_source=x');
    await capture('test-changed', 'This rule');
  },

  async loading(app, capture) {
    await app.press('Open menu');
    // The Library builds its index in an animation frame.
    await app.page.evaluate(() => void (window.requestAnimationFrame = () => 0));
    await app.press('Library');
    await capture('library');
  },

  async rules(app, capture) {
    await app.openScreen('My Rules');
    await capture('empty');
    await app.loadSampleData();
    await app.importFile(
      createRuleFile([
        createDraft({ name: LONGEST_NAME, pattern: SLOW_PATTERN }),
        createDraft({ pattern: '(abc' }),
      ]),
    );
    await capture('imported');
    await app.press('OK');
    await app.openScreen('My Rules');
    await app.toggle(`Use ${LONGEST_NAME}`);
    await app.copyInOtherApp(SLOW_URL);
    await app.press('Dismiss');
    await capture('too-slow');
    await app.startDrag(0, 50);
    await capture('dragging');
    await app.page.mouse.up();
    await app.longPress(app.getButton('Mobile to desktop'));
    await capture('selection');
    await app.press('Delete');
    await capture('deleted');
  },

  async editor(app, capture) {
    await app.openScreen('My Rules');
    await app.press('Add rule');
    await capture('pristine');
    await app.fill('Pattern', '(abc');
    await capture('invalid');
    await app.fill('Pattern', SLOW_PATTERN);
    await app.fill('Test link', SLOW_URL);
    await capture('too-slow');
    await app.fill('Replacement', '$7');
    await capture('unknown-group', 'The pattern has no group $7');
    await app.press('Cancel');
    await capture('discard');
    await app.press('Discard', 'One site to another');
    await capture('template');
    await app.press('Show steps');
    await capture('chain');
    await app.press('Hide steps');
    await app.fill('Test link', CLEAN_URL);
    await app.page.evaluate(() => simulator.setStorageFull(true));
    await app.press('Save');
    await capture('save-failed');
  },

  async activity(app, capture) {
    await app.openScreen('Activity');
    await capture('empty');
    await app.loadSampleData();
    await app.openScreen('Activity');
    await app.press(/^Copy youtu\.be/);
    await capture('copied');
    await app.copyInOtherApp(DIRTY_URL);
    await app.press('Details');
    await capture('highlighted');
    await app.fill('Search activity', 'zzzz');
    await capture('no-match');
    await app.press('Clear all');
    await capture('clear-all');
    await app.press('Clear');
    await app.openScreen('Settings');
    await app.toggle('Keep activity log');
    await app.openScreen('Activity');
    await capture('log-off');
  },

  async settings(app, capture) {
    await app.openScreen('Settings');
    await capture('android');
    await capture('no-rules', 'About Linkhusk');
    await app.press('About Linkhusk');
    await capture('about');
    await app.press('Back', 'Sites to leave alone');
    await capture('sites-empty');
    await app.fill('Site', 'https://www.bank.example/login');
    await app.press('Add site');
    await capture('sites');
    await app.press('Back');
    await app.importFile('{"format":"other"}');
    await capture('wrong-file');
    await app.page.evaluate(() => simulator.switchPlatform('ios'));
    await app.loadSampleData();
    await app.openScreen('Settings');
    await app.page.evaluate(() => simulator.setNotificationsDenied(true));
    await capture('ios-blocked');
    await app.page.evaluate(() => (simulator.phone.files.isShareFailing = true));
    await app.press('Export rules');
    await capture('export-failed');
  },

  async faults(app, capture) {
    await app.page.evaluate(() => {
      simulator.phone.storage.items.set('linkhusk/v1/rules', '{"version":1,"da');
      simulator.phone.intents.send({ type: 'cleanNow' });
    });
    await capture('no-link');
    await app.page.evaluate(() => simulator.relaunchApp());
    await capture('damaged-data');
    await app.page.evaluate(() => {
      simulator.phone.storage.isReadFailing = true;
      simulator.relaunchApp();
    });
    await capture('read-failed');
    await app.page.evaluate(() => {
      simulator.phone.storage.isReadFailing = false;
      Object.assign(simulator.phone.system, { platform: 'unknown' });
      simulator.relaunchApp();
    });
    await capture('render-error');
  },
};
