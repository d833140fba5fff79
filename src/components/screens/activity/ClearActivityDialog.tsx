import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel } from '../../../hooks/useAppModel';
import { formatCount } from '../../../utils/text';
import { AppDialog } from '../../ui/AppDialog';

export function ClearActivityDialog(props: { title: string; onDismiss(): void }): ReactNode {
  const { activity, linkEvents, toasts } = useAppModel();
  const eventCount = useStore(activity.store, (events) => events.length);
  const clear = (): void =>
    toasts.reportFailure(linkEvents.clearLog(), "Couldn't clear your activity. Try again.");
  return (
    <AppDialog
      {...props}
      message={`This deletes ${formatCount(eventCount, 'saved link')} from this phone. It can't be undone.`}
      dismissLabel="Keep"
      action={{ label: 'Clear', isDestructive: true, onPress: clear }}
    />
  );
}
