import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSetting } from '../../../hooks/useAppModel';
import { useRuleSearch } from '../../../hooks/useRuleSearch';
import type { BuiltInRule, RuleKind } from '../../../lib/rules/builtInRule';
import type { RuleSort } from '../../../lib/rules/ruleSearch';
import { formatCount } from '../../../utils/text';
import { Screen, useBottomPadding } from '../../shell/Screen';
import { SPACING, useColors } from '../../theme';
import { AppButton } from '../../ui/AppButton';
import { AppChip } from '../../ui/AppChip';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { SearchField } from '../../ui/TextField';
import { LibraryRow, LibrarySkeleton } from './LibraryRow';
import { RedirectsOffNotice } from './RedirectsOffNotice';
import { KIND_BADGES } from './ruleKinds';
import { SortMenu } from './SortMenu';

const FILTER_KINDS = Object.keys(KIND_BADGES) as RuleKind[];

export function LibraryScreen(): ReactNode {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<BuiltInRule>>(null);
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<RuleKind | null>(null);
  const [sort, setSort] = useState<RuleSort>('name');
  const query = useDeferredValue(searchText.trim());
  const rules = useRuleSearch({ query, kind, sort });
  const isFiltered = query !== '' || kind !== null;
  const hasInactiveSwitches =
    !useSetting('followRedirectsAllowed') &&
    isFiltered &&
    rules?.some((rule) => rule.kind === 'followRedirect');

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rules]);

  function clearSearch(): void {
    setSearchText('');
    setKind(null);
  }

  return (
    <Screen title="Library" trailing={<SortMenu sort={sort} onChange={setSort} />}>
      <Column style={styles.inset}>
        <SearchField
          label="Search rules"
          placeholder="Name, site, parameter or link"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filters}
      >
        <Row style={styles.chips}>
          {FILTER_KINDS.map((filterKind) => (
            <AppChip
              key={filterKind}
              label={KIND_BADGES[filterKind].label}
              accessibilityLabel={`Filter: ${KIND_BADGES[filterKind].label}`}
              isSelected={filterKind === kind}
              onPress={() => setKind(filterKind === kind ? null : filterKind)}
            />
          ))}
        </Row>
      </ScrollView>
      <AppText
        variant="captionStrong"
        color="onSurfaceVariant"
        aria-live="polite"
        style={styles.count}
      >
        {rules ? formatCount(rules.length, 'rule') : 'Loading…'}
      </AppText>
      <Column
        grow
        style={[
          styles.list,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {rules ? (
          <FlashList
            ref={listRef}
            data={rules}
            renderItem={({ item }) => <LibraryRow rule={item} query={query} />}
            keyExtractor={(rule) => rule.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            ListHeaderComponent={
              hasInactiveSwitches ? (
                <Column style={styles.notice}>
                  <RedirectsOffNotice />
                </Column>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title={`No built-in rule matches '${query}'`}
                description="Common trackers are removed on every site. For anything else, add a rule in My Rules."
              >
                <AppButton mode="outlined" label="Clear" onPress={clearSearch} />
              </EmptyState>
            }
          />
        ) : (
          <LibrarySkeleton />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg },
  filters: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  count: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { borderTopWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
