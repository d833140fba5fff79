import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel } from '../../../hooks/useAppModel';
import { useNow } from '../../../hooks/useNow';
import { getCountForDay } from '../../../lib/stores/dailyCountStore';
import { formatNumber } from '../../../utils/text';
import { TONES } from '../../theme';
import { AppSwitch } from '../../ui/AppSwitch';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';

export function MonitoringCard(): ReactNode {
  const model = useAppModel();
  const isMonitoring = useStore(model.monitor.isMonitoring);
  const todayCount = getCountForDay(useStore(model.dailyCount.store), useNow());
  const { text, fill } = isMonitoring ? TONES.primary : TONES.neutral;

  return (
    <Card fill={fill}>
      <Row gap="md">
        <Column grow>
          <AppText variant="row" color={text}>
            {isMonitoring ? 'Monitoring is on' : 'Paused'}
          </AppText>
          <AppText color={text}>
            {isMonitoring ? 'Cleans links when you open the app' : 'Copied links stay as they are'}
          </AppText>
          <AppText variant="bodyStrong" color={text}>
            {formatNumber(todayCount)} cleaned today
          </AppText>
        </Column>
        <AppSwitch
          label="Monitoring"
          value={isMonitoring}
          onChange={(value) => model.setMonitoring(value)}
        />
      </Row>
    </Card>
  );
}
