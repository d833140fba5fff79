import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCanExpand } from '../../hooks/useCanExpand';
import { useRedirectOffer } from '../../hooks/useRedirectOffer';
import type { CleanedLink } from '../../lib/links/cleanedLink';
import { Notice } from '../ui/Notice';
import { describeLink, describeProtection, describeShortLink } from './linkMessages';
import { RedirectOffer } from './RedirectOffer';

interface LinkNoticeProps {
  link: CleanedLink;
  onExpand(): void;
}

/** What the steps of a link do not show: its redirect, its protection, or that it was clean. */
export function LinkNotice({ link, onExpand }: LinkNoticeProps): ReactNode {
  const canExpand = useCanExpand(link);
  const hasOffer = useRedirectOffer(link);
  const content = describeLink(link) ?? describeProtection(link) ?? describeShortLink(link);
  useAnnouncement(content?.title);

  if (hasOffer) return <RedirectOffer link={link} onAccept={onExpand} />;
  if (!content) return null;
  const status = link.redirect?.status;
  const action = { label: status === 'unresolved' ? 'Retry' : 'Expand', onPress: onExpand };
  return <Notice {...content} actions={canExpand && status !== 'resolving' ? [action] : []} />;
}
