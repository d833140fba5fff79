import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import { AppText } from './AppText';

export function CodeBlock({ children }: { children: string }): ReactNode {
  return (
    <View style={[styles.block, { backgroundColor: useColors().background }]}>
      <AppText variant="code" selectable>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { borderRadius: RADIUS.input, padding: SPACING.md } });
