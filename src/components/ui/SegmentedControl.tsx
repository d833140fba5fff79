import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING, TARGET_SIZE, useColors } from '../theme';
import { AppText } from './AppText';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Wraps at large font sizes and on narrow screens, where Paper's segments cut their labels. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: colors.background }]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isChecked}
            style={[
              styles.segment,
              isChecked && {
                backgroundColor: colors.primaryContainer,
                borderColor: colors.primary,
              },
            ]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="bodyStrong"
              color={isChecked ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            >
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.input },
  segment: {
    flexGrow: 1,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
