import * as v from 'valibot';

import { PROTECTION_REASONS } from '../engine/types';
import {
  EVENT_SOURCES,
  getLinkStatus,
  REDIRECT_STATUSES,
  setRedirectStatus,
} from '../links/cleanedLink';
import type { RewriteEvent } from '../links/cleanedLink';
import { createValueParser } from './recordParsers';

const RULE_REFERENCE_ENTRIES = { ruleId: v.string(), ruleName: v.string() };

/** `result` and each step's `before` are derivable. Omitting them halves the stored size. */
const EventRecordSchema = v.object({
  id: v.string(),
  at: v.pipe(v.string(), v.isoTimestamp()),
  source: v.picklist(EVENT_SOURCES),
  original: v.string(),
  steps: v.array(
    v.object({ ...RULE_REFERENCE_ENTRIES, after: v.string(), isNewDestination: v.boolean() }),
  ),
  protection: v.nullable(v.picklist(PROTECTION_REASONS)),
  redirect: v.nullable(
    v.object({ ...RULE_REFERENCE_ENTRIES, status: v.picklist(REDIRECT_STATUSES) }),
  ),
});

type EventRecord = v.InferOutput<typeof EventRecordSchema>;

export function toEventRecord(event: RewriteEvent): EventRecord {
  // A pending request does not survive the process, so it is stored as failed until it succeeds.
  const isResolving = getLinkStatus(event) === 'resolving';
  const { redirect } = isResolving ? setRedirectStatus(event, 'unresolved') : event;
  const { id, at, source, original, protection } = event;
  const steps = event.steps.map(({ ruleId, ruleName, after, isNewDestination }) => ({
    ruleId,
    ruleName,
    after,
    isNewDestination,
  }));
  return { id, at, source, original, steps, protection, redirect };
}

function fromEventRecord(record: EventRecord): RewriteEvent {
  return {
    ...record,
    result: record.steps.at(-1)?.after ?? record.original,
    steps: record.steps.map((step, index) => ({
      ...step,
      before: record.steps[index - 1]?.after ?? record.original,
    })),
  };
}

export const parseEventRecord = createValueParser(
  v.pipe(EventRecordSchema, v.transform(fromEventRecord)),
);
