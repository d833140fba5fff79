/** In evaluation order. */
export const RULE_KINDS = ['unwrap', 'rewrite', 'stripParams', 'followRedirect'] as const;
export type RuleKind = (typeof RULE_KINDS)[number];

/** The `site` of a rule that applies to every host. */
export const GLOBAL_SITE = '*';

/** One entry of `assets/rules.json`. */
export interface BuiltInRule {
  id: string;
  name: string;
  site: string;
  kind: RuleKind;
  /** Tested against the URL with a lower-case host and no userinfo or port. */
  pattern: string;
  flags: string;
  /** The keys to remove, case-insensitive. An unwrap rule removes them from its destination. */
  params: string[];
  unwrapParam: string | null;
  /** For unwrap, the encoded destination. For rewrite, the replacement of the matched path. */
  template: string | null;
  order: number;
  example: string;
  /** The index keys. Empty for a global rule. */
  hosts: string[];
  /** The rule is skipped for a URL that matches this pattern. */
  excludePattern?: string;
  /** Every query key but these is removed. */
  keepParams?: string[];
  /** Tried in order when `unwrapParam` holds no destination. */
  fallbackUnwrapParams?: string[];
  /** The decoders applied to an unwrap target, in order. Defaults to one percent decoding. */
  decoders?: string[];
  /** The keys label a campaign or click, so unsubscribe and web-view links work without them. */
  isAnonymous?: boolean;
}
