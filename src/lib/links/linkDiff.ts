import { createUrlRow, diffUrls } from '../../utils/urlDiff';
import type { DiffRow } from '../../utils/urlDiff';
import type { Step } from '../engine/types';
import type { CleanedLink } from './cleanedLink';

export function diffStep(step: Step): DiffRow[] {
  return step.isNewDestination
    ? [createUrlRow(step.before, 'removed'), createUrlRow(step.after, 'added')]
    : diffUrls(step.before, step.after);
}

/** Summarizes a whole chain: the outermost wrapper, then the changes to the last destination. */
export function diffLink(link: CleanedLink): DiffRow[] {
  const destination = link.steps.filter((step) => step.isNewDestination).at(-1)?.after;
  if (destination === undefined) return diffUrls(link.original, link.result);
  const destinationRows = diffUrls(destination, link.result).map((row): DiffRow =>
    row.change === 'kept' ? { ...row, change: 'added' } : row,
  );
  return [createUrlRow(link.original, 'removed'), ...destinationRows];
}
