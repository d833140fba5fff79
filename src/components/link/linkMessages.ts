import type { ProtectionReason } from '../../lib/engine/types';
import { getLinkStatus } from '../../lib/links/cleanedLink';
import type { CleanedLink } from '../../lib/links/cleanedLink';
import { MAX_LINK_COUNT, MAX_TEXT_LENGTH } from '../../lib/links/textSegments';
import type { TextRejection } from '../../lib/links/textSegments';
import { getSite } from '../../utils/hostnames';
import { formatNumber } from '../../utils/text';
import { MAX_URL_LENGTH } from '../../utils/urlParts';
import type { NoticeContent } from '../ui/Notice';

export const UNRESOLVED_LABEL = 'redirect not resolved';

export const ALREADY_CLEAN_NOTICE: NoticeContent = {
  tone: 'success',
  icon: 'check-circle-outline',
  title: 'Already clean',
};

export const REJECTION_MESSAGES: Record<TextRejection, string> = {
  noLink: "That isn't a web link",
  linkTooLong: `That link is longer than ${formatNumber(MAX_URL_LENGTH)} characters`,
  textTooLong: `That text is longer than ${formatNumber(MAX_TEXT_LENGTH)} characters`,
  tooManyLinks: `That text has more than ${MAX_LINK_COUNT} links`,
};

const PROTECTION_DESCRIPTIONS: Record<ProtectionReason, string> = {
  signed: 'This link is signed. Removing any part of it would break it.',
  signIn: 'This is a sign-in or verification link. Removing any part of it could break it.',
  subscription: 'This unsubscribe or email link needs to know who you are to work.',
  excludedHost: 'This site is on your list of sites to leave alone.',
};

export function describeProtection(link: CleanedLink): NoticeContent | null {
  if (!link.protection) return null;
  return {
    tone: 'neutral',
    icon: 'shield-lock-outline',
    title: link.steps.length > 0 ? 'The rest was left alone' : 'Left alone',
    description: PROTECTION_DESCRIPTIONS[link.protection],
  };
}

export function describeShortLink(link: CleanedLink): NoticeContent | null {
  if (!link.redirect) return null;
  return {
    tone: 'neutral',
    icon: 'link-variant',
    title: 'Short link, not expanded',
    description: `Only ${getSite(link.result)} knows where it leads.`,
  };
}

/** Returns null for a cleaned link, which its diff describes. */
export function describeLink(link: CleanedLink): NoticeContent | null {
  const site = getSite(link.result);
  switch (getLinkStatus(link)) {
    case 'cleaned':
      return null;
    case 'resolving':
      return { tone: 'primary', icon: 'spinner', title: `Expanding ${site}…` };
    case 'unresolved':
      return {
        tone: 'warning',
        icon: 'alert-outline',
        title: UNRESOLVED_LABEL,
        description: `Couldn't find where this ${site} link leads, so it was kept.`,
      };
    case 'unchanged':
      return describeProtection(link) ?? describeShortLink(link) ?? ALREADY_CLEAN_NOTICE;
  }
}
