import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DRAFT_RULE_ID } from '../../hooks/useDraftRules';
import type { Step } from '../../lib/engine/types';
import { MANUAL_REMOVAL } from '../../lib/links/cleanedLink';
import { diffStep } from '../../lib/links/linkDiff';
import { useOpenRule } from '../navigation/useOpenRule';
import { SPACING, TARGET_SIZE } from '../theme';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/layout';
import { DiffRows } from './DiffRows';

interface RewriteChainProps {
  steps: Step[];
  /** The rule that the screen is about. Its steps are tagged "This rule". */
  currentRuleId?: string;
}

export function RewriteChain({ steps, currentRuleId }: RewriteChainProps): ReactNode {
  const openRule = useOpenRule();
  if (steps.length === 0) return null;
  return (
    <Column style={styles.chain}>
      {steps.map((step, index) => {
        const title = `${index + 1} · ${step.ruleName}`;
        const canOpen = ![currentRuleId, DRAFT_RULE_ID, MANUAL_REMOVAL.ruleId].includes(
          step.ruleId,
        );
        return (
          <Column key={step.before}>
            <TouchableRipple
              role={canOpen ? 'button' : undefined}
              accessibilityLabel={title}
              onPress={canOpen ? () => openRule(step.ruleId) : undefined}
            >
              <Row style={styles.heading}>
                <AppText variant="row" style={styles.title}>
                  {title}
                </AppText>
                {step.ruleId === currentRuleId && <Badge tone="primary" label="This rule" />}
                {canOpen && <AppIcon name="chevron-right" size={18} />}
              </Row>
            </TouchableRipple>
            <DiffRows rows={diffStep(step)} />
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  chain: { marginTop: -SPACING.sm },
  heading: { minHeight: TARGET_SIZE, paddingVertical: SPACING.xs },
  title: { flexShrink: 1 },
});
