import { createDraft } from '../../../test/ruleFactories';
import {
  CLEAN_URL,
  createPhone,
  DIRTY_URL,
  installFakeTimers,
  startModel,
} from '../../../test/simulation';
import type { LinkBanner } from './banner';
import { POLL_INTERVAL_MS } from './clipboardMonitor';

installFakeTimers();

function runPolls(pollCount = 3) {
  return jest.advanceTimersByTimeAsync(pollCount * POLL_INTERVAL_MS);
}

describe('polling', () => {
  test('cleans a link copied while the app is open, with one read', async () => {
    const { phone } = await startModel();
    phone.clipboard.copy(` ${DIRTY_URL}\n`);
    await runPolls();
    expect(phone.clipboard.text).toBe(CLEAN_URL);
    expect(phone.clipboard.readCount).toBe(1);
  });

  test('reads nothing in the background', async () => {
    const { phone } = await startModel();
    phone.leaveApp();
    phone.clipboard.copy(DIRTY_URL);
    await runPolls();
    expect(phone.clipboard.readCount).toBe(0);
  });

  test('reads nothing when monitoring is off at launch', async () => {
    const { phone, copyInOtherApp } = await startModel({ settings: { monitorOnLaunch: false } });
    await copyInOtherApp(DIRTY_URL);
    expect(phone.clipboard.readCount).toBe(0);
  });

  test('never reads a sensitive clip', async () => {
    const { phone, model } = await startModel();
    phone.clipboard.copy(DIRTY_URL, { isSensitive: true });
    await runPolls();
    phone.openWithIntent({ type: 'cleanNow' });
    await runPolls();
    await model.reader.readForPaste();
    expect(phone.clipboard.readCount).toBe(0);
  });

  test('does not read a clip without a probable URL on iOS', async () => {
    const { phone, copyInOtherApp } = await startModel({ platform: 'ios' });
    await copyInOtherApp('hello');
    expect(phone.clipboard.readCount).toBe(0);
  });

  test.each([
    ['text around a link', `See ${DIRTY_URL}`],
    ['CJK text after a link', `${DIRTY_URL}，快来看`],
    ['two lines', `${DIRTY_URL}\n${DIRTY_URL}`],
    ['two links in a list', `${DIRTY_URL},${CLEAN_URL}`],
    ['a link past the length limit', DIRTY_URL.padEnd(8193, 'a')],
  ])('ignores %s silently', async (_, text) => {
    const { phone, model, copyInOtherApp } = await startModel();
    await copyInOtherApp(text);
    expect(phone.clipboard.text).toBe(text);
    expect(model.cleaner.banner.getState()).toBeNull();
  });

  test('overlapping poll and focus events cause one read', async () => {
    const { phone, copyInOtherApp } = await startModel();
    const readText = jest
      .spyOn(phone.clipboard, 'readText')
      .mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(DIRTY_URL), 4000)));
    await copyInOtherApp(DIRTY_URL);
    phone.lifecycle.setState('inactive');
    phone.returnToApp();
    await runPolls();
    expect(readText).toHaveBeenCalledTimes(1);
    expect(phone.clipboard.text).toBe(CLEAN_URL);
  });
});

describe('the loop guard', () => {
  const APPENDING_RULE = createDraft({ pattern: '$', template: 'x' });

  test('does not process a written value after a restart', async () => {
    const { phone, stop, copyInOtherApp } = await startModel({ rules: [APPENDING_RULE] });
    await copyInOtherApp('https://a.example/');
    stop();
    await startModel(phone);
    expect(phone.clipboard.text).toBe('https://a.example/x');
  });

  test('does not process a written value that is copied again', async () => {
    const { phone, copyInOtherApp } = await startModel({ rules: [APPENDING_RULE] });
    await copyInOtherApp('https://a.example/');
    await copyInOtherApp('https://a.example/x');
    expect(phone.clipboard.text).toBe('https://a.example/x');
  });

  test('cleans a restored original when the user copies it again', async () => {
    const { phone, model, copyInOtherApp } = await startModel();
    await copyInOtherApp(DIRTY_URL);
    await model.cleaner.restoreOriginal(model.cleaner.banner.getState() as LinkBanner);
    await copyInOtherApp(DIRTY_URL);
    expect(phone.clipboard.text).toBe(CLEAN_URL);
  });

  test('ignores a copied original whose token was unavailable after the write', async () => {
    const { phone, model } = await startModel({ platform: 'android' });
    phone.leaveApp();
    await model.guard.write(DIRTY_URL, { isOriginal: true });
    phone.returnToApp();
    await runPolls();
    expect(phone.clipboard.text).toBe(DIRTY_URL);
  });

  test('works while storage is failing', async () => {
    const { phone, copyInOtherApp } = await startModel({ rules: [APPENDING_RULE] });
    phone.storage.maxWriteCount = 0;
    await copyInOtherApp('https://a.example/');
    await runPolls();
    expect(phone.clipboard.text).toBe('https://a.example/x');
  });
});

