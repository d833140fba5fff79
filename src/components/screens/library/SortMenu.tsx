import { useState } from 'react';
import type { ReactNode } from 'react';
import { Menu } from 'react-native-paper';

import type { RuleSort } from '../../../lib/rules/ruleSearch';
import { RADIUS, useColors } from '../../theme';
import { AppButton } from '../../ui/AppButton';

const SORT_LABELS: Record<RuleSort, string> = { name: 'Name A–Z', site: 'Site', kind: 'Kind' };

export function SortMenu(props: { sort: RuleSort; onChange(sort: RuleSort): void }): ReactNode {
  const { outlineVariant } = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      contentStyle={{ borderRadius: RADIUS.input, borderWidth: 1, borderColor: outlineVariant }}
      anchor={
        <AppButton icon="sort" label={SORT_LABELS[props.sort]} onPress={() => setIsOpen(true)} />
      }
    >
      {(Object.keys(SORT_LABELS) as RuleSort[]).map((sort) => (
        <Menu.Item
          key={sort}
          title={SORT_LABELS[sort]}
          trailingIcon={sort === props.sort ? 'check' : undefined}
          onPress={() => {
            setIsOpen(false);
            props.onChange(sort);
          }}
        />
      ))}
    </Menu>
  );
}
