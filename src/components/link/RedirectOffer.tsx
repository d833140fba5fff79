import type { ReactNode } from 'react';

import { useAppModel } from '../../hooks/useAppModel';
import type { CleanedLink } from '../../lib/links/cleanedLink';
import { getSite } from '../../utils/hostnames';
import { Notice } from '../ui/Notice';

interface RedirectOfferProps {
  link: CleanedLink;
  /** Called once the master switch is on. */
  onAccept(): void;
}

export function RedirectOffer({ link, onAccept }: RedirectOfferProps): ReactNode {
  const { settings, toasts } = useAppModel();
  const site = getSite(link.result);
  const decline = (): void => toasts.reportFailure(settings.setFollowRedirectsAllowed(false));
  const accept = (): void =>
    toasts.reportFailure(settings.setFollowRedirectsAllowed(true).then(onAccept));

  return (
    <Notice
      tone="primary"
      icon="link-variant"
      title="This is a short link"
      description={`To see where it leads, Linkhusk sends it to ${site}. That site sees your IP address and counts a click. No cookies are sent.`}
      actions={[
        { label: 'No thanks', onPress: decline },
        { label: 'Expand short links', onPress: accept },
      ]}
    />
  );
}
