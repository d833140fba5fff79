import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel, useSetting } from '../../../hooks/useAppModel';
import { RowGroup } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';

export function MonitoringGroup(): ReactNode {
  const { services, settings, notifier, toasts } = useAppModel();
  const monitorOnLaunch = useSetting('monitorOnLaunch');
  const startAtBoot = useSetting('startAtBoot');
  const isBlocked = useStore(notifier.permission) === 'blocked';

  return (
    <RowGroup title="Monitoring">
      <SwitchRow
        label="Monitor clipboard on launch"
        description="Starts with monitoring on. Links are cleaned only while Linkhusk is on screen."
        value={monitorOnLaunch}
        onChange={(value) => toasts.reportFailure(settings.change({ monitorOnLaunch: value }))}
      />
      {services.system.platform === 'android' ? (
        <SwitchRow
          label="Start at device start-up"
          description={
            isBlocked
              ? 'Needs notifications, which are blocked for Linkhusk.'
              : 'Keeps a silent “Tap to clean your clipboard” notification that opens the app. Android lets no app read the clipboard in the background.'
          }
          value={startAtBoot}
          disabled={isBlocked && !startAtBoot}
          onChange={(value) => toasts.reportFailure(notifier.setStartAtBoot(value))}
        />
      ) : (
        <ListRow
          label="Cleaning in one tap"
          description="iOS doesn't let apps start on their own or read the clipboard in the background. Touch and hold the Linkhusk icon, or make a shortcut that opens linkhusk://clean."
        />
      )}
    </RowGroup>
  );
}
