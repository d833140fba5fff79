import { REDIRECT_TIMEOUT_MS, type RedirectResolver, type RedirectResponse } from '../services';

/** The subset of `fetch` that the resolver uses. It must honor `redirect: 'manual'`. */
export type Fetch = (
  url: string,
  init: {
    method: string;
    redirect: 'manual';
    credentials: 'omit';
    headers: Record<string, string>;
    signal: AbortSignal;
  },
) => Promise<Pick<Response, 'status' | 'headers'>>;

const UNRESOLVED: RedirectResponse = { status: 0 };

export function createRedirectResolver(fetch: Fetch): RedirectResolver {
  function sendRequest(method: string, url: string, signal: AbortSignal): ReturnType<Fetch> {
    return fetch(url, {
      method,
      redirect: 'manual',
      credentials: 'omit',
      // Keeps the URL and its Location out of the HTTP disk cache.
      headers: { 'Cache-Control': 'no-store' },
      signal,
    });
  }

  async function requestHop(url: string, signal: AbortSignal): Promise<RedirectResponse> {
    const headResponse = await sendRequest('HEAD', url, signal);
    // Servers refuse HEAD with 400, 403 and 404 as well as 405 and 501.
    const isHeadRefused = headResponse.status >= 400;
    const { status, headers } = isHeadRefused
      ? await sendRequest('GET', url, signal)
      : headResponse;
    const location = headers.get('Location');
    return status >= 300 && status < 400 && location ? { status, location } : UNRESOLVED;
  }

  return {
    async resolve(url, signal) {
      if (signal?.aborted) return UNRESOLVED;
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timer = setTimeout(abortRequest, REDIRECT_TIMEOUT_MS);
      signal?.addEventListener('abort', abortRequest);
      try {
        return await requestHop(url, controller.signal);
      } catch {
        return UNRESOLVED;
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
        // expo/fetch buffers the body of a GET response until the request is aborted.
        abortRequest();
      }
    },
  };
}
