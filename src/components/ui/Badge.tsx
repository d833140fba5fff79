import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, useColors } from '../theme';
import type { Tone } from '../theme';
import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      <AppText variant="captionStrong" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
  },
});
