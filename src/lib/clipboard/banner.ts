import { formatCount } from '../../utils/text';
import { listAppliedRules } from '../links/cleanedLink';
import type { CleanedLink, RewriteEvent } from '../links/cleanedLink';

export type BannerNotice =
  | 'alreadyClean'
  | 'noLink'
  | 'sensitive'
  | 'restored'
  | 'pasteDenied'
  | 'readFailed'
  | 'writeFailed';

export interface LinkBanner {
  type: 'link';
  event: RewriteEvent;
  /** The token of the clip that holds `event.result`. */
  token: string | null;
}

/** The outcome of the last clipboard check. */
export type Banner = LinkBanner | { type: 'notice'; notice: BannerNotice };

export function describeCleaning(link: CleanedLink): string {
  return `Link cleaned by ${formatCount(listAppliedRules(link).length, 'rule')}`;
}
