import { escapeRegex } from '../../utils/escapeRegex';
import { EMPTY_DRAFT, MAX_NAME_LENGTH } from './ruleDraft';
import type { RuleDraft } from './ruleDraft';

export interface RuleTemplate {
  id: string;
  description: string;
  draft: RuleDraft;
  testUrl: string;
}

function createReplaceDraft(name: string, pattern: string, template: string): RuleDraft {
  return { ...EMPTY_DRAFT, name, pattern, template };
}

/** Returns a rule that removes `key` on `site` and its subdomains. */
export function createSiteParamDraft(site: string, key: string): RuleDraft {
  return {
    ...EMPTY_DRAFT,
    name: `Remove ${key} on ${site}`.slice(0, MAX_NAME_LENGTH),
    pattern: String.raw`^https?://([^/?#]+\.)?${escapeRegex(site)}(:\d+)?[/?]`,
    action: 'removeParams',
    template: null,
    params: [key],
  };
}

export const RULE_TEMPLATES: RuleTemplate[] = [
  {
    id: 'shorts',
    description: 'Open YouTube Shorts in the normal player',
    draft: createReplaceDraft(
      'Shorts to regular video',
      String.raw`^https?://(?:www\.|m\.)?youtube\.com/shorts/([\w-]+).*`,
      'https://www.youtube.com/watch?v=$1',
    ),
    testUrl: 'https://youtube.com/shorts/aB3xK9mQ2pL?si=Zx81kQ',
  },
  {
    id: 'desktop',
    description: 'Drop the "m." from mobile addresses',
    draft: createReplaceDraft(
      'Mobile to desktop',
      String.raw`^(https?://(?:[a-z]{2,3}\.)?)(?:m|mobile)\.(?=[\w-]+\.)`,
      '$1',
    ),
    testUrl: 'https://en.m.wikipedia.org/wiki/Husk',
  },
  {
    id: 'site',
    description: 'Swap the site and keep the rest',
    draft: createReplaceDraft(
      'One site to another',
      String.raw`^https?://(?:www\.)?twitter\.com/`,
      'https://x.com/',
    ),
    testUrl: 'https://twitter.com/NASA/status/1234567890?s=20',
  },
  {
    id: 'search',
    description: 'Send Google searches to DuckDuckGo',
    draft: createReplaceDraft(
      'Another search engine',
      String.raw`^https?://(?:www\.)?google\.com/search\?(?:.*&)?q=([^&#]*).*`,
      'https://duckduckgo.com/?q=$1',
    ),
    testUrl: 'https://www.google.com/search?q=green+tea&sourceid=chrome',
  },
  {
    id: 'frontEnd',
    description: 'Watch YouTube videos through Invidious',
    draft: createReplaceDraft(
      'Privacy-friendly front end',
      String.raw`^https?://(?:(?:www\.|m\.)?youtube\.com/watch\?(?:.*&)?v=|youtu\.be/)([\w-]+).*`,
      'https://redirect.invidious.io/watch?v=$1',
    ),
    testUrl: 'https://www.youtube.com/watch?v=aB3xK9mQ2pL&si=Zx81kQ',
  },
  {
    id: 'query',
    description: 'Remove everything after the "?" on one site',
    draft: { ...createSiteParamDraft('news.example', '*'), name: 'Drop the whole query' },
    testUrl: 'https://news.example/story/42?from=home&slot=3',
  },
];
