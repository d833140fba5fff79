import {
  createBuiltInRule,
  createExecutableRule,
  createRuleSet,
} from '../../../test/engineFixtures';
import { CHAIN_TIME_BUDGET_MS, REGEX_TIME_LIMIT_MS } from './customRuleRunner';
import { rewriteUrl } from './rewriteUrl';

const BUILT_IN_RULES = [createBuiltInRule('utm', { params: ['utm_*'] })];

function runChain(href, customRules, getTime = () => 0) {
  return rewriteUrl(href, createRuleSet(BUILT_IN_RULES, { customRules, getTime }));
}

function applyRule(href, fields) {
  return runChain(href, [createExecutableRule('custom', fields)]).result;
}

/** Returns a clock that advances by `intervalMs` at each reading. */
function createTickingClock(intervalMs) {
  let time = 0;
  return () => (time += intervalMs);
}

/** Returns a clock that jumps by a minute after its first reading, then stands still. */
function createPausedClock() {
  return jest.fn(() => 60_000).mockReturnValueOnce(0);
}

describe('replace', () => {
  it('expands groups and keeps the text around the match', () => {
    const rule = { pattern: '/shorts/(?<id>\\w+)', template: '/watch?v=$<id>' };
    expect(applyRule('https://video.example/shorts/a1#t', rule)).toBe(
      'https://video.example/watch?v=a1#t',
    );
  });

  it('replaces only the first match', () => {
    const rule = { pattern: '/old', template: '/new' };
    expect(applyRule('https://a.example/old/old', rule)).toBe('https://a.example/new/old');
  });

  it('discards a result that is not an http(s) URL', () => {
    const rule = { pattern: '^https', template: 'ftp' };
    expect(applyRule('https://a.example/', rule)).toBe('https://a.example/');
  });
});

describe('removeParams', () => {
  const rule = { pattern: 'shop\\.example', action: 'removeParams', params: ['ref', 'aff_*'] };

  it('removes exact and wildcard keys', () => {
    expect(applyRule('https://shop.example/?ref=1&referrer=2&aff_id=3', rule)).toBe(
      'https://shop.example/?referrer=2',
    );
  });

  it('skips a URL that the pattern does not match', () => {
    expect(applyRule('https://a.example/?ref=1', rule)).toBe('https://a.example/?ref=1');
  });
});

describe('unwrap', () => {
  const rule = { pattern: 'out\\.example', action: 'unwrap', unwrapParam: 'to' };

  it('gives the decoded destination to the built-in rules', () => {
    const href = 'https://out.example/?to=https%3A%2F%2Fa.example%2F%3Futm_source%3Dx';
    expect(applyRule(href, rule)).toBe('https://a.example/');
  });

  it('skips a parameter that holds no URL', () => {
    expect(applyRule('https://out.example/?to=home', rule)).toBe('https://out.example/?to=home');
  });
});

describe.each([
  ['the pattern', 'https://a.example/OLD', { pattern: 'old', template: '' }],
  ['removed keys', 'https://a.example/?REF=1', { action: 'removeParams', params: ['ref'] }],
  [
    'the unwrapped key',
    'https://out.example/?TO=https://a.example/',
    { action: 'unwrap', unwrapParam: 'to' },
  ],
])('letter case of %s', (_, href, rule) => {
  it('matters by default', () => {
    expect(applyRule(href, rule)).toBe(href);
  });

  it('is ignored with caseInsensitive', () => {
    expect(applyRule(href, { ...rule, caseInsensitive: true })).toBe('https://a.example/');
  });
});

describe('a pause during evaluation', () => {
  // Long enough for the matcher to read the clock.
  const href = `https://a.example/${'a'.repeat(4000)}/old`;
  const rule = createExecutableRule('good', { pattern: '/a+/old$', template: '/new' });

  it('is followed by a second attempt', () => {
    expect(runChain(href, [rule], createPausedClock())).toMatchObject({
      result: 'https://a.example/new',
      timedOutRuleIds: [],
    });
  });

  it('does not use up the budget of the chain', () => {
    const nextRule = createExecutableRule('next', { pattern: 'new', template: 'newer' });
    expect(runChain(href, [rule, nextRule], createPausedClock())).toMatchObject({
      result: 'https://a.example/newer',
      isOverTimeBudget: false,
    });
  });
});

describe('a rule that times out on both attempts', () => {
  const baseUrl = `https://a.example/${'a'.repeat(40)}`;
  const createSlowRule = (id) => createExecutableRule(id, { pattern: '(a+)+\\1\\d', template: '' });
  const refRule = createExecutableRule('ref', { action: 'removeParams', params: ['ref'] });

  it('is reported', () => {
    const result = runChain(baseUrl, [createSlowRule('slow')], createTickingClock(1));
    expect(result.timedOutRuleIds).toEqual(['slow']);
  });

  it('is stopped at the limit each time', () => {
    const getTime = createTickingClock(1);
    runChain(baseUrl, [createSlowRule('slow')], getTime);
    expect(Math.round(getTime() / REGEX_TIME_LIMIT_MS)).toBe(2);
  });

  it('does not stop the later custom and built-in rules', () => {
    const rules = [createSlowRule('slow'), refRule];
    const result = runChain(`${baseUrl}?ref=x&utm_source=x`, rules, createTickingClock(1));
    expect(result.result).toBe(baseUrl);
  });

  it('is not evaluated again for a new destination', () => {
    const unwrapRule = createExecutableRule('unwrap', { action: 'unwrap', unwrapParam: 'to' });
    const rules = [createSlowRule('slow'), unwrapRule];
    expect(runChain(`${baseUrl}?to=${baseUrl}`, rules, createTickingClock(1))).toMatchObject({
      result: baseUrl,
      timedOutRuleIds: ['slow'],
    });
  });
});

describe('the budget of a chain', () => {
  const RULE_TIME_MS = 10;
  const affordableRuleCount = CHAIN_TIME_BUDGET_MS / RULE_TIME_MS;

  function runAfterIdleRules(idleRuleCount) {
    const rules = [
      ...Array.from({ length: idleRuleCount }, (_, index) =>
        createExecutableRule(`idle-${index}`, { pattern: 'absent' }),
      ),
      createExecutableRule('ref', { action: 'removeParams', params: ['ref'] }),
    ];
    const href = 'https://a.example/?ref=x&utm_source=x';
    return runChain(href, rules, createTickingClock(RULE_TIME_MS));
  }

  it('lets a rule start while time remains', () => {
    expect(runAfterIdleRules(affordableRuleCount - 1)).toMatchObject({
      result: 'https://a.example/',
      isOverTimeBudget: false,
    });
  });

  it('skips the remaining custom rules, but not the built-in rules, once it is spent', () => {
    expect(runAfterIdleRules(affordableRuleCount)).toMatchObject({
      result: 'https://a.example/?ref=x',
      isOverTimeBudget: true,
    });
  });

  it('reports no skipped rule as timed out', () => {
    expect(runAfterIdleRules(affordableRuleCount).timedOutRuleIds).toEqual([]);
  });
});
