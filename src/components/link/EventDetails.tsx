import type { ReactNode } from 'react';

import { useAppModel } from '../../hooks/useAppModel';
import { getLinkStatus } from '../../lib/links/cleanedLink';
import type { RewriteEvent } from '../../lib/links/cleanedLink';
import { Column } from '../ui/layout';
import { LeaveSiteAloneButton } from './LeaveSiteAloneButton';
import { LinkNotice } from './LinkNotice';
import { RemainingParams } from './RemainingParams';
import { RewriteChain } from './RewriteChain';
import { ShorterLabel } from './UrlDiff';

/** The chain of an event, and everything the user can do to its result. */
export function EventDetails({ event }: { event: RewriteEvent }): ReactNode {
  const { linkEvents } = useAppModel();
  return (
    <Column gap="md">
      <RewriteChain steps={event.steps} />
      <ShorterLabel link={event} />
      <LinkNotice link={event} onExpand={() => void linkEvents.expand(event)} />
      {getLinkStatus(event) !== 'resolving' && <RemainingParams event={event} />}
      <LeaveSiteAloneButton link={event} />
    </Column>
  );
}
