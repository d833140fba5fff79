import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppModel } from '../../hooks/useAppModel';
import { describeSaveError } from '../../lib/customRules/customRule';
import { UNDO_DURATION_MS } from '../../lib/customRules/ruleDeletion';
import type { Toast } from '../../lib/stores/toastStore';
import { formatCount } from '../../utils/text';
import { RADIUS, SPACING } from '../theme';

const TOAST_DURATION_MS = 4000;

interface AppSnackbarProps extends Omit<Toast, 'id'> {
  duration: number;
  onDismiss(): void;
}

function AppSnackbar({ message, ...props }: AppSnackbarProps): ReactNode {
  useAnnouncement(message);
  return (
    <Snackbar {...props} visible wrapperStyle={styles.wrapper} style={styles.snackbar}>
      {message}
    </Snackbar>
  );
}

/** The current toast and the Undo of a rule deletion, stacked above every screen. */
export function Snackbars(): ReactNode {
  const { toasts, ruleDeletion } = useAppModel();
  const toast = useStore(toasts.store);
  const deletion = useStore(ruleDeletion.store);
  const { bottom } = useSafeAreaInsets();

  function undoDeletion(): void {
    ruleDeletion.undo().catch((error: unknown) => toasts.show(describeSaveError(error)));
  }

  return (
    <View style={[styles.container, { bottom }]}>
      {toast && (
        <AppSnackbar
          key={toast.id}
          message={toast.message}
          action={toast.action}
          duration={TOAST_DURATION_MS}
          onDismiss={() => toasts.dismiss()}
        />
      )}
      {deletion && (
        <AppSnackbar
          message={`${formatCount(deletion.ruleIds.length, 'rule')} deleted`}
          action={{ label: 'Undo', onPress: undoDeletion }}
          duration={UNDO_DURATION_MS}
          // `RuleDeletion` ends the undo period itself, and keeps it open after a failed Undo.
          onDismiss={() => undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'box-none',
  },
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.input, marginTop: 0 },
});
