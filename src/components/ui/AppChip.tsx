import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';

import { FONTS, RADIUS, SPACING, TEXT_STYLES, useColors } from '../theme';
import type { IconName } from './AppIcon';

interface AppChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isCode?: boolean;
  isSelected?: boolean;
  onPress?(): void;
}

/** 32 dp tall, with a hit area of 48 dp. */
export function AppChip({ label, isCode, isSelected, ...props }: AppChipProps): ReactNode {
  const colors = useColors();
  return (
    <Chip
      {...props}
      compact
      selected={isSelected}
      showSelectedCheck={false}
      selectedColor={isSelected ? colors.onPrimary : colors.onSurface}
      hitSlop={{ top: SPACING.sm, bottom: SPACING.sm }}
      accessibilityRole={props.onPress ? 'button' : 'text'}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
      ]}
      textStyle={[styles.label, isCode && styles.code]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.chip, maxWidth: '100%' },
  label: { ...TEXT_STYLES.captionStrong, marginVertical: 7, flexShrink: 1 },
  code: { fontFamily: FONTS.mono },
});
