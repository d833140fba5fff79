import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  isSelecting: boolean;
  toggle(id: string): void;
  select(ids: string[]): void;
}

/** A list's selection mode. It is active while anything is selected, and Android back ends it. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const isSelecting = selectedIds.size > 0;

  const select = useCallback((ids: string[]) => setSelectedIds(new Set(ids)), []);
  const toggle = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        select([]);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, select]),
  );

  return { selectedIds, isSelecting, toggle, select };
}
