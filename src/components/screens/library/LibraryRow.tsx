import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useRedirectRuleSwitch } from '../../../hooks/useRedirectRuleSwitch';
import type { BuiltInRule } from '../../../lib/rules/builtInRule';
import { useOpenRule } from '../../navigation/useOpenRule';
import { RADIUS, ROW_MIN_HEIGHT, SPACING, useColors } from '../../theme';
import { AppIcon } from '../../ui/AppIcon';
import { AppSwitch } from '../../ui/AppSwitch';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';
import { AVATAR_SIZE } from '../../ui/LetterAvatar';
import { RuleIdentity } from './RuleIdentity';

const SKELETON_ROW_COUNT = 8;

function RuleSwitch({ rule }: { rule: BuiltInRule }): ReactNode {
  return <AppSwitch label={`Use ${rule.name}`} {...useRedirectRuleSwitch(rule.id)} />;
}

export const LibraryRow = memo(function LibraryRow(props: {
  rule: BuiltInRule;
  query: string;
}): ReactNode {
  const { rule } = props;
  const openRule = useOpenRule();
  const borderColor = useColors().outlineVariant;
  return (
    <Row testID="library-row" gap="xs" style={[styles.row, { borderColor }]}>
      <TouchableRipple role="button" style={styles.target} onPress={() => openRule(rule.id)}>
        <RuleIdentity {...props} />
      </TouchableRipple>
      <Column gap="xs" style={styles.status}>
        <AppIcon name="lock-outline" size={16} />
        {rule.kind === 'followRedirect' ? (
          <RuleSwitch key={rule.id} rule={rule} />
        ) : (
          <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            Always on
          </AppText>
        )}
      </Column>
    </Row>
  );
});

export function LibrarySkeleton(): ReactNode {
  const fill = { backgroundColor: useColors().surfaceVariant };
  return (
    <Column accessible accessibilityLabel="Loading rules">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md" style={styles.skeletonRow}>
          <View style={[styles.skeletonAvatar, fill]} />
          <Column grow gap="sm">
            <View style={[styles.skeletonLine, fill, { width: '60%' }]} />
            <View style={[styles.skeletonLine, fill, { width: '40%' }]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    paddingRight: SPACING.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  target: { flex: 1, flexDirection: 'row', paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  status: { alignItems: 'flex-end' },
  skeletonRow: { padding: SPACING.lg },
  skeletonAvatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADIUS.input },
  skeletonLine: { height: SPACING.md, borderRadius: RADIUS.chip },
});
