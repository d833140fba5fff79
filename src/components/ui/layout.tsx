import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { SPACING } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, grow, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, justify, style, ...props }: RowProps): ReactNode {
  const rowStyle = [styles.row, wrap && styles.wrap, { justifyContent: justify }, style];
  return <Column {...props} gap={gap} style={rowStyle} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
