import { useState } from 'react';
import type { ReactNode } from 'react';

import { useAppModel, useSetting } from '../../../hooks/useAppModel';
import { formatCount } from '../../../utils/text';
import { useRootNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ActionRow, SwitchRow } from '../../ui/ListRow';
import { ClearActivityDialog } from '../activity/ClearActivityDialog';

export function PrivacyGroup(): ReactNode {
  const { settings, activity, toasts } = useAppModel();
  const navigation = useRootNavigation();
  const keepLog = useSetting('keepLog');
  const followRedirectsAllowed = useSetting('followRedirectsAllowed');
  const excludedCount = useSetting('excludedHosts').length;
  const [isOfferingClear, setIsOfferingClear] = useState(false);

  async function setKeepLog(value: boolean): Promise<void> {
    await settings.change({ keepLog: value });
    setIsOfferingClear(!value && activity.store.getState().length > 0);
  }

  return (
    <>
      <RowGroup title="Privacy">
        <SwitchRow
          label="Keep activity log"
          description="Saves cleaned links on this phone only."
          value={keepLog}
          onChange={(value) => toasts.reportFailure(setKeepLog(value))}
        />
        <SwitchRow
          label="Follow redirects"
          description="Expands short links by asking the shortener, which sees your IP address and counts a click."
          value={followRedirectsAllowed}
          onChange={(value) => toasts.reportFailure(settings.setFollowRedirectsAllowed(value))}
        />
        <ActionRow
          label="Sites to leave alone"
          description={excludedCount === 0 ? 'None' : formatCount(excludedCount, 'site')}
          onPress={() => navigation.navigate('ExcludedHosts')}
        />
      </RowGroup>
      {isOfferingClear && (
        <ClearActivityDialog
          title="Clear saved activity too?"
          onDismiss={() => setIsOfferingClear(false)}
        />
      )}
    </>
  );
}
