const TAIL = '%[89ab][\\da-f]';

/** The well-formed byte sequences of UTF-8, which `decodeURIComponent` never rejects. */
const UTF8_SEQUENCES = [
  '%[0-7][\\da-f]',
  `%(?:c[2-9a-f]|d[\\da-f])${TAIL}`,
  `(?:%e0%[ab][\\da-f]|%ed%[89][\\da-f]|%e[1-9abcef]${TAIL})${TAIL}`,
  `(?:%f0%[9ab][\\da-f]|%f4%8[\\da-f]|%f[1-3]${TAIL})${TAIL}${TAIL}`,
];
const UTF8_RUN_PATTERN = new RegExp(`(?:${UTF8_SEQUENCES.join('|')})+`, 'gi');

/** Decodes percent escapes once. Malformed escapes and non-UTF-8 bytes stay as written. */
export function decodePercentEscapes(text: string): string {
  return text.replace(UTF8_RUN_PATTERN, decodeURIComponent);
}

export function encodeWhitespace(text: string): string {
  return text.replace(/\s/g, (character) => encodeURIComponent(character));
}
