import {
  createBuiltInRule,
  createExecutableRule,
  createRuleSet,
} from '../../../test/engineFixtures';
import { MAX_URL_LENGTH } from '../../utils/urlParts';
import { MAX_STEP_COUNT } from './chain';
import { rewriteUrl } from './rewriteUrl';

const RULES = [
  createBuiltInRule('out', {
    kind: 'unwrap',
    hosts: ['out.example'],
    unwrapParam: 'to',
    fallbackUnwrapParams: ['url'],
    params: ['click'],
  }),
  createBuiltInRule('mail', {
    kind: 'unwrap',
    hosts: ['mail.example'],
    pattern: '^https?://mail\\.example/c/([^/?#]+)',
    template: '$1',
    decoders: ['base64'],
  }),
  createBuiltInRule('exit', {
    kind: 'unwrap',
    hosts: ['exit.example'],
    pattern: '^https?://exit\\.example/\\?(http.*)',
    template: '$1',
  }),
  createBuiltInRule('product', {
    kind: 'rewrite',
    hosts: ['shop.example'],
    pattern: '^https?://shop\\.example/dp/(\\w+)/ref=[^/?#]*',
    template: '/dp/$1',
  }),
  createBuiltInRule('utm', {
    params: ['utm_*'],
    isAnonymous: true,
    excludePattern: '^https?://archive\\.example/',
  }),
  createBuiltInRule('subscriber', { params: ['subscriber_id'] }),
  createBuiltInRule('shop', { hosts: ['shop.example', 'shop.test'], params: ['ref'] }),
  createBuiltInRule('video', { hosts: ['video.example'], keepParams: ['v', 't'] }),
  createBuiltInRule('short', { kind: 'followRedirect', hosts: ['short.example'] }),
];

function runChain(href, fields = {}) {
  return rewriteUrl(href, createRuleSet(RULES, fields));
}

function cleanUrl(href, fields = {}) {
  return runChain(href, fields).result;
}

function listRuleIds(href, fields = {}) {
  return runChain(href, fields).steps.map((step) => step.ruleId);
}

function wrapUrl(href) {
  return `https://out.example/?to=${encodeURIComponent(href)}`;
}

function createReplaceRule(pattern, template) {
  return createExecutableRule(`${pattern} to ${template}`, { pattern, template });
}

it('returns null for text that is not a URL', () => {
  expect(runChain('hello')).toBeNull();
});

describe('steps', () => {
  it('records each change with its rule', () => {
    const destination = 'https://a.example/?utm_source=x';
    expect(runChain(wrapUrl(destination)).steps).toEqual([
      {
        ruleId: 'out',
        ruleName: 'out',
        before: wrapUrl(destination),
        after: destination,
        isNewDestination: true,
      },
      {
        ruleId: 'utm',
        ruleName: 'utm',
        before: destination,
        after: 'https://a.example/',
        isNewDestination: false,
      },
    ]);
  });

  it('continues past a rule that matches but changes nothing', () => {
    const customRules = [createReplaceRule('shop', 'shop')];
    expect(listRuleIds('https://shop.example/?ref=x', { customRules })).toEqual(['shop']);
  });

  it('counts only changes toward the step limit', () => {
    const customRules = Array.from({ length: 30 }, () => createReplaceRule('shop', 'shop'));
    expect(cleanUrl('https://shop.example/?ref=x', { customRules })).toBe('https://shop.example/');
  });

  it('stops at the step limit', () => {
    const customRules = Array.from({ length: 30 }, () => createReplaceRule('$', 'a'));
    expect(cleanUrl('https://a.example/', { customRules })).toBe(
      `https://a.example/${'a'.repeat(MAX_STEP_COUNT)}`,
    );
  });

  it('continues an earlier chain', () => {
    const { steps } = runChain('https://short.example/a?utm_source=x');
    expect(rewriteUrl('https://shop.example/?ref=x', createRuleSet(RULES), steps)).toMatchObject({
      original: 'https://short.example/a?utm_source=x',
      steps: [{ ruleId: 'utm' }, { ruleId: 'shop' }],
    });
  });
});

