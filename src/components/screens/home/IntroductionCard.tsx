import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppModel, useSetting } from '../../../hooks/useAppModel';
import type { SystemService } from '../../../lib/services';
import { SPACING } from '../../theme';
import { AppButton } from '../../ui/AppButton';
import { AppIcon } from '../../ui/AppIcon';
import type { IconName } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';

const TIPS: Record<SystemService['platform'], { icon: IconName; text: string }[]> = {
  android: [
    {
      icon: 'content-copy',
      text: 'Copy a link, open Linkhusk, then paste. Android shows the clipboard only to the app on screen.',
    },
    {
      icon: 'share-variant-outline',
      text: 'Quicker: share a link to Linkhusk, or add its tile to Quick Settings.',
    },
  ],
  ios: [
    {
      icon: 'content-copy',
      text: 'Copy a link, open Linkhusk and tap Allow Paste. iOS shows the clipboard only to the app on screen.',
    },
    {
      icon: 'export-variant',
      text: 'Quicker: share a link to Linkhusk, or touch and hold its icon.',
    },
  ],
};

export function IntroductionCard(): ReactNode {
  const { services, settings, toasts } = useAppModel();
  const dismiss = (): void => toasts.reportFailure(settings.change({ hasSeenIntroduction: true }));
  if (useSetting('hasSeenIntroduction')) return null;

  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" variant="row">
          How it works
        </AppText>
        <AppButton label="Got it" onPress={dismiss} />
      </Row>
      {TIPS[services.system.platform].map(({ icon, text }) => (
        <Row key={icon} gap="md" style={styles.tip}>
          <AppIcon name={icon} color="primary" />
          <Column grow>
            <AppText color="onSurfaceVariant">{text}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  tip: { alignItems: 'flex-start' },
});
