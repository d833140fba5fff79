import { REDIRECT_TIMEOUT_MS } from '../src/lib/services';
import type { RedirectResolver, RedirectResponse } from '../src/lib/services';

export type ResolverMode = 'online' | 'timeout' | 'offline' | 'refuseHead';

const UNRESOLVED: RedirectResponse = { status: 0 };

/** Resolves to false if `signal` aborts first. */
function waitFor(durationMs: number, signal?: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(true), durationMs);
    signal?.addEventListener('abort', () => resolve(false));
  });
}

export class FakeResolver implements RedirectResolver {
  mode: ResolverMode = 'online';
  latencyMs = 0;
  callCount = 0;
  /** The requests that a server would have received, as `<method> <url>`. */
  readonly requests: string[] = [];

  /** `locations` maps a URL to the Location that it redirects to. */
  constructor(readonly locations: Record<string, string> = {}) {}

  async resolve(url: string, signal?: AbortSignal): Promise<RedirectResponse> {
    this.callCount += 1;
    if (this.mode === 'offline') return UNRESOLVED;
    this.requests.push(`HEAD ${url}`);
    if (this.mode === 'refuseHead') this.requests.push(`GET ${url}`);
    if (this.mode === 'timeout') {
      await waitFor(REDIRECT_TIMEOUT_MS, signal);
      return UNRESOLVED;
    }
    if (this.latencyMs > 0 && !(await waitFor(this.latencyMs, signal))) return UNRESOLVED;
    const location = this.locations[url];
    return location === undefined ? UNRESOLVED : { status: 301, location };
  }
}
