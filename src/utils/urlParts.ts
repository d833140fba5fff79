import { isValidHostname } from './hostnameSyntax';

export const MAX_URL_LENGTH = 8192;

/** An http(s) URL split into raw substrings. Nothing is decoded or re-encoded. */
export interface UrlParts {
  href: string;
  /** The scheme and authority as written, including userinfo and port. */
  origin: string;
  /** `http://` or `https://`. */
  scheme: string;
  /** Lower case, without a trailing dot. */
  hostname: string;
  path: string;
  /** Empty, or starts with `?`. */
  search: string;
  /** Empty, or starts with `#`. */
  hash: string;
}

// A backslash is invalid in the authority because browsers read it as the start of the path.
const ORIGIN_PATTERN =
  /^(https?:\/\/)(?:[^/?#\\]*@)??([\w\u00a1-\uffff-]+(?:\.[\w\u00a1-\uffff-]+)*|\[[\da-f:.]+\])\.?(?::(\d{0,5}))?(?=[/?#]|$)/i;
const PRINTABLE_PATTERN = /^[^\s\0-\x1f\x7f]*$/;
const MAX_PORT = 65535;

/** Returns null unless `href` is exactly one http(s) URL of at most `MAX_URL_LENGTH` characters. */
export function parseUrl(href: string): UrlParts | null {
  if (href.length > MAX_URL_LENGTH || !PRINTABLE_PATTERN.test(href)) return null;
  const match = ORIGIN_PATTERN.exec(href);
  if (!match || (match[3] && Number(match[3]) > MAX_PORT)) return null;
  const hostname = (match[2] ?? '').toLowerCase();
  if (!isValidHostname(hostname)) return null;

  const origin = match[0];
  const hashIndex = href.indexOf('#');
  const searchEnd = hashIndex === -1 ? href.length : hashIndex;
  const searchIndex = href.indexOf('?');
  const pathEnd = searchIndex === -1 ? searchEnd : Math.min(searchIndex, searchEnd);
  return {
    href,
    origin,
    scheme: (match[1] ?? '').toLowerCase(),
    hostname,
    path: href.slice(origin.length, pathEnd),
    search: href.slice(pathEnd, searchEnd),
    hash: href.slice(searchEnd),
  };
}
