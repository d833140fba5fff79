import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, IconButton } from 'react-native-paper';

import { SPACING, TARGET_SIZE, useColors } from '../theme';
import type { ColorRole } from '../theme';
import type { IconName } from './AppIcon';

interface ButtonProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  color?: ColorRole;
}

interface AppButtonProps extends ButtonProps {
  mode?: 'text' | 'outlined' | 'contained' | 'contained-tonal';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({ label, color, style, ...props }: AppButtonProps): ReactNode {
  const colors = useColors();
  const hasContainer = props.mode !== undefined && props.mode !== 'text';
  return (
    <Button
      {...props}
      accessibilityLabel={label}
      textColor={color && colors[color]}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={hasContainer && !props.icon && styles.label}
    >
      {label}
    </Button>
  );
}

interface AppIconButtonProps extends ButtonProps {
  icon: IconName;
  /** Overlaps the parent's padding, so that the target does not enlarge a row. */
  isInset?: boolean;
}

/** `label` is what a screen reader says. */
export function AppIconButton({
  label,
  color = 'onSurface',
  isInset,
  ...props
}: AppIconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <IconButton
      {...props}
      accessibilityLabel={label}
      iconColor={colors[color]}
      style={[styles.icon, isInset && styles.inset]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TARGET_SIZE / 2, maxWidth: '100%' },
  content: { minHeight: TARGET_SIZE },
  label: { marginHorizontal: SPACING.lg + SPACING.xs },
  icon: { width: TARGET_SIZE, height: TARGET_SIZE, borderRadius: TARGET_SIZE / 2, margin: 0 },
  inset: { margin: -SPACING.md },
});
