import type { ReactNode } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { Notice } from '../../ui/Notice';

export function RedirectsOffNotice(): ReactNode {
  const navigation = useRootNavigation();
  const openSettings = (): void => navigation.popTo('Main', { screen: 'Settings' });
  return (
    <Notice
      tone="neutral"
      icon="link-variant-off"
      title="Short links aren't being expanded"
      description="These switches need Follow redirects to be on."
      actions={[{ label: 'Open Settings', onPress: openSettings }]}
    />
  );
}
