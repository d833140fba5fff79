import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { DRAFT_RULE_ID, useDraftRules } from '../../../hooks/useDraftRules';
import { useRuleTest } from '../../../hooks/useRuleTest';
import type { RuleTestResult } from '../../../hooks/useRuleTest';
import type { RuleDraft } from '../../../lib/customRules/ruleDraft';
import { REGEX_TIME_LIMIT_MS } from '../../../lib/engine/customRuleRunner';
import { isRuleApplied } from '../../../lib/links/cleanedLink';
import { formatCount } from '../../../utils/text';
import { REJECTION_MESSAGES } from '../../link/linkMessages';
import { RuleTestChain } from '../../link/RuleTestChain';
import { UrlText } from '../../link/UrlText';
import { BottomBar } from '../../shell/BottomBar';
import { SPACING } from '../../theme';
import type { ColorRole } from '../../theme';
import { AppIconButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';
import { TextField } from '../../ui/TextField';

interface TestDockProps {
  /** Null while the draft cannot run. */
  draft: RuleDraft | null;
  ruleId?: string;
  initialUrl: string;
}

function describeResult(result: RuleTestResult, hasDraft: boolean): [string, ColorRole] {
  if (result.status === 'invalid') return [REJECTION_MESSAGES.noLink, 'error'];
  if (result.status !== 'done') return ['Paste a link to try this rule on it', 'onSurfaceVariant'];
  if (!hasDraft) return ["Result without this rule, which isn't valid yet", 'onSurfaceVariant'];
  if (result.timedOutRuleIds.includes(DRAFT_RULE_ID)) {
    return [`Too slow: this pattern needs more than ${REGEX_TIME_LIMIT_MS} ms`, 'warning'];
  }
  return isRuleApplied(result.link, DRAFT_RULE_ID)
    ? [`Result after ${formatCount(result.link.steps.length, 'step')}`, 'added']
    : ["This rule doesn't change that link", 'warning'];
}

/** The test field and its final URL. It stays above the keyboard and expands to show the chain. */
export function TestDock({ draft, ruleId, initialUrl }: TestDockProps): ReactNode {
  const [text, setText] = useState(initialUrl);
  const [isExpanded, setIsExpanded] = useState(false);
  const test = useRuleTest(text, useDraftRules(draft, ruleId));
  const link = test.result.status === 'done' ? test.result.link : null;
  const [status, statusColor] = describeResult(test.result, draft !== null);
  const hasChain = link !== null && (link.steps.length > 0 || !!(link.redirect ?? link.protection));

  function toggleChain(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <BottomBar>
      <Column style={styles.field}>
        <TextField
          kind="code"
          label="Test link"
          icon="flask-outline"
          isLabelHidden
          isClearable
          placeholder="Test link"
          value={text}
          onChangeText={setText}
        />
      </Column>
      <Row gap="xs">
        <Column grow aria-live="polite" style={styles.result}>
          <AppText variant="captionStrong" color={statusColor}>
            {status}
          </AppText>
          {link && <UrlText testID="test-result" href={link.result} selectable numberOfLines={2} />}
        </Column>
        {hasChain && (
          <AppIconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={isExpanded ? 'Hide steps' : 'Show steps'}
            onPress={toggleChain}
          />
        )}
      </Row>
      {hasChain && isExpanded && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.result}>
          <RuleTestChain test={test} ruleId={DRAFT_RULE_ID} />
        </ScrollView>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.sm },
  result: { paddingVertical: SPACING.sm },
});
