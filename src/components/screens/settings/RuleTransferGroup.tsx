import { useState } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel } from '../../../hooks/useAppModel';
import { exportRules, importRules } from '../../../lib/customRules/ruleTransfer';
import type { ImportOutcome } from '../../../lib/customRules/ruleTransfer';
import { formatCount, formatNumber } from '../../../utils/text';
import { AppDialog } from '../../ui/AppDialog';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ActionRow } from '../../ui/ListRow';

const MAX_LISTED_ENTRY_COUNT = 20;

function ImportDialog(props: { outcome: ImportOutcome; onDismiss(): void }): ReactNode {
  const { outcome, onDismiss } = props;
  if (outcome.status === 'cancelled') return null;
  if (outcome.status === 'refused') {
    return (
      <AppDialog
        title="Nothing was imported"
        message={outcome.message}
        dismissLabel="OK"
        onDismiss={onDismiss}
      />
    );
  }

  const { importedCount, skippedEntries } = outcome;
  const unlistedCount = skippedEntries.length - MAX_LISTED_ENTRY_COUNT;
  return (
    <AppDialog
      title={`${formatNumber(importedCount)} imported (off), ${formatNumber(skippedEntries.length)} skipped`}
      message={
        importedCount > 0
          ? 'Look them over in My Rules, then turn them on.'
          : 'The file has no usable rules.'
      }
      dismissLabel="OK"
      onDismiss={onDismiss}
    >
      {skippedEntries.slice(0, MAX_LISTED_ENTRY_COUNT).map(({ label, reason }) => (
        <Column key={label}>
          <AppText variant="captionStrong">{label}</AppText>
          <AppText variant="caption" color="warning">
            {reason}
          </AppText>
        </Column>
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption">And {formatNumber(unlistedCount)} more</AppText>
      )}
    </AppDialog>
  );
}

export function RuleTransferGroup(): ReactNode {
  const { services, customRules, toasts } = useAppModel();
  const ruleCount = useStore(customRules.store, (rules) => rules.length);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const startExport = (): void =>
    toasts.reportFailure(
      exportRules(services.files, customRules),
      "Couldn't export your rules. Try again.",
    );

  return (
    <>
      <RowGroup title="Your rules">
        <ActionRow
          label="Export rules"
          description={
            ruleCount === 0
              ? 'No custom rules to export'
              : `Saves ${formatCount(ruleCount, 'rule')} as a file`
          }
          icon="tray-arrow-up"
          disabled={ruleCount === 0}
          onPress={startExport}
        />
        <ActionRow
          label="Import rules"
          description="Adds the rules of a Linkhusk file, turned off"
          icon="tray-arrow-down"
          onPress={() => void importRules(services.files, customRules).then(setOutcome)}
        />
      </RowGroup>
      {outcome && <ImportDialog outcome={outcome} onDismiss={() => setOutcome(null)} />}
    </>
  );
}
