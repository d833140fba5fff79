import { encodeWhitespace } from '../../utils/percentEncoding';
import { getParamValue, inheritFragment, parseUrlWithParams } from '../../utils/urlParams';
import type { UrlParam, UrlWithParams } from '../../utils/urlParams';
import { decodeTarget } from './decoders';

const DEFAULT_DECODERS = ['percent'];

/** Returns null unless `target` decodes to a valid http(s) URL. */
export function decodeDestination(
  target: string,
  decoderNames: readonly string[] = DEFAULT_DECODERS,
): UrlWithParams | null {
  const decodedTarget = decodeTarget(target, decoderNames);
  return decodedTarget === null ? null : parseUrlWithParams(encodeWhitespace(decodedTarget.trim()));
}

/** Returns the destination held by the first query or fragment parameter that `isTarget` selects. */
export function unwrapParam(
  url: UrlWithParams,
  isTarget: (param: UrlParam) => boolean,
  decoderNames?: readonly string[],
): UrlWithParams | null {
  const queryParam = url.queryParams.find(isTarget);
  const param = queryParam ?? url.fragmentParams.find(isTarget);
  const destination = param && decodeDestination(getParamValue(param), decoderNames);
  if (!destination) return null;
  return queryParam ? inheritFragment(destination, url) : destination;
}
