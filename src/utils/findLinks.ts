import { LinkifyIt } from 'linkify-it';

import { parseUrl } from './urlParts';

export interface LinkRange {
  start: number;
  end: number;
}

const linkify = new LinkifyIt({ urlAuth: true, maxLength: 20_000 });

const SCHEME_PATTERN = /https?:\/\//gi;
/** In a query, CJK punctuation or a list separator before another link ends the link. */
const SEPARATOR_PATTERN = /[，。！？、；：（）【】「」《》]|[,;]https?:\/\//;
/** Unbroken text that holds another `&key=` is still part of the query. */
const QUERY_REMAINDER_PATTERN = /^[^\s"<>]*&[\w.%-]+=(?:[^\s"<>]*[\w=%/-])?/;

/** Returns the length of the link at the start of `text`, or 0 if there is none. */
function measureLink(text: string): number {
  let length = linkify.matchAtStart(text)?.lastIndex ?? 0;
  if (length === 0) return 0;

  // Removing the last parameter of a link cut mid-query would splice the remainder onto the path.
  const searchIndex = text.slice(0, length).indexOf('?');
  if (searchIndex === -1) return length;
  const separatorIndex = text.slice(searchIndex, length).search(SEPARATOR_PATTERN);
  if (separatorIndex !== -1) length = searchIndex + separatorIndex;
  const remainder = QUERY_REMAINDER_PATTERN.exec(text.slice(length))?.[0] ?? '';
  return remainder.includes('://') ? length : length + remainder.length;
}

/**
 * Finds the first `maxCount` http(s) links in `text`. Sentence punctuation after a link is not
 * part of it.
 */
export function findLinks(text: string, maxCount: number): LinkRange[] {
  if (parseUrl(text) && !SEPARATOR_PATTERN.test(text)) {
    return [{ start: 0, end: text.length }];
  }

  // linkify-it's own scan skips a link that directly follows a letter, as is usual in CJK text.
  const ranges: LinkRange[] = [];
  for (const { index: start } of text.matchAll(SCHEME_PATTERN)) {
    if (ranges.length === maxCount) break;
    if (start < (ranges.at(-1)?.end ?? 0)) continue;
    const length = measureLink(text.slice(start));
    if (length > 0) ranges.push({ start, end: start + length });
  }
  return ranges;
}

/** True if the whole of `text` is one valid link. */
export function isSingleLink(text: string): boolean {
  return parseUrl(text) !== null && findLinks(text, 1)[0]?.end === text.length;
}
