import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { useAppModel } from '../../../hooks/useAppModel';
import { useCanExpand } from '../../../hooks/useCanExpand';
import { useCopy } from '../../../hooks/useCopy';
import { getLinkStatus } from '../../../lib/links/cleanedLink';
import type { RewriteEvent } from '../../../lib/links/cleanedLink';
import { formatTime } from '../../../utils/dates';
import { getSite } from '../../../utils/hostnames';
import { CopyButton } from '../../link/CopyButton';
import { EventDetails } from '../../link/EventDetails';
import { UNRESOLVED_LABEL } from '../../link/linkMessages';
import { RuleChips } from '../../link/UrlDiff';
import { ResultText, UrlText } from '../../link/UrlText';
import { SPACING, useColors } from '../../theme';
import { AppButton, AppIconButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';

interface ActivityRowProps {
  event: RewriteEvent;
  isHighlighted: boolean;
  isExpanded: boolean;
  /** Called with the event's id to expand the row, and with undefined to collapse it. */
  onExpand(eventId: string | undefined): void;
}

function EventSummary({ event }: { event: RewriteEvent }): ReactNode {
  const { toasts } = useAppModel();
  const copyText = useCopy();
  const site = getSite(event.result);
  const time = formatTime(new Date(event.at));

  async function copyResult(): Promise<void> {
    if (await copyText(event.result)) toasts.show('Copied');
  }

  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={`Copy ${site} link from ${time}`}
      onPress={() => void copyResult()}
    >
      <Column style={styles.summary}>
        <Row justify="space-between" style={styles.title}>
          <AppText variant="row" numberOfLines={1} style={styles.shrink}>
            {site}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {time}
          </AppText>
        </Row>
        <UrlText href={event.result} numberOfLines={1} />
        {event.steps.length > 0 && (
          <AppText variant="code" color="onSurfaceVariant" numberOfLines={1} style={styles.struck}>
            {event.original}
          </AppText>
        )}
      </Column>
    </TouchableRipple>
  );
}

export const ActivityRow = memo(function ActivityRow({
  event,
  isHighlighted,
  isExpanded,
  onExpand,
}: ActivityRowProps): ReactNode {
  const { linkEvents } = useAppModel();
  const { primary } = useColors();
  const status = getLinkStatus(event);
  const canRetry = useCanExpand(event) && status === 'unresolved' && !isExpanded;

  return (
    <Card isFlush style={isHighlighted && { borderColor: primary, borderWidth: 2 }}>
      <EventSummary event={event} />
      <Row gap="xs" style={styles.footer}>
        <Row grow wrap style={styles.chips}>
          {status === 'unresolved' && <Badge tone="warning" label={UNRESOLVED_LABEL} />}
          {status === 'resolving' && <Badge tone="primary" label="Expanding…" />}
          <RuleChips link={event} />
        </Row>
        {canRetry && <AppButton label="Retry" onPress={() => void linkEvents.expand(event)} />}
        <AppIconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Hide steps' : 'Show steps'}
          color="onSurfaceVariant"
          onPress={() => onExpand(isExpanded ? undefined : event.id)}
        />
      </Row>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          <Divider />
          <ResultText text={event.result} />
          <EventDetails event={event} />
          <CopyButton mode="outlined" label="Copy original" text={event.original} isOriginal />
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  title: { marginBottom: SPACING.xs },
  shrink: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  footer: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  chips: { paddingVertical: SPACING.sm },
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
