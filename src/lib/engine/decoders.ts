import { Base64 } from 'js-base64';

import { parseJson } from '../../utils/json';
import { decodePercentEscapes } from '../../utils/percentEncoding';

/** Returns null if `text` is not in the decoder's encoding. */
type Decoder = (text: string) => string | null;

const JSON_DECODER_PREFIX = 'json:';
const REPLACEMENT_CHARACTER = '\ufffd';
const SCHEME_PATTERN = /^https?:\/\//i;
const ENCODED_SCHEME_PATTERN = /^https?(?::\/?)?%(?:25){0,2}(?:3a|2f)/i;
const SCHEMELESS_URL_PATTERN = /^(?:[a-z\d-]+\.)+[a-z][a-z\d-]+(?::\d+)?(?:[/?#]|$)/i;

/** `__<URL>__;<base64 of the masked bytes>!<signature>` */
const PROOFPOINT_V3_PATTERN = /^__(.+)__;([\w=-]*)!/;
/** `*` masks one byte. `**A` masks two, `**B` three, and so on through the base64url alphabet. */
const PROOFPOINT_MASK_PATTERN = /\*(?:\*([\w-]))?/g;
const PROOFPOINT_MIN_RUN_LENGTH = 2;
const BASE64_URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const MAX_ASCII_CODE = 0x7f;

/** For targets that may be written as is, encoded once or encoded twice. */
function decodePercentAsNeeded(text: string): string {
  let decodedText = text;
  while (ENCODED_SCHEME_PATTERN.test(decodedText)) decodedText = decodePercentEscapes(decodedText);
  return decodedText;
}

/** Accepts the standard and URL-safe alphabets, with or without padding. */
function decodeBase64Bytes(text: string): Uint8Array | null {
  try {
    return Base64.toUint8Array(text);
  } catch {
    return null;
  }
}

/** Rejects bytes that are not UTF-8, because replacing them would corrupt the destination. */
function decodeBase64(text: string): string | null {
  try {
    const decodedText = Base64.decode(text);
    return decodedText.includes(REPLACEMENT_CHARACTER) ? null : decodedText;
  } catch {
    return null;
  }
}

/** Requires a leading hostname, so that `mailto:a@b.example` does not become a URL with userinfo. */
function addMissingScheme(scheme: string, text: string): string | null {
  if (SCHEME_PATTERN.test(text)) return text;
  return SCHEMELESS_URL_PATTERN.test(text) ? `${scheme}://${text}` : null;
}

function readJsonField(text: string, fieldName: string): string | null {
  const value = (parseJson(text) as Record<string, unknown> | null | undefined)?.[fieldName];
  return typeof value === 'string' ? value : null;
}

/** Proofpoint v2 is percent encoding with `-` for `%` and `_` for `/`. */
function decodeProofpointV2(text: string): string {
  return decodePercentEscapes(text.replace(/-/g, '%').replace(/_/g, '/'));
}

function formatUrlByte(byte: number): string {
  return byte > MAX_ASCII_CODE ? `%${byte.toString(16).toUpperCase()}` : String.fromCharCode(byte);
}

/** Proofpoint v3 masks some bytes of the URL with `*` and lists them after it. */
function decodeProofpointV3(text: string): string | null {
  const [, maskedUrl, encodedBytes = ''] = PROOFPOINT_V3_PATTERN.exec(text) ?? [];
  const bytes = decodeBase64Bytes(encodedBytes);
  if (maskedUrl === undefined || bytes === null) return null;

  let offset = 0;
  const url = maskedUrl.replace(PROOFPOINT_MASK_PATTERN, (_, runCode: string | undefined) => {
    const start = offset;
    offset += runCode ? BASE64_URL_ALPHABET.indexOf(runCode) + PROOFPOINT_MIN_RUN_LENGTH : 1;
    return Array.from(bytes.subarray(start, offset), formatUrlByte).join('');
  });
  // Some mail clients collapse the `//` of a scheme inside a path.
  return offset === bytes.length ? url.replace(/^(https?:\/)(?!\/)/i, '$1/') : null;
}

const DECODERS = new Map<string, Decoder>([
  ['percent', decodePercentEscapes],
  ['percentAsNeeded', decodePercentAsNeeded],
  ['base64', decodeBase64],
  ['https', (text) => addMissingScheme('https', text)],
  ['http', (text) => addMissingScheme('http', text)],
  ['proofpointV2', decodeProofpointV2],
  ['proofpointV3', decodeProofpointV3],
]);

/** `name` is a key of `DECODERS`, or `json:<field>` to read a string field of a JSON object. */
function findDecoder(name: string): Decoder | undefined {
  if (!name.startsWith(JSON_DECODER_PREFIX)) return DECODERS.get(name);
  return (text) => readJsonField(text, name.slice(JSON_DECODER_PREFIX.length));
}

export function isDecoderName(name: string): boolean {
  return findDecoder(name) !== undefined;
}

/** Applies the named decoders in order. Returns null if one of them rejects its input. */
export function decodeTarget(target: string, decoderNames: readonly string[]): string | null {
  let decodedTarget: string | null = target;
  for (const name of decoderNames) {
    if (decodedTarget === null) break;
    decodedTarget = findDecoder(name)?.(decodedTarget) ?? null;
  }
  return decodedTarget;
}
