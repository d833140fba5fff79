import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting } from '../../../hooks/useAppModel';
import { useNow } from '../../../hooks/useNow';
import { listActivityItems } from '../../../lib/links/activityItems';
import type { ActivityItem } from '../../../lib/links/activityItems';
import type { RewriteEvent } from '../../../lib/links/cleanedLink';
import { MAX_EVENT_COUNT } from '../../../lib/stores/activityStore';
import { formatDay } from '../../../utils/dates';
import { useBottomPadding } from '../../shell/Screen';
import { SPACING } from '../../theme';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { SectionHeading } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { SearchField } from '../../ui/TextField';
import { ActivityRow } from './ActivityRow';

interface ActivityListProps {
  events: RewriteEvent[];
  highlightedEventId?: string;
  onOpenSettings(): void;
}

export function ActivityList({
  events,
  highlightedEventId,
  onOpenSettings,
}: ActivityListProps): ReactNode {
  const now = useNow();
  const isLogOn = useSetting('keepLog');
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const [expandedEventId, setExpandedEventId] = useState(highlightedEventId);
  const items = useMemo(() => listActivityItems(events, query), [events, query]);

  function renderItem({ item }: { item: ActivityItem }): ReactElement {
    return (
      <Column style={styles.item}>
        {item.type === 'day' ? (
          <SectionHeading>{formatDay(item.date, now)}</SectionHeading>
        ) : (
          <ActivityRow
            event={item.event}
            isHighlighted={item.key === highlightedEventId}
            isExpanded={item.key === expandedEventId}
            onExpand={setExpandedEventId}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      <Column gap="sm" style={styles.item}>
        <SearchField label="Search activity" value={query} onChangeText={setQuery} />
        {!isLogOn && (
          <Notice
            tone="neutral"
            icon="eye-off-outline"
            title="The activity log is off"
            actions={[{ label: 'Open Settings', onPress: onOpenSettings }]}
          />
        )}
      </Column>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={`No link matches '${query.trim()}'`}
            description="Search looks at links and rule names."
          >
            <AppButton mode="outlined" label="Clear" onPress={() => setQuery('')} />
          </EmptyState>
        }
        ListFooterComponent={
          query === '' ? (
            <AppText variant="caption" color="onSurfaceVariant" style={styles.footer}>
              Keeps the last {MAX_EVENT_COUNT} links, or fewer if they are very long.
            </AppText>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { textAlign: 'center', padding: SPACING.lg },
});
