import { isHostInSite, parseHostname } from '../../utils/hostnames';
import { parseUrlWithParams } from '../../utils/urlParams';
import { matchBuiltInRule } from '../engine/builtInActions';
import { GLOBAL_SITE, RULE_KINDS } from './builtInRule';
import type { BuiltInRule, RuleKind } from './builtInRule';

export type RuleSort = 'name' | 'site' | 'kind';

export interface RuleQuery {
  /** Literal text, a hostname or a URL. It is never treated as a regex. */
  query: string;
  kind: RuleKind | null;
  sort: RuleSort;
}

interface SearchEntry {
  rule: BuiltInRule;
  titleText: string;
  detailText: string;
}

/** Returns the entries in the given order. Each order is computed on first use. */
export type SearchIndex = (sort: RuleSort) => SearchEntry[];

const HOSTNAME_PATTERN = /^[\w.-]+\.[a-z]{2,}(?:\/|$)/;

const SORT_KEY_GETTERS: Record<RuleSort, (entry: SearchEntry) => string> = {
  name: (entry) => entry.titleText,
  site: (entry) => `${entry.rule.site}\n${entry.titleText}`,
  kind: (entry) => `${RULE_KINDS.indexOf(entry.rule.kind)}${entry.titleText}`,
};

function createEntry(rule: BuiltInRule): SearchEntry {
  const keys = [rule.params, rule.keepParams, rule.unwrapParam, rule.fallbackUnwrapParams].flat();
  return {
    rule,
    titleText: `${rule.name}\n${rule.site}`.toLowerCase(),
    detailText: [rule.pattern, ...rule.hosts, ...keys].join('\n').toLowerCase(),
  };
}

/** Names that start with a digit come after Z, as in a phone's contact list. */
function moveDigitsLast(key: string): string {
  return /^\d/.test(key) ? `~${key}` : key;
}

function sortEntries(entries: SearchEntry[], sort: RuleSort): SearchEntry[] {
  return entries
    .map((entry) => ({ entry, key: moveDigitsLast(SORT_KEY_GETTERS[sort](entry)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ entry }) => entry);
}

export function createSearchIndex(rules: readonly BuiltInRule[]): SearchIndex {
  const entries = rules.map(createEntry);
  const entriesBySort: Partial<Record<RuleSort, SearchEntry[]>> = {};
  return (sort) => (entriesBySort[sort] ??= sortEntries(entries, sort));
}

/** Returns the tests for a match, best first. */
function listMatchers(text: string): ((entry: SearchEntry) => boolean)[] {
  const textMatchers = [
    (entry: SearchEntry) => entry.titleText.includes(text),
    (entry: SearchEntry) => entry.detailText.includes(text),
  ];
  const url = parseUrlWithParams(text);
  const hostname = url?.hostname ?? (HOSTNAME_PATTERN.test(text) ? parseHostname(text) : null);
  if (hostname === null) return textMatchers;

  // A bare hostname stands for all of its paths.
  const appliesToPath = (rule: BuiltInRule): boolean => !url || !!matchBuiltInRule(rule, url);
  return [
    ({ rule }) => rule.hosts.some((host) => isHostInSite(hostname, host)) && appliesToPath(rule),
    ...textMatchers,
    ({ rule }) => rule.site === GLOBAL_SITE && appliesToPath(rule),
  ];
}

export function searchRules(index: SearchIndex, { query, kind, sort }: RuleQuery): BuiltInRule[] {
  const entries = index(sort).filter(({ rule }) => kind === null || rule.kind === kind);
  const matches = listMatchers(query.trim().toLowerCase()).flatMap((matchesEntry) =>
    entries.filter(matchesEntry),
  );
  return [...new Set(matches)].map((entry) => entry.rule);
}
