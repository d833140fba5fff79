import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { runInThisContext } from 'node:vm';

import { CustomRuleStore } from '../customRules/customRuleStore';
import { toCleanedLink } from '../links/cleanedLink';
import { Rewriter } from '../links/rewriter';
import { MAX_HOP_COUNT } from '../redirects/followRedirects';
import { REDIRECT_TIMEOUT_MS } from '../services';
import { RecordStorage } from '../storage/recordStorage';
import { OverrideStore } from '../stores/overrideStore';
import { SettingsStore } from '../stores/settingsStore';
import { ToastStore } from '../stores/toastStore';
import { createRedirectResolver } from './redirectResolver';

/** jest-expo replaces the global `fetch` with a mock, so this is Node's from outside the sandbox. */
const nodeFetch = runInThisContext('fetch');

const SHORT_LINK = 'https://bit.ly/start';
const DESTINATION = 'https://shop.example/item?id=5';
const UNRESOLVED = { status: 0 };

let server;
/** The method and the original URL of each request that the server received. */
let requests;
let handleRequest;

/** Sends the request for any host to the loopback server, so no test reaches the network. */
const loopbackFetch = jest.fn((url, init) =>
  nodeFetch(`http://127.0.0.1:${server.address().port}/${encodeURIComponent(url)}`, init),
);
const resolver = createRedirectResolver(loopbackFetch);

function getOriginalUrl(request) {
  return decodeURIComponent(request.url.slice(1));
}

function respondWith(status, headers = {}) {
  handleRequest = (_request, response) => response.writeHead(status, headers).end();
}

function serveRedirects(locationsByUrl) {
  handleRequest = (request, response) => {
    const location = locationsByUrl[getOriginalUrl(request)];
    response.writeHead(location ? 301 : 200, location ? { location } : {}).end();
  };
}

