import { parseUrl } from './urlParts';

/** `a.b.example` gives `a.b.example`, `b.example` and `example`. */
export function listHostSuffixes(hostname: string): string[] {
  const suffixes = [hostname];
  for (let index = hostname.indexOf('.'); index !== -1; index = hostname.indexOf('.', index + 1)) {
    suffixes.push(hostname.slice(index + 1));
  }
  return suffixes;
}

/** True if `hostname` is `site` or one of its subdomains. */
export function isHostInSite(hostname: string, site: string): boolean {
  return hostname === site || hostname.endsWith(`.${site}`);
}

export function removeWwwPrefix(hostname: string): string {
  return hostname.replace(/^www\.(?=[^.]+\.)/, '');
}

/** Returns the hostname of `url` without `www.`, or `url` itself if it does not parse. */
export function getSite(url: string): string {
  return removeWwwPrefix(parseUrl(url)?.hostname ?? url);
}

/** Returns the dotted hostname of a typed URL or bare hostname, or null for any other text. */
export function parseHostname(text: string): string | null {
  const trimmedText = text.trim();
  const hasScheme = /^\w+:\/\//.test(trimmedText);
  const url = parseUrl(hasScheme ? trimmedText : `https://${trimmedText}`);
  return url?.hostname.includes('.') ? url.hostname : null;
}
