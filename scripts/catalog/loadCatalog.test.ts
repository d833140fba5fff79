import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadCatalog } from './loadCatalog';
import type { Catalog } from './loadCatalog';
import { validateRules } from './validateRules';

function loadSources(...sources: string[]): Catalog {
  const sourceDirectory = mkdtempSync(join(tmpdir(), 'catalog-'));
  try {
    sources.forEach((source, index) =>
      writeFileSync(join(sourceDirectory, `${index}.yaml`), source),
    );
    return loadCatalog(sourceDirectory);
  } finally {
    rmSync(sourceDirectory, { recursive: true });
  }
}

function validateSources(...sources: string[]): string[] {
  return validateRules(loadSources(...sources).rules);
}

describe('loadCatalog', () => {
  it('orders unwrap, site, global and keep-list rules', () => {
    const { rules } = loadSources(
      'a.example/keep: { name: A, keep: id, example: "https://a.example/?x=1" }',
      'global/utm: { name: UTM, strip: utm_* }',
      'a.example: { name: A, strip: ref }',
      'a.example/out: { name: A, unwrap: u }',
    );
    expect(rules.map((rule) => rule.id)).toEqual([
      'a.example/out',
      'a.example',
      'global/utm',
      'a.example/keep',
    ]);
  });

  it('reports an invalid entry with its file and id', () => {
    expect(loadSources('a.example: { name: A, stirp: ref }').errors).toEqual([
      expect.stringContaining('0.yaml: a.example:'),
    ]);
  });
});

describe('validateRules', () => {
  it('reports a duplicate id', () => {
    expect(
      validateSources('a.example: { name: A, strip: ref }', 'a.example: { name: A, unwrap: u }'),
    ).toEqual(['a.example: duplicate id']);
  });

  it('reports two rules with one kind and pattern', () => {
    expect(
      validateSources('a.example: { name: A, strip: x }', 'a.example/2: { name: A, strip: y }'),
    ).toEqual(['a.example/2: same kind and pattern as a.example']);
  });

  it('reports an example that the rule does not change', () => {
    expect(
      validateSources('a.example: { name: A, strip: ref, example: "https://a.example/" }'),
    ).toEqual(['a.example: does not apply to its example https://a.example/']);
  });

  it('reports a site key that a global rule removes', () => {
    expect(
      validateSources(
        'global/utm: { name: U, strip: utm_* }',
        'a.example: { name: A, strip: utm_id }',
      ),
    ).toEqual(['a.example: repeats global keys: utm_id']);
  });

  it('accepts a site key that a global rule removes on some paths only', () => {
    expect(
      validateSources(
        'global/p: { name: P, path: /p/, strip: r }',
        'a.example: { name: A, strip: r }',
      ),
    ).toEqual([]);
  });

  it('reports a global wildcard that is too short to index', () => {
    expect(validateSources('global/u: { name: U, strip: u* }')).toEqual([
      'global/u: wildcard prefix too short: u*',
    ]);
  });
});
