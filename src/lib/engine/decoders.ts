import { Base64 } from 'js-base64';

import { decodePercentEscapes } from '../../utils/percentEncoding';

/** Returns null if `text` is not in the decoder's encoding. */
type Decoder = (text: string) => string | null;

/** Accepts the standard and URL-safe alphabets, with or without padding. */
function decodeBase64(text: string): string | null {
  try {
    return Base64.decode(text);
  } catch {
    return null;
  }
}

const DECODERS: Record<string, Decoder> = {
  percent: decodePercentEscapes,
  base64: decodeBase64,
};

export function isDecoderName(name: string): boolean {
  return name in DECODERS;
}

/** Applies the named decoders in order. Returns null if one of them rejects its input. */
export function decodeTarget(target: string, decoderNames: readonly string[]): string | null {
  let decodedTarget: string | null = target;
  for (const name of decoderNames) {
    if (decodedTarget === null) break;
    decodedTarget = DECODERS[name]?.(decodedTarget) ?? null;
  }
  return decodedTarget;
}
