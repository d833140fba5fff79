import { decodePercentEscapes } from './percentEncoding';
import { parseUrl } from './urlParts';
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
  queryParams: UrlParam[];
  /** Empty unless the fragment is a `key=value` list. */
  fragmentParams: UrlParam[];
}

const KEY_VALUE_FRAGMENT_PATTERN = /^#[\w.%-]+=/;
const TEXT_DIRECTIVE = ':~:';
const ESCAPED_AMPERSAND_SUFFIX = 'amp;';

function parseParam(raw: string): UrlParam {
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
  if (params.every((param) => param.raw === '')) return '';
  return prefix + params.map((param) => param.raw).join('&');
}

function findTextDirective(hash: string): number {
  const index = hash.indexOf(TEXT_DIRECTIVE);
  return index === -1 ? hash.length : index;
}

export function parseUrlWithParams(href: string): UrlWithParams | null {
  const url = parseUrl(href);
  if (!url) return null;
  const hasFragmentParams = url.hash !== '' && KEY_VALUE_FRAGMENT_PATTERN.test(url.hash);
  return {
    ...url,
    queryParams: splitParams(url.search),
    fragmentParams: hasFragmentParams
      ? splitParams(url.hash.slice(0, findTextDirective(url.hash)))
      : [],
  };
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
  const search = joinParams('?', queryParams);
  return { ...url, href: url.origin + url.path + search + url.hash, search, queryParams };
}

/** Returns `url` itself if `shouldRemove` selects no fragment parameter. */
export function removeFragmentParams(
  url: UrlWithParams,
  shouldRemove: (param: UrlParam) => boolean,
): UrlWithParams {
  const fragmentParams = url.fragmentParams.filter((param) => !shouldRemove(param));
  if (fragmentParams.length === url.fragmentParams.length) return url;
  const keptParams = joinParams('#', fragmentParams);
  const textDirective = url.hash.slice(findTextDirective(url.hash));
  const hash = textDirective === '' ? keptParams : (keptParams || '#') + textDirective;
  return { ...url, href: url.origin + url.path + url.search + hash, hash, fragmentParams };
}
