import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel, useSetting } from '../../../hooks/useAppModel';
import { RowGroup } from '../../ui/Card';
import { ActionRow, SwitchRow } from '../../ui/ListRow';

export function NotificationGroup(): ReactNode {
  const { services, notifier, toasts } = useAppModel();
  const notify = useSetting('notify');
  const permission = useStore(notifier.permission);
  const isBlocked = permission === 'blocked';
  const openAppSettings = (): void =>
    toasts.reportFailure(services.system.openAppSettings(), "Couldn't open system settings.");

  return (
    <RowGroup title="Notifications">
      <SwitchRow
        label="Show notifications"
        description={isBlocked ? 'Blocked in system settings' : 'Silent, and never shows the link.'}
        descriptionColor={isBlocked ? 'warning' : undefined}
        value={notify && permission === 'granted'}
        disabled={isBlocked}
        onChange={(value) => toasts.reportFailure(notifier.setNotify(value))}
      />
      {isBlocked && (
        <ActionRow label="Open system settings" icon="open-in-new" onPress={openAppSettings} />
      )}
    </RowGroup>
  );
}
