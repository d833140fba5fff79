import type { ReactNode } from 'react';

import type { BuiltInRule } from '../../../lib/rules/builtInRule';
import { AppChip } from '../../ui/AppChip';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CodeBlock } from '../../ui/CodeBlock';
import { Column, Row } from '../../ui/layout';

function KeyList({ title, keys }: { title: string; keys: string[] }): ReactNode {
  if (keys.length === 0) return null;
  return (
    <Column gap="sm">
      <AppText variant="row">{title}</AppText>
      <Row wrap>
        {keys.map((key) => (
          <AppChip key={key} isCode label={key} />
        ))}
      </Row>
    </Column>
  );
}

function CodeSection({ title, code }: { title: string; code?: string | null }): ReactNode {
  if (!code) return null;
  return (
    <Column gap="sm">
      <AppText variant="row">{title}</AppText>
      <CodeBlock>{code}</CodeBlock>
    </Column>
  );
}

export function RuleDefinition({ rule }: { rule: BuiltInRule }): ReactNode {
  const targetKeys = rule.unwrapParam
    ? [rule.unwrapParam, ...(rule.fallbackUnwrapParams ?? [])]
    : [];
  return (
    <Card>
      <KeyList title="Takes the link from" keys={targetKeys} />
      <KeyList title="Removes" keys={rule.params} />
      <KeyList title="Keeps only" keys={rule.keepParams ?? []} />
      <CodeSection title="Pattern" code={rule.pattern} />
      <CodeSection
        title={rule.kind === 'unwrap' ? 'Destination' : 'Replacement'}
        code={rule.template}
      />
      <CodeSection title="Except" code={rule.excludePattern} />
    </Card>
  );
}
