import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from '../../shell/Screen';
import { StorageNotice } from '../../shell/StorageNotice';
import { IntroductionCard } from './IntroductionCard';
import { LastCleanedCard } from './LastCleanedCard';
import { ManualCleanCard } from './ManualCleanCard';
import { MonitoringCard } from './MonitoringCard';
import { NotificationOffer } from './NotificationOffer';

export function HomeScreen(): ReactNode {
  return (
    <Screen title="Linkhusk">
      <ScreenScrollView>
        <StorageNotice />
        <MonitoringCard />
        <IntroductionCard />
        <ManualCleanCard />
        <LastCleanedCard />
        <NotificationOffer />
      </ScreenScrollView>
    </Screen>
  );
}
