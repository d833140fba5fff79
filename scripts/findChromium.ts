import { sync as findExecutable } from 'which';

/** Returns `CHROMIUM_PATH`, or else the `chromium` on the `PATH`. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? findExecutable('chromium');
}
