import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel, useSetting } from '../../../hooks/useAppModel';
import { useLastCleanedEvent } from '../../../hooks/useLinkEvents';
import { Notice } from '../../ui/Notice';

/** Appears after a first cleaned link, so the system prompt never shows at first launch. */
export function NotificationOffer(): ReactNode {
  const { notifier, toasts } = useAppModel();
  const isUndetermined = useStore(notifier.permission) === 'undetermined';
  const isEnabled = useSetting('notify');
  const hasCleanedLink = useLastCleanedEvent() !== undefined;
  if (!isUndetermined || !isEnabled || !hasCleanedLink) return null;

  return (
    <Notice
      tone="neutral"
      icon="bell-outline"
      title="Get a notification for each cleaned link?"
      description="It's silent, and never shows the link itself."
      actions={[
        { label: 'Not now', onPress: () => toasts.reportFailure(notifier.setNotify(false)) },
        { label: 'Turn on', onPress: () => toasts.reportFailure(notifier.setNotify(true)) },
      ]}
    />
  );
}