describe('order', () => {
  it('runs custom rules, then built-in rules by order', () => {
    const customRules = [createReplaceRule('old', 'shop')];
    const href = 'https://old.example/dp/1/ref=a?ref=x&utm_source=x';
    expect(listRuleIds(href, { customRules })).toEqual(['old to shop', 'product', 'utm', 'shop']);
  });

  it('gives an unwrapped destination every rule', () => {
    const customRules = [createReplaceRule('^https://old', 'https://shop')];
    const href = wrapUrl(wrapUrl('https://old.example/?ref=x'));
    expect(cleanUrl(href, { customRules })).toBe('https://shop.example/');
  });

  it('applies a rule once per destination', () => {
    const customRules = [createReplaceRule('/old', '')];
    expect(cleanUrl('https://a.example/old/old', { customRules })).toBe('https://a.example/old');
  });

  it('ends at a repeated URL and keeps the last distinct one', () => {
    const customRules = [createReplaceRule('one', 'two'), createReplaceRule('two', 'one')];
    expect(cleanUrl('https://one.example/?utm_source=x', { customRules })).toBe(
      'https://two.example/?utm_source=x',
    );
  });

  it('offers a redirect rule after stripping the short link', () => {
    expect(runChain('https://short.example/a?utm_source=x')).toMatchObject({
      result: 'https://short.example/a',
      redirectRule: { ruleId: 'short', ruleName: 'short' },
    });
  });
});

describe('bytes that no rule removes', () => {
  it.each([
    ['percent escapes and plus signs', '?q=f%23+g%2b%20'],
    ['order and duplicate keys', '?b=2&a=1&b=1'],
    ['valueless and empty keys', '?debug&&x=&=1'],
    ['non-UTF-8 bytes', '?wd=%C4%E3%BA%C3'],
    ['unescaped characters', '?q=café|[1]'],
  ])('keeps %s', (_, search) => {
    expect(cleanUrl(`https://a.example/${search}&utm_source=x`)).toBe(
      `https://a.example/${search}`,
    );
  });

  it('keeps the scheme, authority and path as written', () => {
    expect(cleanUrl('HTTPS://Me@Shop.Example:443/a/../%7e?ref=x')).toBe(
      'HTTPS://Me@Shop.Example:443/a/../%7e',
    );
  });
});

describe('unwrapping', () => {
  it('decodes the target once', () => {
    expect(cleanUrl(wrapUrl('https://a.example/?e=2%2B3'))).toBe('https://a.example/?e=2%2B3');
  });

  it('decodes a path target with the decoders of its rule', () => {
    expect(cleanUrl('https://mail.example/c/aHR0cHM6Ly9hLmV4YW1wbGUv')).toBe('https://a.example/');
  });

  it('finds a target that stripping exposes', () => {
    expect(cleanUrl('https://exit.example/?utm_source=x&https://a.example/')).toBe(
      'https://a.example/',
    );
  });

  it('tries a fallback parameter', () => {
    expect(cleanUrl('https://out.example/?to=home&url=https://a.example/')).toBe(
      'https://a.example/',
    );
  });

  it('removes the keys that the wrapper added to its destination', () => {
    expect(cleanUrl(wrapUrl('https://a.example/?id=1&click=x'))).toBe('https://a.example/?id=1');
  });

  it('encodes whitespace that decoding exposes', () => {
    expect(cleanUrl(wrapUrl('https://a.example/a b'))).toBe('https://a.example/a%20b');
  });

  it('passes the fragment on to a destination without one', () => {
    expect(cleanUrl(`${wrapUrl('https://a.example/')}#top`)).toBe('https://a.example/#top');
  });

  it("prefers the destination's own fragment", () => {
    expect(cleanUrl(`${wrapUrl('https://a.example/#end')}#top`)).toBe('https://a.example/#end');
  });

  it.each(['javascript:alert(1)', '/home', 'https://', ''])(
    'discards the target "%s"',
    (target) => {
      expect(listRuleIds(wrapUrl(target))).toEqual([]);
    },
  );
});

it('discards a step whose result exceeds the length limit', () => {
  const href = 'https://a.example/'.padEnd(MAX_URL_LENGTH, 'a');
  expect(cleanUrl(href, { customRules: [createReplaceRule('$', 'a')] })).toBe(href);
});

