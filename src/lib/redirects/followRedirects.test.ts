import {
  DESTINATION_URL,
  installFakeTimers,
  REDIRECTS_ON,
  SHORT_URL,
  startModel,
} from '../../../test/simulation';
import { toCleanedLink } from '../links/cleanedLink';

installFakeTimers();

async function expandLink(href: string, locations: Record<string, string>, latencyMs = 0) {
  const { phone, model } = await startModel({ settings: REDIRECTS_ON });
  Object.assign(phone.redirectResolver.locations, locations);
  phone.redirectResolver.latencyMs = latencyMs;
  const rewrite = model.rewriter.rewrite(href);
  if (!rewrite) throw new Error(`Invalid test URL: ${href}`);
  const expansion = model.rewriter.expand(toCleanedLink(rewrite));
  await jest.advanceTimersByTimeAsync(5000);
  return { link: await expansion, requests: phone.redirectResolver.requests };
}

test('the request uses https and omits trackers, userinfo, port and fragment', async () => {
  const { requests } = await expandLink('http://me:pw@BIT.ly:80/3xAmple?fbclid=1#top', {});
  expect(requests).toEqual([`HEAD ${SHORT_URL}`]);
});

test('the destination inherits the fragment', async () => {
  const { link } = await expandLink(`${SHORT_URL}#top`, {});
  expect(link.result).toBe(`${DESTINATION_URL}#top`);
});

test('a wrapper in the Location is unwrapped without a request', async () => {
  const location = `https://www.google.com/url?q=${DESTINATION_URL}`;
  const { link, requests } = await expandLink(SHORT_URL, { [SHORT_URL]: location });
  expect(link.result).toBe(DESTINATION_URL);
  expect(requests).toHaveLength(1);
});

test.each([
  ['another scheme', 'intent://open'],
  ['a login page', 'https://site.example/accounts/login/?next=%2Fp'],
  ['a consent page', 'https://consent.site.example/m?continue=x'],
  ['itself with a tracker', `${SHORT_URL}?utm_source=loop`],
])('a redirect to %s is unresolved', async (_, location) => {
  const { link } = await expandLink(SHORT_URL, { [SHORT_URL]: location });
  expect(link).toMatchObject({ result: SHORT_URL, redirect: { status: 'unresolved' } });
});

test('the timeout covers all hops together', async () => {
  const { link } = await expandLink(
    'https://bit.ly/first',
    { 'https://bit.ly/first': SHORT_URL },
    3000,
  );
  expect(link.redirect?.status).toBe('unresolved');
});
