import { escapeRegex } from '../../utils/escapeRegex';

const WILDCARD = '*';

/** Returns `utm_` for `utm_*`, and null for an exact key. */
export function getWildcardPrefix(keyPattern: string): string | null {
  return keyPattern.endsWith(WILDCARD) ? keyPattern.slice(0, -WILDCARD.length) : null;
}

/** Each of `keyPatterns` is an exact key, or a prefix followed by `*`. */
export function createKeyMatcher(keyPatterns: readonly string[]): (key: string) => boolean {
  const exactKeys = new Set(keyPatterns);
  const prefixes = keyPatterns.map(getWildcardPrefix).filter((prefix) => prefix !== null);
  if (prefixes.length === 0) return (key) => exactKeys.has(key);
  const prefixPattern = new RegExp(`^(?:${prefixes.map(escapeRegex).join('|')})`);
  return (key) => exactKeys.has(key) || prefixPattern.test(key);
}
