import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

export function getByteLength(text: string): number {
  return utf8ToBytes(text).length;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** `formatCount(2, 'rule')` gives `2 rules`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
