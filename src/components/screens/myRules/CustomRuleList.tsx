import { useCallback, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { SortableGridDragEndParams, SortableGridRenderItem } from 'react-native-sortables';

import { useAppModel } from '../../../hooks/useAppModel';
import type { Selection } from '../../../hooks/useSelection';
import type { CustomRule } from '../../../lib/customRules/customRule';
import { SAVE_FAILED_MESSAGE } from '../../../lib/stores/toastStore';
import { useBottomPadding } from '../../shell/Screen';
import { MOTION_DURATION_MS, ROW_MIN_HEIGHT, SPACING } from '../../theme';
import { SectionHeading } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { CustomRuleRow } from './CustomRuleRow';
import { TemplateList } from './TemplateList';

/** The sortable grid is not virtualized, so rows are mounted a page at a time during scrolling. */
const PAGE_SIZE = 20;

interface CustomRuleListProps {
  rules: CustomRule[];
  selection: Selection;
}

export function CustomRuleList({ rules, selection }: CustomRuleListProps): ReactNode {
  const { customRules, toasts } = useAppModel();
  const { selectedIds, isSelecting, toggle } = selection;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomPadding() + ROW_MIN_HEIGHT;
  const [mountedCount, setMountedCount] = useState(PAGE_SIZE);
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const mountedRules = useMemo(() => rules.slice(0, mountedCount), [rules, mountedCount]);
  const hasMoreRules = mountedCount < rules.length;

  const renderRule = useCallback<SortableGridRenderItem<CustomRule>>(
    ({ item }) => (
      <CustomRuleRow
        rule={item}
        isSelecting={isSelecting}
        isSelected={selectedIds.has(item.id)}
        onToggleSelected={toggle}
      />
    ),
    [isSelecting, selectedIds, toggle],
  );

  function mountNextPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isNearEnd = contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
    if (isNearEnd && hasMoreRules) setMountedCount(mountedCount + PAGE_SIZE);
  }

  function saveMove({ key, fromIndex, toIndex }: SortableGridDragEndParams<CustomRule>): void {
    if (fromIndex === toIndex) return;
    customRules.move(key, toIndex).catch(() => {
      toasts.show(SAVE_FAILED_MESSAGE);
      setFailedMoveCount(failedMoveCount + 1);
    });
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="custom-rule-list"
      onScroll={mountNextPage}
      scrollEventThrottle={100}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Column gap="sm">
        <SectionHeading>These run first, top to bottom</SectionHeading>
        <Sortable.Grid
          // The grid keeps its own order, so it is remounted when a move is not saved.
          key={failedMoveCount}
          columns={1}
          customHandle
          data={mountedRules}
          renderItem={renderRule}
          rowGap={SPACING.sm}
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          activationAnimationDuration={MOTION_DURATION_MS}
          dropAnimationDuration={MOTION_DURATION_MS}
          activeItemScale={1.03}
          inactiveItemOpacity={0.7}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={saveMove}
        />
      </Column>
      {!hasMoreRules && !isSelecting && <TemplateList />}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, gap: SPACING.xl } });
