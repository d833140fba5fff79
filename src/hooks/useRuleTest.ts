import { useEffect, useState } from 'react';

import type { ExecutableRule } from '../lib/engine/types';
import { setRedirectStatus, toCleanedLink } from '../lib/links/cleanedLink';
import type { CleanedLink } from '../lib/links/cleanedLink';
import { useAppModel } from './useAppModel';

const TEST_DEBOUNCE_MS = 300;

export type RuleTestResult =
  | { status: 'empty' | 'invalid' }
  | { status: 'done'; link: CleanedLink; timedOutRuleIds: string[] };

export interface RuleTest {
  result: RuleTestResult;
  /** Sends the request for a short link. Typing alone never does. */
  expand(): void;
}

/** Runs `text` through the rules without recording it. `customRules` must be memoized. */
export function useRuleTest(text: string, customRules?: ExecutableRule[]): RuleTest {
  const { rewriter } = useAppModel();
  const [result, setResult] = useState<RuleTestResult>({ status: 'empty' });

  useEffect(() => {
    const timer = setTimeout(() => {
      const href = text.trim();
      const rewrite = rewriter.rewrite(href, customRules);
      if (!rewrite) return setResult({ status: href === '' ? 'empty' : 'invalid' });
      const { timedOutRuleIds } = rewrite;
      setResult({ status: 'done', link: toCleanedLink(rewrite), timedOutRuleIds });
    }, TEST_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [rewriter, text, customRules]);

  function expand(): void {
    if (result.status !== 'done') return;
    const pendingResult = { ...result, link: setRedirectStatus(result.link, 'resolving') };
    setResult(pendingResult);
    void rewriter.expand(result.link, customRules).then((link) => {
      setResult((current) => (current === pendingResult ? { ...result, link } : current));
    });
  }

  return { result, expand };
}
