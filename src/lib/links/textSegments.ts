import { findLinks } from '../../utils/findLinks';
import { MAX_URL_LENGTH, parseUrl } from '../../utils/urlParts';

export const MAX_TEXT_LENGTH = 20_000;
export const MAX_LINK_COUNT = 50;

export type TextRejection = 'noLink' | 'linkTooLong' | 'textTooLong' | 'tooManyLinks';

/** `surroundingTexts` has one more item than `links`: the text before, between and after them. */
export interface TextSegments {
  links: string[];
  surroundingTexts: string[];
}

export function splitText(untrimmedText: string): TextSegments | TextRejection {
  if (untrimmedText.length > MAX_TEXT_LENGTH) return 'textTooLong';
  const text = untrimmedText.trim();
  const ranges = findLinks(text, MAX_LINK_COUNT + 1);
  if (ranges.length > MAX_LINK_COUNT) return 'tooManyLinks';
  if (ranges.some(({ start, end }) => end - start > MAX_URL_LENGTH)) return 'linkTooLong';

  const validRanges = ranges.filter(({ start, end }) => parseUrl(text.slice(start, end)));
  if (validRanges.length === 0) return 'noLink';
  return {
    links: validRanges.map(({ start, end }) => text.slice(start, end)),
    surroundingTexts: [0, ...validRanges.map(({ end }) => end)].map((start, index) =>
      text.slice(start, validRanges[index]?.start),
    ),
  };
}
