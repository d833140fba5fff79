import type { ReactNode } from 'react';

import { useAppModel } from '../../../hooks/useAppModel';
import { useRootNavigation } from '../../navigation/routes';
import { Screen, ScreenScrollView } from '../../shell/Screen';
import { StorageNotice } from '../../shell/StorageNotice';
import { RowGroup } from '../../ui/Card';
import { ActionRow } from '../../ui/ListRow';
import { MonitoringGroup } from './MonitoringGroup';
import { NotificationGroup } from './NotificationGroup';
import { PrivacyGroup } from './PrivacyGroup';
import { RuleTransferGroup } from './RuleTransferGroup';

export function SettingsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const { appVersion } = useAppModel().services.system;
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <StorageNotice />
        <MonitoringGroup />
        <NotificationGroup />
        <PrivacyGroup />
        <RuleTransferGroup />
        <RowGroup title="About">
          <ActionRow
            label="About Linkhusk"
            description={`Version ${appVersion}, privacy and credits`}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
