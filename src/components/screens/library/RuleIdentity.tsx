import type { ReactNode } from 'react';

import { GLOBAL_SITE } from '../../../lib/rules/builtInRule';
import type { BuiltInRule } from '../../../lib/rules/builtInRule';
import { Badge } from '../../ui/Badge';
import { HighlightedText } from '../../ui/HighlightedText';
import { Column, Row } from '../../ui/layout';
import { LetterAvatar } from '../../ui/LetterAvatar';
import { KIND_BADGES } from './ruleKinds';

/** A rule's avatar, name, site and kind, with the matches of `query` in bold. */
export function RuleIdentity({
  rule,
  query = '',
}: {
  rule: BuiltInRule;
  query?: string;
}): ReactNode {
  const isGlobal = rule.site === GLOBAL_SITE;
  return (
    <Row grow gap="md">
      <LetterAvatar name={isGlobal ? null : rule.name} />
      <Column grow gap="xs">
        <HighlightedText variant="row" numberOfLines={2} text={rule.name} query={query} />
        <Row wrap style={{ rowGap: 2 }}>
          <Badge {...KIND_BADGES[rule.kind]} />
          <HighlightedText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            text={isGlobal ? 'All sites' : rule.site}
            query={query}
          />
        </Row>
      </Column>
    </Row>
  );
}
