import type { UrlWithParams } from '../../utils/urlParams';
import type { ProtectionReason } from './types';

type KeyRole = 'signature' | 'signIn' | 'token';

const KEYS_BY_ROLE: Record<KeyRole, string> = {
  signature: `signature sig hmac hdnts hdnea __token__ auth_key oauth_signature key-pair-id
    x-amz-signature x-goog-signature x-oss-signature q-signature x-signature`,
  signIn: `redirect_uri response_type code_challenge id_token access_token oauth_token oobcode
    samlrequest samlresponse openid.ns openid.mode openid.return_to reset_password_token
    confirmation_token verification_token login_token token_hash`,
  token: 'token code key t otp hash ticket nonce state k c',
};

const ROLES_BY_KEY = new Map<string, KeyRole>(
  (['signature', 'signIn', 'token'] as const).flatMap((role) =>
    KEYS_BY_ROLE[role].split(/\s+/).map((key) => [key, role] as const),
  ),
);

const SIGN_IN_PATH_PATTERN =
  /\/(?:log[-_]?[io]n|sign[-_]?in|oauth2?|authorize|sso|saml2?|magic[-_]?link|(?:reset|forgot|set)[-_]?password|password[-_/]?reset|(?:verify|confirm|activate)[-_]?(?:email|account)|email[-_]?(?:verification|confirmation))(?:[/.]|$)/i;

/** These words also name ordinary pages, so they count only together with a token. */
const VERIFICATION_PATH_PATTERN =
  /\/(?:auth|verify|verification|confirm|confirmation|activate|activation|reset|magic|callback)(?:(\/[\w=-]{16})|[/.]|$)/i;

const SUBSCRIPTION_PATTERN =
  /unsub|opt[-_]?out|web[-_]?(?:view|version)|view[-_]?(?:in[-_]?browser|online|email)|(?:email|subscription)[-_]?(?:pref|center|settings)|preference[-_]?cent|manage[-_]?(?:pref|subscription)|\/preferences(?:[/.?]|$)/i;

/** Classifies links that stop working when their parameters change. */
export function detectProtection(url: UrlWithParams): ProtectionReason | null {
  let hasToken = false;
  let hasSubscriptionAction = false;
  for (const param of url.queryParams.concat(url.fragmentParams)) {
    const role = ROLES_BY_KEY.get(param.lowerCaseKey);
    if (role === 'signature') return 'signed';
    if (role === 'signIn') return 'signIn';
    hasToken ||= role === 'token';
    hasSubscriptionAction ||= param.raw.endsWith('unsubscribe') || param.key === 'unsubscribe';
  }

  if (SIGN_IN_PATH_PATTERN.test(url.path)) return 'signIn';
  const verificationMatch = VERIFICATION_PATH_PATTERN.exec(url.path);
  if (verificationMatch && (hasToken || verificationMatch[1])) return 'signIn';
  if (hasSubscriptionAction || SUBSCRIPTION_PATTERN.test(url.hostname + url.path)) {
    return 'subscription';
  }
  return null;
}
