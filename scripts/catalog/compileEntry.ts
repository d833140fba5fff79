import { GLOBAL_SITE } from '../../src/lib/rules/builtInRule';
import type { BuiltInRule, RuleKind } from '../../src/lib/rules/builtInRule';
import { escapeRegex } from '../../src/utils/escapeRegex';
import type { Entry } from './entrySchema';

export type UnorderedRule = Omit<BuiltInRule, 'order'>;

const GLOBAL_ID_PREFIX = 'global';
export const SCHEME_PATTERN = '^https?://';
const ANY_SUBDOMAIN_PATTERN = '(?:[^/]+\\.)?';
const EXAMPLE_DESTINATION = 'https://news.example/story';
/** One path segment, which leaves out a shortener's home page and its nested pages. */
const SHORT_LINK_PATH = '/[^/?#]+/?(?:[?#]|$)';

function joinAlternatives(alternatives: string[]): string {
  return alternatives.length === 1 ? alternatives.join('') : `(?:${alternatives.join('|')})`;
}

/** Groups hosts by first label: `amazon.com` and `amazon.de` give `amazon\.(?:com|de)`. */
function buildHostPattern(hosts: string[]): string {
  const suffixesByLabel = new Map<string, string[]>();
  for (const host of hosts) {
    const label = host.slice(0, host.indexOf('.') + 1);
    suffixesByLabel.set(label, [...(suffixesByLabel.get(label) ?? []), host.slice(label.length)]);
  }
  return joinAlternatives(
    [...suffixesByLabel].map(
      ([label, suffixes]) => escapeRegex(label) + joinAlternatives(suffixes.map(escapeRegex)),
    ),
  );
}

/** The pattern for everything after the scheme. */
function buildScopePattern(hosts: string[], path: string | undefined, subdomains = true): string {
  if (hosts.length === 0) return path === undefined ? '' : `[^/]+${path}`;
  const subdomainPattern = subdomains ? ANY_SUBDOMAIN_PATTERN : '(?:www\\.)?';
  return subdomainPattern + buildHostPattern(hosts) + (path ?? '/');
}

/** The scopes with hosts share one subdomain prefix, so the engine scans the hostname once. */
function buildExcludePattern(scopes: NonNullable<Entry['except']>): string {
  const hostPatterns = scopes.flatMap(({ hosts, path = '/' }) =>
    hosts ? [buildHostPattern(hosts) + path] : [],
  );
  const patterns = scopes
    .filter(({ hosts }) => !hosts)
    .map(({ path }) => buildScopePattern([], path));
  if (hostPatterns.length > 0)
    patterns.unshift(ANY_SUBDOMAIN_PATTERN + joinAlternatives(hostPatterns));
  return SCHEME_PATTERN + joinAlternatives(patterns);
}

function getKind(entry: Entry): RuleKind {
  const actions: [RuleKind, unknown][] = [
    ['unwrap', entry.unwrap ?? entry.target],
    ['rewrite', entry.rewrite],
    ['followRedirect', entry.follow],
    // In an unwrap entry, `strip` lists keys to remove from the destination.
    ['stripParams', entry.keep ?? ((entry.unwrap ?? entry.target) ? undefined : entry.strip)],
  ];
  const [action, ...otherActions] = actions.filter(([, value]) => value !== undefined);
  if (!action || otherActions.length > 0) {
    throw new Error('expected exactly one of strip, keep, rewrite, unwrap, target and follow');
  }
  return action[0];
}

/** An example can be derived when `path` is absent or literal. */
function buildExample(entry: Entry, kind: RuleKind, host: string): string {
  const path = entry.path?.replaceAll('\\.', '.') ?? '/';
  const isDerivable = /^[\w/.-]+$/.test(path) && !entry.decode;
  if (isDerivable && kind === 'followRedirect') return `https://${host}${path}aB3xK9`;
  if (isDerivable && entry.unwrap) {
    return `https://${host}${path}?${entry.unwrap[0]}=${encodeURIComponent(EXAMPLE_DESTINATION)}`;
  }
  if (isDerivable && kind === 'stripParams' && entry.strip) {
    const params = entry.strip.slice(0, 2).map((key) => `${key.replace('*', 'id')}=a1b2`);
    return `https://${host}${path}?${params.join('&')}`;
  }
  throw new Error('example is required because it cannot be derived from this entry');
}

/** `id` is `<site>` or `<site>/<suffix>`. The site `global` applies to every host. */
export function compileEntry(id: string, entry: Entry): UnorderedRule {
  const [site = ''] = id.split('/');
  const isGlobal = site === GLOBAL_ID_PREFIX;
  const hosts = isGlobal ? [] : (entry.hosts ?? [site]);
  const kind = getKind(entry);
  const subdomains = entry.subdomains ?? kind !== 'followRedirect';
  const path = entry.path ?? (kind === 'followRedirect' ? SHORT_LINK_PATH : undefined);
  const [unwrapParam = null, ...fallbackUnwrapParams] = entry.unwrap ?? [];

  return {
    id,
    name: entry.name,
    site: isGlobal ? GLOBAL_SITE : site,
    kind,
    pattern: SCHEME_PATTERN + buildScopePattern(hosts, path, subdomains),
    flags: 'i',
    params: entry.strip ?? [],
    unwrapParam,
    template: entry.rewrite ?? entry.target ?? null,
    example: entry.example ?? buildExample(entry, kind, hosts[0] ?? 'shop.example'),
    hosts,
    excludePattern: entry.except && buildExcludePattern(entry.except),
    keepParams: entry.keep,
    fallbackUnwrapParams: fallbackUnwrapParams.length > 0 ? fallbackUnwrapParams : undefined,
    decoders: entry.decode,
    isAnonymous: entry.anonymous,
  };
}
