import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel } from '../../hooks/useAppModel';
import type { RecordGroup, StorageProblem, StorageProblems } from '../../lib/storage/recordStorage';
import { Notice } from '../ui/Notice';

const GROUP_LABELS: Record<RecordGroup, string> = {
  settings: 'settings',
  rules: 'custom rules',
  overrides: 'short link switches',
  pendingDeletion: 'recently deleted rules',
  dailyCount: "today's count",
  lastProcessed: 'clipboard status',
  events: 'activity',
};

function listLabels(problems: StorageProblems, problem: StorageProblem): string {
  return Object.entries(GROUP_LABELS)
    .filter(([group]) => problems[group as RecordGroup] === problem)
    .map(([, label]) => label)
    .join(', ');
}

/** Tells the user about stored data that is damaged or could not be read. */
export function StorageNotice(): ReactNode {
  const model = useAppModel();
  const problems = useStore(model.records.problems);
  const failedLabels = listLabels(problems, 'readFailed');
  const damagedLabels = listLabels(problems, 'damaged');

  return (
    <>
      {failedLabels !== '' && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="Couldn't open your saved data"
          description={`Affected: ${failedLabels}. Nothing has been changed or deleted.`}
          actions={[{ label: 'Try again', onPress: () => void model.load() }]}
        />
      )}
      {damagedLabels !== '' && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Some saved data was unreadable"
          description={`Affected: ${damagedLabels}. It is damaged or from a newer version. Linkhusk kept a copy and loaded the rest.`}
          actions={[{ label: 'OK', onPress: () => model.records.clearProblems('damaged') }]}
        />
      )}
    </>
  );
}