beforeEach(async () => {
  requests = [];
  handleRequest = () => {};
  server = createServer((request, response) => {
    requests.push(`${request.method} ${getOriginalUrl(request)}`);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

describe('one hop', () => {
  test.each([301, 302, 303, 307, 308])(
    'HEAD resolves a %i without following it',
    async (status) => {
      respondWith(status, { location: '/next' });
      expect(await resolver.resolve(SHORT_LINK)).toEqual({ status, location: '/next' });
      expect(requests).toEqual([`HEAD ${SHORT_LINK}`]);
    },
  );

  test.each([400, 403, 404, 405, 501])('GET follows a HEAD refused with %i', async (status) => {
    handleRequest = (request, response) =>
      request.method === 'HEAD'
        ? response.writeHead(status).end()
        : response.writeHead(302, { location: DESTINATION }).end();
    expect(await resolver.resolve(SHORT_LINK)).toEqual({ status: 302, location: DESTINATION });
    expect(requests).toEqual([`HEAD ${SHORT_LINK}`, `GET ${SHORT_LINK}`]);
  });

  test('a 200 is unresolved and is not retried with GET', async () => {
    respondWith(200, { location: DESTINATION });
    expect(await resolver.resolve(SHORT_LINK)).toEqual(UNRESOLVED);
    expect(requests).toHaveLength(1);
  });

  test('an error status for both methods is unresolved', async () => {
    respondWith(500, { location: DESTINATION });
    expect(await resolver.resolve(SHORT_LINK)).toEqual(UNRESOLVED);
  });

  test('a missing Location is unresolved', async () => {
    respondWith(302);
    expect(await resolver.resolve(SHORT_LINK)).toEqual(UNRESOLVED);
  });

  test('a dropped connection is unresolved', async () => {
    handleRequest = (request) => request.socket.destroy();
    expect(await resolver.resolve(SHORT_LINK)).toEqual(UNRESOLVED);
  });

  test('no response is unresolved at the timeout', async () => {
    jest.useFakeTimers();
    const result = resolver.resolve(SHORT_LINK);
    await once(server, 'request');
    jest.advanceTimersByTime(REDIRECT_TIMEOUT_MS);
    expect(await result).toEqual(UNRESOLVED);
  });

  test('the signal aborts a pending request', async () => {
    jest.useFakeTimers();
    const controller = new AbortController();
    const result = resolver.resolve(SHORT_LINK, controller.signal);
    await once(server, 'request');
    controller.abort();
    expect(await result).toEqual(UNRESOLVED);
  });

  test('an aborted signal sends no request', async () => {
    const controller = new AbortController();
    controller.abort();
    expect(await resolver.resolve(SHORT_LINK, controller.signal)).toEqual(UNRESOLVED);
    expect(requests).toEqual([]);
  });

  test('the connection closes before the end of a GET body', async () => {
    let responseClosed;
    handleRequest = (request, response) => {
      if (request.method === 'HEAD') return response.writeHead(405).end();
      responseClosed = once(response, 'close');
      response.writeHead(302, { location: DESTINATION }).write('unterminated body');
    };
    expect(await resolver.resolve(SHORT_LINK)).toEqual({ status: 302, location: DESTINATION });
    await responseClosed;
  });

  test('no cookie is sent', async () => {
    const cookies = [];
    handleRequest = (request, response) => {
      cookies.push(request.headers.cookie);
      response.writeHead(405, { 'set-cookie': 'visitor=1' }).end();
    };
    await resolver.resolve(SHORT_LINK);
    expect(cookies).toEqual([undefined, undefined]);
    // Node has no cookie jar. On a phone, this option is what disables it.
    expect(loopbackFetch.mock.lastCall[1].credentials).toBe('omit');
  });

  test('the request forbids caching', async () => {
    respondWith(301, { location: DESTINATION });
    const [[request]] = await Promise.all([once(server, 'request'), resolver.resolve(SHORT_LINK)]);
    expect(request.headers['cache-control']).toBe('no-store');
  });
});

describe('with followRedirects and the built-in rules', () => {
  async function expandLink(href, { isMasterSwitchOn = true, isRuleOn = true } = {}) {
    await AsyncStorage.clear();
    const records = new RecordStorage(AsyncStorage);
    const settings = new SettingsStore(records);
    const overrides = new OverrideStore(records);
    const customRules = new CustomRuleStore(records, crypto.randomUUID);
    await Promise.all([settings.load(), overrides.load(), customRules.load()]);
    const rewriter = new Rewriter({
      settings,
      overrides,
      customRules,
      resolver,
      toasts: new ToastStore(),
    });
    const link = toCleanedLink(rewriter.rewrite(href));
    await settings.change({ followRedirectsAllowed: isMasterSwitchOn });
    await overrides.setEnabled(link.redirect.ruleId, isRuleOn);
    return rewriter.expand(link);
  }

  function serveChain(hopCount) {
    const urls = [
      SHORT_LINK,
      ...Array.from({ length: hopCount - 1 }, (_, index) => `https://bit.ly/hop${index}`),
    ];
    serveRedirects(
      Object.fromEntries(urls.map((url, index) => [url, urls[index + 1] ?? DESTINATION])),
    );
  }

  test('the destination is cleaned and never requested', async () => {
    serveRedirects({ [SHORT_LINK]: `${DESTINATION}&utm_source=mail` });
    expect(await expandLink(SHORT_LINK)).toMatchObject({ result: DESTINATION, redirect: null });
    expect(requests).toEqual([`HEAD ${SHORT_LINK}`]);
  });

  test('the request uses https and has no userinfo or trackers', async () => {
    serveChain(1);
    await expandLink('http://user:secret@bit.ly/start?utm_source=mail');
    expect(requests).toEqual([`HEAD ${SHORT_LINK}`]);
  });

  test('a relative Location is resolved against the short link', async () => {
    serveRedirects({ [SHORT_LINK]: '/next', 'https://bit.ly/next': DESTINATION });
    expect((await expandLink(SHORT_LINK)).result).toBe(DESTINATION);
  });

  test('a loop is unresolved and requests each URL once', async () => {
    serveRedirects({ [SHORT_LINK]: '/next', 'https://bit.ly/next': SHORT_LINK });
    expect(await expandLink(SHORT_LINK)).toMatchObject({
      result: SHORT_LINK,
      redirect: { status: 'unresolved' },
    });
    expect(requests).toEqual([`HEAD ${SHORT_LINK}`, 'HEAD https://bit.ly/next']);
  });

  test('a chain at the hop limit is resolved', async () => {
    serveChain(MAX_HOP_COUNT);
    expect((await expandLink(SHORT_LINK)).result).toBe(DESTINATION);
  });

  test('a chain beyond the hop limit is unresolved', async () => {
    serveChain(MAX_HOP_COUNT + 1);
    expect(await expandLink(SHORT_LINK)).toMatchObject({
      result: SHORT_LINK,
      redirect: { status: 'unresolved' },
    });
    expect(requests).toHaveLength(MAX_HOP_COUNT);
  });

  test('the server gets zero hits with the master switch off', async () => {
    serveChain(1);
    await expandLink(SHORT_LINK, { isMasterSwitchOn: false });
    expect(requests).toEqual([]);
  });

  test('the server gets zero hits with the rule off', async () => {
    serveChain(1);
    await expandLink(SHORT_LINK, { isRuleOn: false });
    expect(requests).toEqual([]);
  });
});