describe('site rules', () => {
  it.each([
    'https://m.shop.example/',
    'https://SHOP.Example/',
    'https://shop.example.:8443/',
    'https://shop.example',
    'https://shop.test/',
  ])('match %s', (baseUrl) => {
    expect(cleanUrl(`${baseUrl}?ref=x`)).toBe(baseUrl);
  });

  it.each([
    'https://myshop.example/?ref=x',
    'https://shop.example.other.example/?ref=x',
    'https://shop.example@other.example/?ref=x',
    'https://other.example/shop.example/?ref=x',
    'https://other.example?site=.shop.example/&ref=x',
  ])('do not match %s', (href) => {
    expect(cleanUrl(href)).toBe(href);
  });

  it('remove every key but keepParams', () => {
    expect(cleanUrl('https://video.example/?x1=a&v=1&x2=b&t=5')).toBe(
      'https://video.example/?v=1&t=5',
    );
  });

  it('keep the query and fragment when they rewrite the path', () => {
    expect(cleanUrl('https://shop.example/dp/1/ref=a?th=1#top')).toBe(
      'https://shop.example/dp/1?th=1#top',
    );
  });
});

it('skips a rule whose excludePattern matches', () => {
  expect(listRuleIds('https://archive.example/a?utm_source=x')).toEqual([]);
});

describe('protected links', () => {
  it.each([
    ['signed', 'https://files.example/a?sig=1&utm_source=x'],
    ['signIn', 'https://app.example/login?utm_source=x'],
    ['subscription', 'https://news.example/unsubscribe?subscriber_id=1'],
  ])('leaves a link alone and reports %s', (protection, href) => {
    expect(runChain(href)).toMatchObject({ result: href, protection });
  });

  it('removes anonymous keys from an unsubscribe link', () => {
    expect(cleanUrl('https://news.example/unsubscribe?subscriber_id=1&utm_source=x')).toBe(
      'https://news.example/unsubscribe?subscriber_id=1',
    );
  });

  it('unwraps a signed wrapper and cleans its destination', () => {
    expect(cleanUrl(`${wrapUrl('https://a.example/?utm_source=x')}&sig=1`)).toBe(
      'https://a.example/',
    );
  });

  it('reports no protection if no rule would have changed the link', () => {
    expect(runChain('https://files.example/a?sig=1').protection).toBeNull();
  });

  it('applies custom rules', () => {
    const customRules = [createReplaceRule('files', 'mirror')];
    expect(cleanUrl('https://files.example/?sig=1', { customRules })).toBe(
      'https://mirror.example/?sig=1',
    );
  });
});

describe('fragments', () => {
  it.each([
    ['#utm_source=x', ''],
    ['#page=2&utm_source=x', '#page=2'],
    ['#utm_source=x:~:text=a&text=b', '#:~:text=a&text=b'],
  ])('removes trackers from %s', (hash, expected) => {
    expect(cleanUrl(`https://a.example/${hash}`)).toBe(`https://a.example/${expected}`);
  });

  it.each(['#/list?a=1&utm_source=x', '#utm_source', '#:~:text=a&utm_source=x', '#'])(
    'keeps %s',
    (hash) => {
      expect(cleanUrl(`https://a.example/?utm_source=x${hash}`)).toBe(`https://a.example/${hash}`);
    },
  );
});

describe('excluded hosts', () => {
  const excludedHosts = ['shop.example'];

  it('leaves a site and its subdomains alone and reports why', () => {
    const href = 'https://m.shop.example/?ref=x';
    expect(runChain(href, { excludedHosts })).toMatchObject({
      result: href,
      protection: 'excludedHost',
    });
  });

  it('skips custom rules', () => {
    const customRules = [createReplaceRule('shop', 'store')];
    expect(listRuleIds('https://shop.example/', { excludedHosts, customRules })).toEqual([]);
  });

  it('unwraps a link to an excluded site and stops there', () => {
    expect(cleanUrl(wrapUrl('https://shop.example/?ref=x'), { excludedHosts })).toBe(
      'https://shop.example/?ref=x',
    );
  });

  it('cleans a host that only ends with the same letters', () => {
    expect(cleanUrl('https://myshop.example/?utm_source=x', { excludedHosts })).toBe(
      'https://myshop.example/',
    );
  });
});
