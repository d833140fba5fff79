import type { StackScreenProps } from '@react-navigation/stack';
import { useMemo } from 'react';
import type { ReactNode } from 'react';

import { useAppModel } from '../../../hooks/useAppModel';
import { useRedirectRuleSwitch } from '../../../hooks/useRedirectRuleSwitch';
import { diffStep } from '../../../lib/links/linkDiff';
import type { BuiltInRule } from '../../../lib/rules/builtInRule';
import { findBuiltInRule } from '../../../lib/rules/findBuiltInRule';
import { DiffRows } from '../../link/DiffRows';
import { ResultText } from '../../link/UrlText';
import type { RootParams } from '../../navigation/routes';
import { BackButton, Screen, ScreenScrollView } from '../../shell/Screen';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { RedirectsOffNotice } from '../library/RedirectsOffNotice';
import { RuleIdentity } from '../library/RuleIdentity';
import { describeRule } from './describeRule';
import { RuleDefinition } from './RuleDefinition';
import { RuleTestCard } from './RuleTestCard';

function RedirectSwitchCard({ rule }: { rule: BuiltInRule }): ReactNode {
  const ruleSwitch = useRedirectRuleSwitch(rule.id);
  return (
    <>
      <Card isFlush>
        <SwitchRow
          label="Use this rule"
          description="Contacts this site, which sees your IP address and counts a click."
          {...ruleSwitch}
        />
      </Card>
      {ruleSwitch.disabled && <RedirectsOffNotice />}
    </>
  );
}

function ExampleCard({ rule }: { rule: BuiltInRule }): ReactNode {
  const { rewriter } = useAppModel();
  const link = useMemo(() => rewriter.rewriteExample(rule.example), [rewriter, rule]);
  const step = link?.steps.find(({ ruleId }) => ruleId === rule.id);
  return (
    <Card>
      <AppText role="heading" variant="row">
        Example
      </AppText>
      <ResultText text={step?.after ?? rule.example} />
      {step && <DiffRows rows={diffStep(step)} />}
    </Card>
  );
}

export function RuleDetailScreen({ route }: StackScreenProps<RootParams, 'RuleDetail'>): ReactNode {
  const rule = findBuiltInRule(route.params.ruleId);
  if (!rule) throw new Error(`Unknown built-in ruleId: ${route.params.ruleId}`);

  return (
    <Screen title="Built-in rule" isCompact leading={<BackButton />}>
      <ScreenScrollView>
        <Card>
          <Row>
            <RuleIdentity rule={rule} />
          </Row>
          <AppText color="onSurfaceVariant">{describeRule(rule)}</AppText>
        </Card>
        {rule.kind === 'followRedirect' && <RedirectSwitchCard rule={rule} />}
        <ExampleCard rule={rule} />
        <RuleTestCard ruleId={rule.id} />
        <RuleDefinition rule={rule} />
      </ScreenScrollView>
    </Screen>
  );
}
