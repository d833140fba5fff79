import * as v from 'valibot';

import { compileEntry } from './compileEntry';
import type { UnorderedRule } from './compileEntry';
import { EntrySchema } from './entrySchema';

function compileFields(fields: object, id = 'shop.example'): UnorderedRule {
  return compileEntry(id, v.parse(EntrySchema, { name: 'Shop', ...fields }));
}

describe('compileEntry', () => {
  it('takes the host from the id', () => {
    expect(compileFields({ strip: 'ref' }, 'shop.example/item').hosts).toEqual(['shop.example']);
  });

  it('expands braces in hosts', () => {
    const rule = compileFields({ hosts: 'shop.{example,test}', strip: 'ref' });
    expect(rule.hosts).toEqual(['shop.example', 'shop.test']);
  });

  it('gives a global rule no hosts', () => {
    expect(compileFields({ strip: 'ref' }, 'global/ref')).toMatchObject({ site: '*', hosts: [] });
  });

  it('matches subdomains by default', () => {
    expect('https://m.shop.example/').toMatch(new RegExp(compileFields({ strip: 'ref' }).pattern));
  });

  it.each([
    ['https://www.shop.example/aB3', true],
    ['https://blog.shop.example/aB3', false],
    ['https://shop.example/help/pricing', false],
  ])('matches %s with a follow entry: %s', (url, expected) => {
    expect(new RegExp(compileFields({ follow: true }).pattern).test(url)).toBe(expected);
  });

  it('derives an example from a literal path', () => {
    expect(compileFields({ path: '/item', strip: 'ref' }).example).toBe(
      'https://shop.example/item?ref=a1b2',
    );
  });

  it('requires an example when the path is not literal', () => {
    expect(() => compileFields({ path: '/\\d+', strip: 'ref' })).toThrow('example is required');
  });

  it.each([{}, { strip: 'ref', follow: true }])('rejects the actions %j', (fields) => {
    expect(() => compileFields(fields)).toThrow('expected exactly one');
  });

  it('rejects an unknown decoder', () => {
    expect(() => compileFields({ unwrap: 'u', decode: 'rot13' })).toThrow('known decoders');
  });
});
