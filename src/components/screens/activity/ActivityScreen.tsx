import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel, useSetting } from '../../../hooks/useAppModel';
import { useLatestEvents } from '../../../hooks/useLinkEvents';
import type { DrawerParams } from '../../navigation/routes';
import { Screen, ScreenScrollView } from '../../shell/Screen';
import { AppButton } from '../../ui/AppButton';
import { EmptyState } from '../../ui/EmptyState';
import { ActivityList } from './ActivityList';
import { ClearActivityDialog } from './ClearActivityDialog';

export function ActivityScreen({
  navigation,
  route,
}: DrawerScreenProps<DrawerParams, 'Activity'>): ReactNode {
  const events = useLatestEvents(useStore(useAppModel().activity.store));
  const isLogOn = useSetting('keepLog');
  const [isConfirming, setIsConfirming] = useState(false);
  const highlightedEventId = route.params?.highlightedEventId;
  const openSettings = (): void => navigation.navigate('Settings');

  return (
    <Screen
      title="Activity"
      trailing={
        events.length > 0 && <AppButton label="Clear all" onPress={() => setIsConfirming(true)} />
      }
    >
      {events.length > 0 ? (
        // A new key resets the search and the scroll position, so the highlighted entry shows.
        <ActivityList
          key={highlightedEventId}
          events={events}
          highlightedEventId={highlightedEventId}
          onOpenSettings={openSettings}
        />
      ) : (
        <ScreenScrollView>
          {isLogOn ? (
            <EmptyState
              icon="history"
              title="No links cleaned yet"
              description="Copy a link and open Linkhusk. What was removed from it shows up here."
            />
          ) : (
            <EmptyState
              icon="eye-off-outline"
              title="The activity log is off"
              description="Links are still cleaned, but none is saved on this phone."
            >
              <AppButton mode="outlined" label="Open Settings" onPress={openSettings} />
            </EmptyState>
          )}
        </ScreenScrollView>
      )}
      {isConfirming && (
        <ClearActivityDialog title="Clear all activity?" onDismiss={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}
