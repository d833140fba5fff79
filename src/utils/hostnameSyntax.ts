/** The limit of DNS. */
const MAX_HOSTNAME_LENGTH = 253;
const IPV6_GROUP_COUNT = 8;

/** Nearly every host has this form, which is the cheapest to test. */
const ASCII_DOMAIN_PATTERN = /^[\w.-]+\.[a-z]+$/;
const DOMAIN_PATTERN = /^[\p{L}\p{M}\p{Nd}_.-]+$/u;
/** Browsers read a host whose last label is a number as an IPv4 address. */
const NUMERIC_LAST_LABEL_PATTERN = /(?:^|\.)(?:\d+|0x[\da-f]*)$/;
const OCTET_PATTERN = /^(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;
const IPV6_GROUP_PATTERN = /^[\da-f]{1,4}$/;

function isIpv4Address(text: string): boolean {
  const octets = text.split('.');
  return octets.length === 4 && octets.every((octet) => OCTET_PATTERN.test(octet));
}

function isIpv6Address(text: string): boolean {
  // A trailing IPv4 address stands for two groups.
  const lastGroupIndex = text.lastIndexOf(':') + 1;
  const hasIpv4Suffix = isIpv4Address(text.slice(lastGroupIndex));
  const halves = (hasIpv4Suffix ? `${text.slice(0, lastGroupIndex)}0:0` : text).split('::');
  const groups = halves.flatMap((half) => (half === '' ? [] : half.split(':')));
  const hasValidGroupCount =
    halves.length === 1
      ? groups.length === IPV6_GROUP_COUNT
      : halves.length === 2 && groups.length < IPV6_GROUP_COUNT;
  return hasValidGroupCount && groups.every((group) => IPV6_GROUP_PATTERN.test(group));
}

/**
 * True if lower-case `hostname` is a domain name, a dotted-decimal IPv4 address or a bracketed IPv6
 * address. Punycode and the bidirectional rules of IDNA are not checked.
 */
export function isValidHostname(hostname: string): boolean {
  if (hostname.length > MAX_HOSTNAME_LENGTH) return false;
  if (ASCII_DOMAIN_PATTERN.test(hostname)) return true;
  if (hostname.startsWith('[')) return isIpv6Address(hostname.slice(1, -1));
  if (NUMERIC_LAST_LABEL_PATTERN.test(hostname)) return isIpv4Address(hostname);
  return DOMAIN_PATTERN.test(hostname);
}
