import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppModel } from '../../../hooks/useAppModel';
import { useLatestEvents } from '../../../hooks/useLinkEvents';
import { getLinkStatus } from '../../../lib/links/cleanedLink';
import type { RewriteEvent } from '../../../lib/links/cleanedLink';
import { getResultText } from '../../../lib/links/cleanText';
import type { CleanedText } from '../../../lib/links/cleanText';
import type { TextRejection } from '../../../lib/links/textSegments';
import { CopyButton } from '../../link/CopyButton';
import { REJECTION_MESSAGES } from '../../link/linkMessages';
import { TextResult } from '../../link/TextResult';
import { SPACING } from '../../theme';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';

function getTitle(events: RewriteEvent[]): string {
  const statuses = events.map(getLinkStatus);
  const cleanedCount = statuses.filter((status) => status === 'cleaned').length;
  if (statuses.includes('resolving')) return 'Expanding link';
  if (cleanedCount > 0)
    return cleanedCount === 1 ? 'Link cleaned' : `${cleanedCount} links cleaned`;
  if (events.some((event) => event.redirect)) return 'Short link';
  return events.some((event) => event.protection) ? 'Link kept as it is' : 'Nothing to remove';
}

function SheetTitle({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.inset}>
      {children}
    </AppText>
  );
}

export function SharedLinks(props: { content: CleanedText; onClose(): void }): ReactNode {
  const { services, toasts } = useAppModel();
  const events = useLatestEvents(props.content.events);
  const content = { ...props.content, events };
  const resultText = getResultText(content);
  const shareOnward = (): void =>
    toasts.reportFailure(services.system.shareText(resultText), "Couldn't open the share menu.");

  return (
    <>
      <SheetTitle>{getTitle(events)}</SheetTitle>
      {events.some((event) => getLinkStatus(event) === 'resolving') && (
        <View style={[styles.inset, styles.progress]}>
          <ProgressBar indeterminate accessibilityLabel="Expanding link" />
        </View>
      )}
      <ScrollView contentContainerStyle={[styles.inset, styles.content]}>
        <TextResult content={content} />
      </ScrollView>
      <Row wrap style={styles.inset}>
        <AppButton label="Close" onPress={props.onClose} />
        <AppButton
          mode="outlined"
          label="Share onward"
          style={styles.stretch}
          onPress={shareOnward}
        />
        <CopyButton mode="contained" label="Copy" text={resultText} style={styles.stretch} />
      </Row>
    </>
  );
}

export function RejectedShare(props: { rejection: TextRejection; onClose(): void }): ReactNode {
  const hasNoLink = props.rejection === 'noLink';
  return (
    <>
      <SheetTitle>{hasNoLink ? 'No link in what you shared' : 'Too much to clean'}</SheetTitle>
      <Column gap="xl" style={styles.inset}>
        <AppText color="onSurfaceVariant">
          {hasNoLink
            ? 'Share a web page, or text that holds a link starting with http.'
            : `${REJECTION_MESSAGES[props.rejection]}. Try sharing less at once.`}
        </AppText>
        <AppButton mode="contained" label="Close" onPress={props.onClose} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg },
  progress: { height: SPACING.xs },
  content: { paddingBottom: SPACING.sm },
  stretch: { flexGrow: 1 },
});
