import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAppModel } from '../../../hooks/useAppModel';
import { useSelection } from '../../../hooks/useSelection';
import { useRootNavigation } from '../../navigation/routes';
import { Screen, ScreenScrollView, useBottomPadding } from '../../shell/Screen';
import { StorageNotice } from '../../shell/StorageNotice';
import { SPACING, TARGET_SIZE, useColors } from '../../theme';
import { AppButton, AppIconButton } from '../../ui/AppButton';
import { EmptyState } from '../../ui/EmptyState';
import { CustomRuleList } from './CustomRuleList';
import { SelectionBar } from './SelectionBar';
import { TemplateList } from './TemplateList';

function AddRuleFab({ onPress }: { onPress(): void }): ReactNode {
  const { ruleDeletion, toasts } = useAppModel();
  const colors = useColors();
  const snackbarCount = [useStore(ruleDeletion.store), useStore(toasts.store)].filter(
    Boolean,
  ).length;
  const bottom = useBottomPadding() + snackbarCount * TARGET_SIZE;
  return (
    <FAB
      icon="plus"
      mode="flat"
      accessibilityLabel="Add rule"
      color={colors.onPrimary}
      style={[styles.fab, { bottom, backgroundColor: colors.primary }]}
      onPress={onPress}
    />
  );
}

export function MyRulesScreen(): ReactNode {
  const navigation = useRootNavigation();
  const rules = useStore(useAppModel().customRules.store);
  const selection = useSelection();
  const addRule = (): void => navigation.navigate('RuleEditor', {});

  if (rules.length === 0) {
    return (
      <Screen title="My Rules">
        <ScreenScrollView>
          <StorageNotice />
          <EmptyState
            icon="playlist-edit"
            title="No custom rules yet"
            description="Your own rules run before the built-in ones."
          >
            <AppButton mode="contained" label="Add rule" onPress={addRule} />
          </EmptyState>
          <TemplateList />
        </ScreenScrollView>
      </Screen>
    );
  }

  const selectionAppBar = selection.isSelecting && {
    title: `${selection.selectedIds.size} selected`,
    isCompact: true,
    leading: (
      <AppIconButton icon="close" label="Stop selecting" onPress={() => selection.select([])} />
    ),
    trailing: (
      <AppButton label="Select all" onPress={() => selection.select(rules.map(({ id }) => id))} />
    ),
  };
  return (
    <Screen title="My Rules" {...selectionAppBar}>
      <CustomRuleList rules={rules} selection={selection} />
      {selection.isSelecting ? (
        <SelectionBar selection={selection} />
      ) : (
        <AddRuleFab onPress={addRule} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fab: { position: 'absolute', right: SPACING.lg } });