describe('a newer clip', () => {
  test('is not replaced by the result of an earlier read', async () => {
    const { phone, copyInOtherApp } = await startModel();
    jest.spyOn(phone.clipboard, 'readText').mockImplementationOnce(async () => {
      phone.clipboard.copy('newer');
      return DIRTY_URL;
    });
    await copyInOtherApp(DIRTY_URL);
    expect(phone.clipboard.text).toBe('newer');
  });

  test('is not replaced by Restore original', async () => {
    const { phone, model, copyInOtherApp } = await startModel();
    await copyInOtherApp(DIRTY_URL);
    phone.clipboard.copy('newer');
    await model.cleaner.restoreOriginal(model.cleaner.banner.getState() as LinkBanner);
    expect(phone.clipboard.text).toBe('newer');
  });
});

describe('clipboard faults', () => {
  test('an empty read on Android is retried', async () => {
    const { phone, copyInOtherApp } = await startModel({ platform: 'android' });
    phone.clipboard.readMode = 'empty';
    await copyInOtherApp(DIRTY_URL);
    phone.clipboard.readMode = 'normal';
    await runPolls();
    expect(phone.clipboard.text).toBe(CLEAN_URL);
  });

  test('a denied paste on iOS is explained and not asked again', async () => {
    const { phone, model, copyInOtherApp } = await startModel({ platform: 'ios' });
    phone.clipboard.readMode = 'empty';
    await copyInOtherApp(DIRTY_URL);
    await runPolls();
    expect(phone.clipboard.readCount).toBe(1);
    expect(model.cleaner.banner.getState()).toMatchObject({ notice: 'pasteDenied' });
  });

  test('a failed read is reported', async () => {
    const { phone, model, copyInOtherApp } = await startModel();
    phone.clipboard.readMode = 'error';
    await copyInOtherApp(DIRTY_URL);
    expect(model.cleaner.banner.getState()).toMatchObject({ notice: 'readFailed' });
  });

  test('a failed write is reported and not recorded as cleaned', async () => {
    const { phone, model, copyInOtherApp } = await startModel();
    phone.clipboard.isWriteFailing = true;
    await copyInOtherApp(DIRTY_URL);
    expect(model.cleaner.banner.getState()).toMatchObject({ notice: 'writeFailed' });
    expect(model.activity.store.getState()).toEqual([]);
  });
});

describe('a "clean now" intent', () => {
  test.each([
    [DIRTY_URL, { event: { result: CLEAN_URL } }],
    [CLEAN_URL, { event: { steps: [] } }],
    ['hello', { notice: 'noLink' }],
    ['', { notice: 'noLink' }],
  ])('shows an outcome for "%s" with monitoring off', async (text, expectedBanner) => {
    const phone = await createPhone({ settings: { monitorOnLaunch: false } });
    phone.clipboard.copy(text);
    phone.intents.send({ type: 'cleanNow' });
    const { model } = await startModel(phone);
    expect(model.cleaner.banner.getState()).toMatchObject(expectedBanner);
  });

  test('keeps the outcome of a poll that came first', async () => {
    const { phone, model, copyInOtherApp } = await startModel();
    await copyInOtherApp(DIRTY_URL);
    phone.intents.send({ type: 'cleanNow' });
    await runPolls();
    expect(model.cleaner.banner.getState()).toMatchObject({ event: { original: DIRTY_URL } });
  });

  test('waits for focus and cleans once', async () => {
    const { phone } = await startModel({ settings: { monitorOnLaunch: false } });
    phone.lifecycle.setState('inactive');
    phone.clipboard.copy(DIRTY_URL);
    phone.intents.send({ type: 'cleanNow' });
    await runPolls();
    expect(phone.clipboard.readCount).toBe(0);
    phone.returnToApp();
    await runPolls();
    expect(phone.clipboard.readCount).toBe(1);
  });
});

test('a share triggers no clipboard read, even after its sheet closes', async () => {
  const phone = await createPhone();
  phone.clipboard.copy(DIRTY_URL);
  phone.intents.send({ type: 'share', text: CLEAN_URL });
  const { model } = await startModel(phone);
  await runPolls();
  model.closeShare();
  await runPolls();
  expect(phone.clipboard.readCount).toBe(0);
});

test('a notification holds no part of the link', async () => {
  const phone = await createPhone();
  phone.notifications.permission = 'granted';
  phone.clipboard.copy(DIRTY_URL);
  await startModel(phone);
  expect(phone.notifications.posted.getState()).toEqual([
    'Link cleaned by 2 rules: The clean link is ready to paste.',
  ]);
});
