import { AppModel } from '../src/lib/appModel';
import { RULE_TEMPLATES } from '../src/lib/customRules/ruleTemplates';
import type { Services } from '../src/lib/services';
import { DIRTY_URL, SHORT_URL } from './sampleUrls';

const HOUR_MS = 3_600_000;

export const SAMPLE_LOCATIONS = {
  [SHORT_URL]: 'https://news.example/story/42?utm_source=bitly&utm_medium=social',
};

/** Oldest first. */
const SAMPLE_LINKS = [
  {
    ageHours: 50,
    href: 'https://open.spotify.com/track/4uLU6hMCjMI75M1A2tKUQC?si=8f2c1d9e7b6a4c35',
  },
  { ageHours: 27, href: 'https://ja.wikipedia.org/wiki/籾殻?utm_source=共有' },
  {
    ageHours: 25,
    href: 'https://www.instagram.com/p/C8xYz12AbCd/?igsh=MWQ1ZGUxMzBkMA==&img_index=2',
  },
  {
    ageHours: 3,
    href: 'https://www.amazon.com/Stoneware-Teapot/dp/B07XJ8C8F5/ref=sr_1_3?crid=2M096C61O4MLT&qid=1736500000&th=1',
  },
  {
    ageHours: 2,
    href: 'https://www.google.com/url?q=https://news.example/story/42?utm_medium%3Demail&sa=D&usg=AOvVaw1',
  },
  { ageHours: 1, href: 'https://youtu.be/aB3xK9mQ2pL?si=Zx81kQ7vNw&t=90' },
  { ageHours: 0.04, href: DIRTY_URL },
];

/** Writes sample rules and activity through the app's own stores. Relaunch the app to see them. */
export async function storeSampleData(services: Services): Promise<void> {
  const model = new AppModel(services);
  await model.load();
  await model.settings.change({ hasSeenIntroduction: true });
  for (const { ageHours, href } of SAMPLE_LINKS) {
    const event = model.linkEvents.createEvent(href, 'clipboard');
    const at = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    if (event) await model.activity.save({ ...event, at });
    if (ageHours < 24) await model.dailyCount.increment();
  }
  await model.customRules.append(
    RULE_TEMPLATES.slice(0, 4).map(({ draft }, index) => ({ ...draft, enabled: index !== 2 })),
  );
}
