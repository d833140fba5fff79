import { EMPTY_DRAFT } from '../src/lib/customRules/ruleDraft';
import type { RuleDraft } from '../src/lib/customRules/ruleDraft';

export function createDraft(overrides: Partial<RuleDraft> = {}): RuleDraft {
  return {
    ...EMPTY_DRAFT,
    name: 'Rule',
    pattern: 'old\\.example',
    template: 'new.example',
    ...overrides,
  };
}

export function createDrafts(count: number): RuleDraft[] {
  return Array.from({ length: count }, (_, index) =>
    createDraft({ name: `Rule ${index}`, pattern: `site${index}\\.example` }),
  );
}

export function createRuleFile(rules: unknown[]): string {
  return JSON.stringify({ format: 'linkhusk-rules', version: 1, rules });
}

/** The backreference rules out memoization, so matching `SLOW_URL` takes exponential time. */
export const SLOW_PATTERN = String.raw`/((a|aa)+)+\1$`;
export const SLOW_URL = `https://slow.example/${'a'.repeat(80)}b?utm_source=x`;
