import { useEffect, useMemo, useState } from 'react';

import type { BuiltInRule } from '../lib/rules/builtInRule';
import { BUILT_IN_RULES } from '../lib/rules/builtInRules';
import { createSearchIndex, searchRules } from '../lib/rules/ruleSearch';
import type { RuleQuery, SearchIndex } from '../lib/rules/ruleSearch';

/** Returns null until the index is built, which happens after the screen's first frame. */
export function useRuleSearch({ query, kind, sort }: RuleQuery): BuiltInRule[] | null {
  const [index, setIndex] = useState<SearchIndex | null>(null);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIndex(() => createSearchIndex(BUILT_IN_RULES)));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return useMemo(
    () => index && searchRules(index, { query, kind, sort }),
    [index, query, kind, sort],
  );
}
