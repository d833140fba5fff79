import type { RuleKind } from '../../../lib/rules/builtInRule';
import type { Tone } from '../../theme';

/** In the order of the filter chips. */
export const KIND_BADGES: Record<RuleKind, { label: string; tone: Tone }> = {
  stripParams: { label: 'Strip params', tone: 'neutral' },
  unwrap: { label: 'Unwrap', tone: 'primary' },
  followRedirect: { label: 'Follow redirect', tone: 'warning' },
  rewrite: { label: 'Rewrite', tone: 'success' },
};
