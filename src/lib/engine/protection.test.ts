import { parseUrlWithParams } from '../../utils/urlParams';
import { detectProtection } from './protection';

function detectForSuffix(suffix) {
  return detectProtection(parseUrlWithParams(`https://a.example${suffix}`));
}

it.each([
  '/report.pdf?X-Amz-Signature=0a1b',
  '/video.m3u8?Expires=1&Key-Pair-Id=K1',
  '/blob?sv=2022&sig=0a1b',
])('classifies %s as signed', (suffix) => {
  expect(detectForSuffix(suffix)).toBe('signed');
});

it.each([
  '/start?client_id=1&redirect_uri=x',
  '/#access_token=x',
  '/login',
  '/logon.aspx',
  '/login;jsessionid=1',
  '/users/sign_in',
  '/oauth2/v2/start',
  '/authorize',
  '/sso/start',
  '/saml2/acs',
  '/magic-link',
  '/account/ResetPassword',
  '/password/reset/1',
  '/activate-account',
  '/email-verification',
  '/auth?code=1',
  '/verify?token=1',
  '/confirm/9f8e7d6c5b4a39281706',
  '/activation/123e4567-e89b-12d3-a456-426614174000',
  '/callback?state=1',
  '/blog/login?token=1',
])('classifies %s as signIn', (suffix) => {
  expect(detectForSuffix(suffix)).toBe('signIn');
});

it.each([
  '/unsubscribe',
  '/wf/unsubscribe/1',
  '/UnsubscribePage.html',
  '/unsub_center.aspx',
  '/newsletter-opt-out',
  '/one-click-unsubscribe',
  '/index.php/email/emailWebview',
  '/web-version',
  '/view-in-browser',
  '/email-preferences',
  '/subscription_center.aspx',
  '/manage-subscription',
  '/preferences/',
  '/weekly-digest-unsubscribe?token=1',
  '/blog/unsubscribe?email=a',
  '/list?action=unsubscribe',
  '/list?unsubscribe',
])('classifies %s as subscription', (suffix) => {
  expect(detectForSuffix(suffix)).toBe('subscription');
});

it('classifies an unsubscribe subdomain as subscription', () => {
  const url = parseUrlWithParams('https://unsubscribe.news.example/');
  expect(detectProtection(url)).toBe('subscription');
});

it.each([
  '/how-to-unsubscribe-from-everything',
  '/2027/01/opt-out-of-data-brokers',
  '/unsubscribe-guide',
  '/android-webview-tips',
  '/blog/opt-out',
  '/wiki/OAuth',
  '/tags/login',
  '/r/unsubscribe/',
  '/@unsubscribed',
  '/login.art',
  '/loginov',
  '/login-form-design',
  '/magic/the-gathering-new-set-review',
  '/reset',
  '/search?q=unsubscribe',
  '/search?q=how+to+unsubscribe',
  '/item?code=5&t=1',
])('does not protect %s', (suffix) => {
  expect(detectForSuffix(suffix)).toBeNull();
});

it.each(['https://sunsubs.example/', 'https://optout.example/', 'https://www.webview.example/'])(
  'does not protect the site %s',
  (href) => {
    expect(detectProtection(parseUrlWithParams(href))).toBeNull();
  },
);
