import type { UrlWithParams } from '../../utils/urlParams';
import type { Step } from './types';

export const MAX_STEP_COUNT = 20;

/** The current URL and the steps that led to it. Enforces the step limit and the cycle guard. */
export class Chain {
  url: UrlWithParams;
  readonly steps: Step[];
  private hasCycle = false;

  constructor(url: UrlWithParams, previousSteps: readonly Step[]) {
    this.url = url;
    this.steps = previousSteps.slice();
  }

  get isEnded(): boolean {
    return this.hasCycle || this.steps.length >= MAX_STEP_COUNT;
  }

  /** Moves to `nextUrl` and returns true, unless it is null, unchanged or an earlier URL. */
  advance(
    rule: { id: string; name: string },
    nextUrl: UrlWithParams | null,
    isNewDestination: boolean,
  ): boolean {
    if (!nextUrl || nextUrl.href === this.url.href) return false;
    if (this.steps.some((step) => step.before === nextUrl.href)) {
      this.hasCycle = true;
      return false;
    }
    this.steps.push({
      ruleId: rule.id,
      ruleName: rule.name,
      before: this.url.href,
      after: nextUrl.href,
      isNewDestination,
    });
    this.url = nextUrl;
    return true;
  }
}
