import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RADIUS, SPACING, useColors } from '../theme';

/** A panel docked to the bottom of a `Screen`, above the home bar or the keyboard. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const { surface, outlineVariant } = useColors();
  return (
    <SafeAreaView
      edges={['bottom']}
      style={[styles.bar, { backgroundColor: surface, borderColor: outlineVariant }]}
    >
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxHeight: '70%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    marginHorizontal: -StyleSheet.hairlineWidth,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});
