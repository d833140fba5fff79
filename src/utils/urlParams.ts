import { decodePercentEscapes } from './percentEncoding';
import { MAX_URL_LENGTH, parseUrl } from './urlParts';
import type { UrlParts } from './urlParts';

/** One `&`-separated piece of a query or fragment. */
export interface UrlParam {
  /** The piece as written, such as `utm%5Fsource=a+b`. */
  raw: string;
  /** The decoded key, such as `utm_source`. */
  key: string;
  lowerCaseKey: string;
}

export interface UrlWithParams extends UrlParts {
  /** `href` with a lower-case host, a path, and no userinfo or port, for matching patterns. */
  normalizedHref: string;
  queryParams: UrlParam[];
  /** Empty unless the fragment is a `key=value` list. */
  fragmentParams: UrlParam[];
}

const KEY_VALUE_FRAGMENT_PATTERN = /^#[\w.%-]+=/;
const TEXT_DIRECTIVE = ':~:';
const ESCAPED_AMPERSAND_SUFFIX = 'amp;';

const EMPTY_PARAM: UrlParam = { raw: '', key: '', lowerCaseKey: '' };

function parseParam(raw: string): UrlParam {
  if (raw === '') return EMPTY_PARAM;
  const separatorIndex = raw.indexOf('=');
  let key = separatorIndex === -1 ? raw : raw.slice(0, separatorIndex);
  if (key.includes('%')) key = decodePercentEscapes(key);
  // A link copied from HTML source separates its parameters with `&amp;`.
  if (key.startsWith(ESCAPED_AMPERSAND_SUFFIX)) key = key.slice(ESCAPED_AMPERSAND_SUFFIX.length);
  return { raw, key, lowerCaseKey: key.toLowerCase() };
}

function splitParams(component: string): UrlParam[] {
  return component.length > 1 ? component.slice(1).split('&').map(parseParam) : [];
}

function joinParams(prefix: '?' | '#', params: UrlParam[]): string {
  const text = params.map((param) => param.raw).join('&');
  const hasOnlySeparators = text.length < Math.max(params.length, 1);
  return hasOnlySeparators ? '' : prefix + text;
}

function findTextDirective(hash: string): number {
  const index = hash.indexOf(TEXT_DIRECTIVE);
  return index === -1 ? hash.length : index;
}

/** Lists the fields one by one because an object spread is several times slower without a JIT. */
function createUrl(
  base: UrlParts,
  search: string,
  hash: string,
  queryParams: UrlParam[],
  fragmentParams: UrlParam[],
): UrlWithParams {
  const { origin, scheme, hostname, path } = base;
  const isUnchanged = search === base.search && hash === base.hash;
  const href = isUnchanged ? base.href : origin + path + search + hash;
  const isNormalized = origin === scheme + hostname && path !== '';
  const normalizedHref = isNormalized ? href : scheme + hostname + (path || '/') + search + hash;
  return {
    href,
    normalizedHref,
    origin,
    scheme,
    hostname,
    path,
    search,
    hash,
    queryParams,
    fragmentParams,
  };
}

export function parseUrlWithParams(href: string): UrlWithParams | null {
  const url = parseUrl(href);
  if (!url) return null;
  const { search, hash } = url;
  const hasFragmentParams = hash !== '' && KEY_VALUE_FRAGMENT_PATTERN.test(hash);
  const fragmentParams = hasFragmentParams
    ? splitParams(hash.slice(0, findTextDirective(hash)))
    : [];
  return createUrl(url, search, hash, splitParams(search), fragmentParams);
}

/**
 * A destination without a fragment takes that of `source`, as it does in a browser redirect.
 * Returns null if the result would exceed the length limit.
 */
export function inheritFragment(
  destination: UrlWithParams,
  source: UrlWithParams,
): UrlWithParams | null {
  if (destination.hash !== '' || source.hash.length <= 1) return destination;
  if (destination.href.length + source.hash.length > MAX_URL_LENGTH) return null;
  const { search, queryParams } = destination;
  return createUrl(destination, search, source.hash, queryParams, source.fragmentParams);
}

/** Returns the query parameters, then the fragment parameters. */
export function listParams({ queryParams, fragmentParams }: UrlWithParams): readonly UrlParam[] {
  return fragmentParams.length === 0 ? queryParams : queryParams.concat(fragmentParams);
}

/** Returns the value as written, or an empty string for a valueless key. */
export function getParamValue(param: UrlParam): string {
  const separatorIndex = param.raw.indexOf('=');
  return separatorIndex === -1 ? '' : param.raw.slice(separatorIndex + 1);
}

/** Returns `url` itself if `shouldRemove` selects no query parameter. */
export function removeQueryParams(
  url: UrlWithParams,
  shouldRemove: (param: UrlParam) => boolean,
): UrlWithParams {
  const queryParams = url.queryParams.filter((param) => !shouldRemove(param));
  if (queryParams.length === url.queryParams.length) return url;
  return createUrl(url, joinParams('?', queryParams), url.hash, queryParams, url.fragmentParams);
}

/** Returns `url` itself if `shouldRemove` selects no fragment parameter. */
export function removeFragmentParams(
  url: UrlWithParams,
  shouldRemove: (param: UrlParam) => boolean,
): UrlWithParams {
  if (url.fragmentParams.length === 0) return url;
  const fragmentParams = url.fragmentParams.filter((param) => !shouldRemove(param));
  if (fragmentParams.length === url.fragmentParams.length) return url;
  const keptParams = joinParams('#', fragmentParams);
  const textDirective = url.hash.slice(findTextDirective(url.hash));
  const hash = textDirective === '' ? keptParams : (keptParams || '#') + textDirective;
  return createUrl(url, url.search, hash, url.queryParams, fragmentParams);
}
