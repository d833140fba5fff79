import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import { AppIcon } from './AppIcon';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { Column } from './layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <View style={[styles.tile, { backgroundColor: useColors().primaryContainer }]}>
        <AppIcon name={icon} size={36} color="onPrimaryContainer" />
      </View>
      <Column gap="xs" style={styles.texts}>
        <AppText role="heading" variant="heading" numberOfLines={4} style={styles.text}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.text}>
          {description}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: SPACING.xl },
  tile: { padding: SPACING.lg + SPACING.xs, borderRadius: RADIUS.sheet },
  texts: { alignSelf: 'stretch' },
  text: { textAlign: 'center' },
});
