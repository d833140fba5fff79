import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppModel } from '../../hooks/useAppModel';
import { getLinkStatus } from '../../lib/links/cleanedLink';
import type { RewriteEvent } from '../../lib/links/cleanedLink';
import { SPACING } from '../theme';
import { Column, Row } from '../ui/layout';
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
      <LinkNotice link={event} onExpand={() => void linkEvents.expand(event)} />
      {getLinkStatus(event) !== 'resolving' && <RemainingParams event={event} />}
      {event.steps.length > 0 && (
        <Row wrap style={styles.footer}>
          <ShorterLabel link={event} />
          <LeaveSiteAloneButton link={event} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { marginVertical: -SPACING.sm, rowGap: 0 } });
