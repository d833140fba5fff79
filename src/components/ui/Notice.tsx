import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { RADIUS, SPACING, TONES, useColors } from '../theme';
import type { Tone } from '../theme';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './layout';

export interface NoticeContent {
  tone: Tone;
  icon: IconName | 'spinner';
  title: string;
  description?: string;
}

export interface NoticeAction {
  label: string;
  onPress(): void;
}

interface NoticeProps extends NoticeContent {
  actions?: NoticeAction[];
  trailing?: ReactNode;
}

/** An inline message in a tinted box, with optional text buttons. */
export function Notice({
  tone,
  icon,
  title,
  description,
  actions = [],
  trailing,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { text, fill } = TONES[tone];
  return (
    <Column style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Row gap="xs" style={styles.top}>
        <Row grow gap="md" style={[styles.top, styles.message]}>
          {icon === 'spinner' ? (
            <ActivityIndicator size={22} color={colors[text]} />
          ) : (
            <AppIcon name={icon} color={text} />
          )}
          <Column grow>
            <AppText variant="bodyStrong" color={text}>
              {title}
            </AppText>
            {description !== undefined && (
              <AppText variant="caption" color={text}>
                {description}
              </AppText>
            )}
          </Column>
        </Row>
        {trailing}
      </Row>
      {actions.length > 0 && (
        <Row wrap gap="xs" justify="flex-end" style={styles.actions}>
          {actions.map((action) => (
            <AppButton key={action.label} color={text} {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.input },
  top: { alignItems: 'flex-start' },
  message: { padding: SPACING.md },
  actions: { marginTop: -SPACING.md, paddingHorizontal: SPACING.xs, rowGap: 0 },
});
