import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Row } from './layout';

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface AppDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  dismissLabel?: string;
  /** Pressing it also calls `onDismiss`. */
  action?: DialogAction;
  onDismiss(): void;
}

/** Open for as long as it is rendered. */
export function AppDialog({
  title,
  message,
  children,
  dismissLabel = 'Cancel',
  action,
  onDismiss,
}: AppDialogProps): ReactNode {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <ScrollView contentContainerStyle={styles.content}>
          {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
        </ScrollView>
        <Row wrap justify="flex-end" style={styles.actions}>
          <AppButton label={dismissLabel} onPress={onDismiss} />
          {action && (
            <AppButton
              label={action.label}
              color={action.isDestructive ? 'error' : undefined}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </Row>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet, maxHeight: '85%' },
  title: { marginHorizontal: SPACING.xl, marginBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  actions: { padding: SPACING.md },
});
