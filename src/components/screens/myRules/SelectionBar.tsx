import type { ReactNode } from 'react';

import { useAppModel } from '../../../hooks/useAppModel';
import type { Selection } from '../../../hooks/useSelection';
import { BottomBar } from '../../shell/BottomBar';
import { AppButton } from '../../ui/AppButton';
import { Row } from '../../ui/layout';

export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const { customRules, ruleDeletion, toasts } = useAppModel();
  const ruleIds = [...selection.selectedIds];
  const endSelectionAfter = (change: Promise<void>): void =>
    toasts.reportFailure(change.then(() => selection.select([])));

  return (
    <BottomBar>
      <Row wrap gap="xs" justify="space-evenly">
        <AppButton
          label="Enable"
          onPress={() => endSelectionAfter(customRules.setEnabled(ruleIds, true))}
        />
        <AppButton
          label="Disable"
          onPress={() => endSelectionAfter(customRules.setEnabled(ruleIds, false))}
        />
        <AppButton
          label="Delete"
          color="error"
          onPress={() => endSelectionAfter(ruleDeletion.deleteRules(ruleIds))}
        />
      </Row>
    </BottomBar>
  );
}
