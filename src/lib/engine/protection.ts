import { getParamValue, listParams } from '../../utils/urlParams';
import type { UrlParam, UrlWithParams } from '../../utils/urlParams';
import type { ProtectionReason } from './types';

type KeyRole = 'signature' | 'signIn' | 'token' | 'action' | 'subscription';

const KEYS_BY_ROLE: Record<KeyRole, string> = {
  signature: `signature sig hmac hdnts hdnea __token__ auth_key oauth_signature key-pair-id
    x-amz-signature x-goog-signature x-oss-signature q-signature x-signature`,
  signIn: `redirect_uri response_type code_challenge id_token access_token oauth_token oobcode
    samlrequest samlresponse openid.ns openid.mode openid.return_to reset_password_token
    confirmation_token verification_token login_token token_hash`,
  token: 'token code key t otp hash ticket nonce state k c email',
  action: 'action a act do cmd mode op p page task type',
  subscription: 'unsubscribe unsub optout opt_out',
};

const ROLES_BY_KEY = new Map<string, KeyRole>(
  (Object.keys(KEYS_BY_ROLE) as KeyRole[]).flatMap((role) =>
    KEYS_BY_ROLE[role].split(/\s+/).map((key) => [key, role] as const),
  ),
);

// In these lists of alternatives, `~` is an optional separator between words.
const SIGN_IN_TERMS = `log~[io]n sign~in oauth2? authorize sso saml2? magic~link
  (?:reset|forgot|set)~password password(?:/|~)reset (?:verify|confirm|activate)~(?:email|account)
  email~(?:verification|confirmation)`;
/** These words also name ordinary pages, so they count only together with a token. */
const VERIFICATION_TERMS = `auth verify verification confirm confirmation activate activation reset
  magic callback`;
const SUBSCRIPTION_TERMS = `unsub(?:scribe|scription)? opt~out web~(?:view|version) preferences
  view~(?:in~browser|online|email) (?:email|subscription)~(?:prefs?|cent(?:er|re)|settings)
  preference~cent(?:er|re) manage~(?:prefs|subscriptions?)`;
/** The words beside a subscription term in an endpoint's name, as in `UnsubscribePage.html`. */
const ENDPOINT_WORDS = `e?mails? newsletters? list marketing global one~click manage update user
  page form all cent(?:er|re) confirm(?:ation)? request link me v?\\d`;
/** Below these directories, `login` or `opt-out` is the title of a page. */
const CONTENT_DIRECTORIES = `wiki blogs? articles? posts? stor(?:y|ies) docs? tags? tagged topics?
  hashtag category dictionary p r`;

function joinTerms(terms: string): string {
  return `(?:${terms.split(/\s+/).join('|').replace(/~/g, '[-_]?')})`;
}

function createSegmentPattern(name: string): RegExp {
  return new RegExp(`/${name}(?:\\.(?:s?html?|php|as[hp]x?|jsp|cfm|cgi|do|srf))?(?:[/;]|$)`, 'i');
}

const ENDPOINT_WORD = joinTerms(ENDPOINT_WORDS);
const SIGN_IN_PATH_PATTERN = createSegmentPattern(joinTerms(SIGN_IN_TERMS));
const VERIFICATION_PATH_PATTERN = createSegmentPattern(joinTerms(VERIFICATION_TERMS));
const SUBSCRIPTION_PATH_PATTERN = createSegmentPattern(
  `(?:${ENDPOINT_WORD}[-_]?){0,2}${joinTerms(SUBSCRIPTION_TERMS)}(?:[-_]?${ENDPOINT_WORD}){0,2}`,
);
const SUBSCRIPTION_TERM_PATTERN = new RegExp(joinTerms(SUBSCRIPTION_TERMS), 'i');
const SUBSCRIPTION_HOST_PATTERN = new RegExp(`^${joinTerms(SUBSCRIPTION_TERMS)}\\.[^.]+\\.`);
const CONTENT_PATH_PATTERN = new RegExp(`/${joinTerms(CONTENT_DIRECTORIES)}/`, 'i');
const UNSUBSCRIBE_ACTION_PATTERN = /^(?:unsub(?:scribe)?|opt[-_]?out)$/i;
/** A segment with 16 letters or digits in a row, or a UUID. A slug has neither. */
const PATH_TOKEN_PATTERN = /[a-z\d]{16}|[\da-f]{8}-[\da-f]{4}-/i;

/** Every path that the patterns above protect contains one of these, and few other paths do. */
const PATH_HINT_PATTERN =
  /log|sign|auth|sso|saml|magic|set|verif|confirm|activat|callback|sub|opt|view|version|pref|email/;

function getRole(param: UrlParam): KeyRole | undefined {
  const role = ROLES_BY_KEY.get(param.lowerCaseKey);
  if (role !== 'action') return role;
  return UNSUBSCRIBE_ACTION_PATTERN.test(getParamValue(param)) ? 'subscription' : undefined;
}

function detectPathProtection(path: string, hasTokenParam: boolean): ProtectionReason | null {
  if (!PATH_HINT_PATTERN.test(path.toLowerCase())) return null;
  const hasToken = hasTokenParam || PATH_TOKEN_PATTERN.test(path);
  if (!hasToken && CONTENT_PATH_PATTERN.test(path)) return null;
  if (SIGN_IN_PATH_PATTERN.test(path)) return 'signIn';
  if (hasToken && VERIFICATION_PATH_PATTERN.test(path)) return 'signIn';
  // With a token parameter, an endpoint of any name counts. Without one, a slug must not.
  const pattern = hasTokenParam ? SUBSCRIPTION_TERM_PATTERN : SUBSCRIPTION_PATH_PATTERN;
  return pattern.test(path) ? 'subscription' : null;
}

/** Classifies links that stop working when their parameters change. */
export function detectProtection(url: UrlWithParams): ProtectionReason | null {
  const roles = listParams(url).map(getRole);
  if (roles.includes('signature')) return 'signed';
  if (roles.includes('signIn')) return 'signIn';
  const isSubscription =
    roles.includes('subscription') || SUBSCRIPTION_HOST_PATTERN.test(url.hostname);
  return (
    detectPathProtection(url.path, roles.includes('token')) ??
    (isSubscription ? 'subscription' : null)
  );
}
