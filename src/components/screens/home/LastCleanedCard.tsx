import { useMemo } from 'react';
import type { ReactNode } from 'react';

import { useAppModel } from '../../../hooks/useAppModel';
import { useLastCleanedEvent } from '../../../hooks/useLinkEvents';
import { useNow } from '../../../hooks/useNow';
import type { RewriteEvent } from '../../../lib/links/cleanedLink';
import { formatAge } from '../../../utils/dates';
import { CopyButton } from '../../link/CopyButton';
import { LeaveSiteAloneButton } from '../../link/LeaveSiteAloneButton';
import { RemainingParams } from '../../link/RemainingParams';
import { UrlDiff } from '../../link/UrlDiff';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';

const EXAMPLE_URL = 'https://shop.example/item?id=5&utm_source=mail&fbclid=abc';

function ExampleCard(): ReactNode {
  const { rewriter } = useAppModel();
  const link = useMemo(() => rewriter.rewriteExample(EXAMPLE_URL), [rewriter]);
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="row">
          What gets removed
        </AppText>
        <Badge tone="neutral" label="Example" />
      </Row>
      {link && <UrlDiff link={link} />}
    </Card>
  );
}

function EventCard({ event }: { event: RewriteEvent }): ReactNode {
  const now = useNow();
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="row">
          Last cleaned
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatAge(new Date(event.at), now)}
        </AppText>
      </Row>
      <UrlDiff link={event} />
      <RemainingParams event={event} />
      <Row wrap gap="xl" style={{ rowGap: 0 }}>
        <LeaveSiteAloneButton link={event} />
        <CopyButton mode="outlined" label="Copy" text={event.result} style={{ flexGrow: 1 }} />
      </Row>
    </Card>
  );
}

export function LastCleanedCard(): ReactNode {
  const event = useLastCleanedEvent();
  return event ? <EventCard key={event.id} event={event} /> : <ExampleCard />;
}
