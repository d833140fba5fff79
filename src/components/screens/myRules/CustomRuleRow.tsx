import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityActionEvent } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Sortable from 'react-native-sortables';

import { useAppModel } from '../../../hooks/useAppModel';
import type { CustomRule } from '../../../lib/customRules/customRule';
import { useRootNavigation } from '../../navigation/routes';
import { ROW_MIN_HEIGHT, SPACING, TARGET_SIZE } from '../../theme';
import { AppIcon } from '../../ui/AppIcon';
import { AppSwitch } from '../../ui/AppSwitch';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'select', label: 'Select' },
];

interface CustomRuleRowProps {
  rule: CustomRule;
  isSelecting: boolean;
  isSelected: boolean;
  onToggleSelected(ruleId: string): void;
}

function RuleSummary({ rule }: { rule: CustomRule }): ReactNode {
  return (
    <Column grow style={styles.summary}>
      <AppText
        variant="row"
        color={rule.enabled ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={2}
      >
        {rule.name}
      </AppText>
      <Row>
        {!rule.enabled && !rule.isTooSlow && <Badge tone="neutral" label="Off" />}
        <AppText variant="code" color="onSurfaceVariant" numberOfLines={1} style={styles.fill}>
          {rule.pattern}
        </AppText>
      </Row>
      {rule.isTooSlow && (
        <Row>
          <Badge tone="warning" label="Turned off: too slow" />
        </Row>
      )}
    </Column>
  );
}

export const CustomRuleRow = memo(function CustomRuleRow({
  rule,
  isSelecting,
  isSelected,
  onToggleSelected,
}: CustomRuleRowProps): ReactNode {
  const { customRules, toasts } = useAppModel();
  const navigation = useRootNavigation();
  const toggleSelected = (): void => onToggleSelected(rule.id);
  const openEditor = (): void => navigation.navigate('RuleEditor', { ruleId: rule.id });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'select') return toggleSelected();
    const offset = nativeEvent.actionName === 'moveUp' ? -1 : 1;
    toasts.reportFailure(customRules.move(rule.id, rule.position + offset));
  }

  return (
    <Card
      isFlush
      testID="custom-rule-row"
      fill={isSelected ? 'primaryContainer' : 'surface'}
      style={styles.row}
    >
      {!isSelecting && (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <AppIcon name="drag-vertical" size={24} />
          </View>
        </Sortable.Handle>
      )}
      <TouchableRipple
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityLabel={rule.name}
        accessibilityHint={rule.isTooSlow ? 'Turned off: too slow' : undefined}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.fill}
        onPress={isSelecting ? toggleSelected : openEditor}
        onLongPress={toggleSelected}
      >
        <View style={styles.row}>
          {isSelecting && (
            <View style={styles.handle}>
              <AppIcon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={24}
                color={isSelected ? 'primary' : undefined}
              />
            </View>
          )}
          <RuleSummary rule={rule} />
        </View>
      </TouchableRipple>
      {!isSelecting && (
        <View style={styles.switch}>
          <AppSwitch
            label={`Use ${rule.name}`}
            value={rule.enabled}
            onChange={(enabled) => toasts.reportFailure(customRules.setEnabled([rule.id], enabled))}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  handle: {
    width: TARGET_SIZE,
    height: ROW_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { paddingVertical: SPACING.md, paddingRight: SPACING.md, gap: 2 },
  switch: { paddingRight: SPACING.lg },
});
