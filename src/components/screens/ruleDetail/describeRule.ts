import { GLOBAL_SITE } from '../../../lib/rules/builtInRule';
import type { BuiltInRule } from '../../../lib/rules/builtInRule';
import { formatCount } from '../../../utils/text';

function describeScope({ site, hosts }: BuiltInRule): string {
  if (site === GLOBAL_SITE) return 'any site';
  return hosts.length > 1
    ? `${hosts[0]} and ${formatCount(hosts.length - 1, 'related domain')}`
    : (hosts[0] ?? site);
}

/** Says what `rule` does, for a reader who does not know regular expressions. */
export function describeRule(rule: BuiltInRule): string {
  const scope = describeScope(rule);
  switch (rule.kind) {
    case 'stripParams':
      return rule.keepParams
        ? `On some pages of ${scope}, keeps only the parameters that the page needs, if any, and removes the rest.`
        : `Removes tracking parameters from links to ${scope}. The rest of the link stays as it is.`;
    case 'unwrap':
      return `Skips the redirect page on ${scope} and gives you the link it leads to. Nothing is sent anywhere.`;
    case 'rewrite':
      return `Shortens links to ${scope} to the part that identifies the page.`;
    case 'followRedirect':
      return `Asks ${scope} where a short link leads, then cleans that link. The destination is never opened.`;
  }
}
