import { formatCount } from '../../utils/text';
import type { CustomRuleStore } from '../customRules/customRuleStore';
import { rewriteUrl } from '../engine/rewriteUrl';
import type { ExecutableRule, RewriteResult, Step } from '../engine/types';
import { followRedirects } from '../redirects/followRedirects';
import { BUILT_IN_RULES } from '../rules/builtInRules';
import { createBuiltInRuleSet } from '../rules/builtInRuleSet';
import type { RedirectResolver } from '../services';
import { isRuleEnabled } from '../stores/overrideStore';
import type { OverrideStore } from '../stores/overrideStore';
import type { SettingsStore } from '../stores/settingsStore';
import type { ToastStore } from '../stores/toastStore';
import { setRedirectStatus, toCleanedLink } from './cleanedLink';
import type { CleanedLink } from './cleanedLink';

interface RewriterDependencies {
  settings: SettingsStore;
  overrides: OverrideStore;
  customRules: CustomRuleStore;
  toasts: ToastStore;
  resolver: RedirectResolver;
}

/** Runs the engine with the user's current rules and settings. */
export class Rewriter {
  private readonly builtInRuleSet = createBuiltInRuleSet(BUILT_IN_RULES);
  /** Skipped at once, without waiting for the write that disables them. */
  private readonly timedOutRules = new WeakSet<ExecutableRule>();

  constructor(private readonly dependencies: RewriterDependencies) {}

  /** Returns null if `href` is not a valid URL. `customRules` defaults to the enabled ones. */
  rewrite(
    href: string,
    customRules: ExecutableRule[] = this.listEnabledRules(),
    previousSteps: Step[] = [],
  ): RewriteResult | null {
    const { excludedHosts } = this.dependencies.settings.value;
    const ruleSet = { ...this.builtInRuleSet, customRules, excludedHosts };
    const rewrite = rewriteUrl(href, ruleSet, previousSteps);
    if (rewrite) this.handleTimeouts(rewrite);
    return rewrite;
  }

  /** Uses the built-in rules alone, so that an example does not depend on the user's setup. */
  rewriteExample(href: string): CleanedLink | null {
    const rewrite = rewriteUrl(href, this.builtInRuleSet);
    return rewrite && toCleanedLink(rewrite);
  }

  canExpand(link: CleanedLink): boolean {
    return link.redirect !== null && this.isRedirectEnabled(link.redirect.ruleId);
  }

  /** Resolves to the cleaned destination, or to `link` marked as unresolved. */
  async expand(link: CleanedLink, customRules?: ExecutableRule[]): Promise<CleanedLink> {
    const rewrite = await followRedirects(
      { ...link, redirectRule: link.redirect },
      {
        resolver: this.dependencies.resolver,
        rewrite: (href, previousSteps) => this.rewrite(href, customRules, previousSteps),
        isRuleEnabled: (ruleId) => this.isRedirectEnabled(ruleId),
      },
    );
    return rewrite ? toCleanedLink(rewrite) : setRedirectStatus(link, 'unresolved');
  }

  private isRedirectEnabled(ruleId: string): boolean {
    const { settings, overrides } = this.dependencies;
    // Until the overrides are read, any rule may be one that the user turned off.
    return (
      settings.value.followRedirectsAllowed &&
      overrides.isLoaded &&
      isRuleEnabled(overrides.value, ruleId)
    );
  }

  private listEnabledRules(): ExecutableRule[] {
    return this.dependencies.customRules.value.filter(
      (rule) => rule.enabled && !this.timedOutRules.has(rule),
    );
  }

  private handleTimeouts({ timedOutRuleIds, isOverTimeBudget }: RewriteResult): void {
    const { customRules, toasts } = this.dependencies;
    if (isOverTimeBudget) toasts.show('Your rules took too long, so some were skipped this time.');

    const slowRules = customRules.value.filter((rule) => timedOutRuleIds.includes(rule.id));
    if (slowRules.length === 0) return;
    slowRules.forEach((rule) => this.timedOutRules.add(rule));
    toasts.show(`${formatCount(slowRules.length, 'custom rule')} turned off: too slow`);
    toasts.reportFailure(customRules.disableAsTooSlow(timedOutRuleIds));
  }
}
