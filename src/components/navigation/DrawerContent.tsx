import { DrawerContentScrollView, DrawerItem } from '@react-navigation/drawer';
import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAppModel } from '../../hooks/useAppModel';
import { Logo } from '../shell/Logo';
import { SPACING, TEXT_STYLES, useColors } from '../theme';
import { AppIcon } from '../ui/AppIcon';
import type { IconName } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import type { DrawerParams } from './routes';

const DESTINATIONS: { route: keyof DrawerParams; label: string; icon: IconName }[] = [
  { route: 'Home', label: 'Home', icon: 'home-outline' },
  { route: 'Library', label: 'Library', icon: 'book-open-variant-outline' },
  { route: 'MyRules', label: 'My Rules', icon: 'playlist-edit' },
  { route: 'Activity', label: 'Activity', icon: 'history' },
  { route: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const colors = useColors();
  const { monitor, cleaner } = useAppModel();
  const isMonitoring = useStore(monitor.isMonitoring);

  return (
    <DrawerContentScrollView contentContainerStyle={styles.content}>
      <Row gap="md" style={styles.block}>
        <Logo size={40} />
        <AppText variant="title" maxFontSizeMultiplier={1.3}>
          Linkhusk
        </AppText>
      </Row>
      <Column grow>
        {DESTINATIONS.map(({ route, label, icon }) => {
          const isCurrent = state.routeNames[state.index] === route;
          return (
            <DrawerItem
              key={route}
              label={label}
              accessibilityLabel={label}
              focused={isCurrent}
              icon={() => (
                <AppIcon
                  name={icon}
                  size={24}
                  color={isCurrent ? 'onPrimaryContainer' : undefined}
                />
              )}
              labelStyle={styles.label}
              activeTintColor={colors.onPrimaryContainer}
              activeBackgroundColor={colors.primaryContainer}
              inactiveTintColor={colors.onSurface}
              onPress={() => {
                cleaner.dismissBanner();
                navigation.navigate(route);
                navigation.closeDrawer();
              }}
            />
          );
        })}
      </Column>
      <Row gap="md" style={styles.block}>
        <AppIcon
          name={isMonitoring ? 'shield-check' : 'pause-circle-outline'}
          color={isMonitoring ? 'added' : undefined}
        />
        <AppText color="onSurfaceVariant">
          {isMonitoring ? 'Monitoring on' : 'Monitoring paused'}
        </AppText>
      </Row>
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm },
  block: { padding: SPACING.lg },
  label: { ...TEXT_STYLES.row, fontWeight: 'normal' },
});
