import type { ProtectionReason, RewriteResult, RuleReference, Step } from '../engine/types';

/** `idle` means that no request has been made. */
export const REDIRECT_STATUSES = ['idle', 'resolving', 'unresolved'] as const;
export type RedirectStatus = (typeof REDIRECT_STATUSES)[number];

export interface CleanedLink {
  original: string;
  result: string;
  steps: Step[];
  protection: ProtectionReason | null;
  /** Set while `result` is a short link. */
  redirect: (RuleReference & { status: RedirectStatus }) | null;
}

export const EVENT_SOURCES = ['clipboard', 'manual', 'share'] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

export interface RewriteEvent extends CleanedLink {
  id: string;
  /** An ISO 8601 timestamp. */
  at: string;
  source: EventSource;
}

/** The rule of a step that the user made by tapping a parameter. */
export const MANUAL_REMOVAL: RuleReference = { ruleId: 'manual', ruleName: 'Removed by you' };

export function toCleanedLink(rewrite: RewriteResult): CleanedLink {
  const { original, result, steps, protection, redirectRule } = rewrite;
  const redirect = redirectRule && { ...redirectRule, status: 'idle' as const };
  return { original, result, steps, protection, redirect };
}

export function setRedirectStatus<Link extends CleanedLink>(
  link: Link,
  status: RedirectStatus,
): Link {
  return { ...link, redirect: link.redirect && { ...link.redirect, status } };
}

export type LinkStatus = 'resolving' | 'unresolved' | 'cleaned' | 'unchanged';

export function getLinkStatus(link: CleanedLink): LinkStatus {
  if (link.redirect && link.redirect.status !== 'idle') return link.redirect.status;
  return link.steps.length > 0 ? 'cleaned' : 'unchanged';
}

/** Returns each rule of the chain once, in order of first use. */
export function listAppliedRules(link: CleanedLink): RuleReference[] {
  return [...new Map(link.steps.map((step) => [step.ruleId, step])).values()];
}

export function isRuleApplied(link: CleanedLink, ruleId: string): boolean {
  return link.redirect?.ruleId === ruleId || link.steps.some((step) => step.ruleId === ruleId);
}
