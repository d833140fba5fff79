import type { ReactNode } from 'react';

import type { RuleTest } from '../../hooks/useRuleTest';
import { Column } from '../ui/layout';
import { LinkNotice } from './LinkNotice';
import { RewriteChain } from './RewriteChain';

/** The chain of a test, with the steps of `ruleId` tagged. */
export function RuleTestChain({ test, ruleId }: { test: RuleTest; ruleId: string }): ReactNode {
  if (test.result.status !== 'done') return null;
  const { link } = test.result;
  return (
    <Column gap="md">
      <RewriteChain steps={link.steps} currentRuleId={ruleId} />
      {(link.redirect ?? link.protection) && <LinkNotice link={link} onExpand={test.expand} />}
    </Column>
  );
}
