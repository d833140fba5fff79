import { encodeWhitespace } from '../../utils/percentEncoding';
import { inheritFragment, parseUrlWithParams } from '../../utils/urlParams';
import type { UrlWithParams } from '../../utils/urlParams';
import { detectProtection } from '../engine/protection';
import type { RewriteResult, RuleReference, Step } from '../engine/types';
import { REDIRECT_TIMEOUT_MS } from '../services';
import type { RedirectResolver } from '../services';

export const MAX_HOP_COUNT = 3;

const INTERSTITIAL_HOST_PATTERN = /^(?:consent|guce|login|signin|passport|accounts)\./;
const INTERSTITIAL_PATH_PATTERN = /^\/(?:consent|sorry|authwall|captcha|checkpoint)(?:\/|$)/i;

export interface RedirectContext {
  resolver: RedirectResolver;
  /** Continues the chain from a destination. */
  rewrite(href: string, previousSteps: Step[]): RewriteResult | null;
  /** Covers the master switch and the rule's own switch. Asked again before every hop. */
  isRuleEnabled(ruleId: string): boolean;
}

export type ShortLink = Pick<RewriteResult, 'result' | 'steps' | 'redirectRule'>;

function isLoginOrConsentPage(href: string): boolean {
  const url = parseUrlWithParams(href);
  return (
    url !== null &&
    (detectProtection(url) === 'signIn' ||
      INTERSTITIAL_HOST_PATTERN.test(url.hostname) ||
      INTERSTITIAL_PATH_PATTERN.test(url.path))
  );
}

/** An absolute Location is kept byte for byte. Only a relative one goes through `URL`. */
function resolveLocation(location: string, requestUrl: string): UrlWithParams | null {
  try {
    const href = encodeWhitespace(location.trim());
    return parseUrlWithParams(href) ?? parseUrlWithParams(new URL(href, requestUrl).href);
  } catch {
    return null;
  }
}

async function followHop(
  link: ShortLink,
  { ruleId, ruleName }: RuleReference,
  context: RedirectContext,
  signal: AbortSignal,
): Promise<RewriteResult | null> {
  const url = parseUrlWithParams(link.result);
  if (!url || signal.aborted || !context.isRuleEnabled(ruleId)) return null;

  // Always https, and without userinfo, port or fragment.
  const requestUrl = `https://${url.hostname}${url.path}${url.search}`;
  const { location } = await context.resolver.resolve(requestUrl, signal);
  const target = location ? resolveLocation(location, requestUrl) : null;
  const destination = target && inheritFragment(target, url);
  if (!destination) return null;

  const step = { ruleId, ruleName, before: url.href, after: destination.href };
  const steps = [...link.steps, { ...step, isNewDestination: true }];
  const visitedUrls = steps.map(({ before }) => parseUrlWithParams(before));
  const isLoop = visitedUrls.some(
    (visited) => visited?.hostname === destination.hostname && visited.path === destination.path,
  );
  return isLoop ? null : context.rewrite(destination.href, steps);
}

/**
 * Follows `link` until it is no longer an enabled short link, so the destination is never
 * requested. Resolves to null if a hop fails, or the hop limit or the total timeout is reached.
 */
export async function followRedirects(
  link: ShortLink,
  context: RedirectContext,
): Promise<RewriteResult | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REDIRECT_TIMEOUT_MS);
  try {
    let current = link;
    for (let hopCount = 0; hopCount < MAX_HOP_COUNT && current.redirectRule; hopCount += 1) {
      const next = await followHop(current, current.redirectRule, context, controller.signal);
      if (!next || isLoginOrConsentPage(next.result)) return null;
      if (!next.redirectRule || !context.isRuleEnabled(next.redirectRule.ruleId)) return next;
      current = next;
    }
    return null;
  } finally {
    clearTimeout(timer);
  }
}
