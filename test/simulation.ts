import { Platform } from 'react-native';

import { FakePhone } from '../dev/fakePhone';
import { CLEAN_URL, DIRTY_URL, SHORT_URL } from '../dev/sampleUrls';
import { AppModel } from '../src/lib/appModel';
import type { RuleDraft } from '../src/lib/customRules/ruleDraft';
import type { Settings } from '../src/lib/stores/settingsStore';

export { CLEAN_URL, DIRTY_URL, SHORT_URL };
export const DESTINATION_URL = 'https://news.example/story';

interface PhoneSetup {
  platform?: 'android' | 'ios';
  settings?: Partial<Settings>;
  rules?: RuleDraft[];
}

/** Fakes the timers and the date. `performance.now` stays real, for the regex time limit. */
export function installFakeTimers() {
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['performance'] }));
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

export async function loadModel(phone: FakePhone) {
  const model = new AppModel(phone);
  await model.load();
  return model;
}

/** Returns a phone of the Jest preset's platform, with the given data already stored. */
export async function createPhone({ platform, settings, rules }: PhoneSetup = {}) {
  const phone = new FakePhone(platform ?? (Platform.OS === 'ios' ? 'ios' : 'android'));
  phone.redirectResolver.locations[SHORT_URL] = `${DESTINATION_URL}?utm_source=bitly`;
  const model = await loadModel(phone);
  if (settings) await model.settings.change(settings);
  if (rules) await model.customRules.append(rules);
  return phone;
}

/** Returns `setup` itself if it is already a phone. */
export async function resolvePhone(setup?: PhoneSetup | FakePhone) {
  return setup instanceof FakePhone ? setup : createPhone(setup);
}

export const REDIRECTS_ON = { followRedirectsAllowed: true, hasAnsweredRedirectOffer: true };

/** Starts the app without its user interface. */
export async function startModel(setup?: PhoneSetup | FakePhone) {
  const phone = await resolvePhone(setup);
  const model = await loadModel(phone);
  const stop = model.start();
  await jest.advanceTimersByTimeAsync(0);

  async function copyInOtherApp(text: string) {
    phone.copyInOtherApp(text);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { phone, model, stop, copyInOtherApp };
}
