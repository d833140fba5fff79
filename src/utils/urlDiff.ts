import { parseUrlWithParams } from './urlParams';
import type { UrlWithParams } from './urlParams';

export type DiffChange = 'kept' | 'removed' | 'added';

export interface DiffRow {
  change: DiffChange;
  text: string;
  /** What a screen reader says: the key of a parameter, or the host or path. */
  label: string;
}

type Component = Omit<DiffRow, 'change'>;

function createComponent(text: string): Component {
  return { text, label: text };
}

function listParamComponents(url: UrlWithParams): Component[] {
  const queryComponents = url.queryParams
    .filter((param) => param.raw !== '')
    .map((param) => ({ text: param.raw, label: param.key }));
  if (url.fragmentParams.length > 0) {
    return queryComponents.concat(
      url.fragmentParams.map((param) => ({ text: `#${param.raw}`, label: param.key })),
    );
  }
  return url.hash.length > 1 ? [...queryComponents, createComponent(url.hash)] : queryComponents;
}

/** Compares as multisets, so that one of two equal components can be removed. */
function diffComponents(before: Component[], after: Component[]): DiffRow[] {
  const addedComponents = after.slice();
  const rows = before.map((component): DiffRow => {
    const index = addedComponents.findIndex(({ text }) => text === component.text);
    if (index !== -1) addedComponents.splice(index, 1);
    return { ...component, change: index === -1 ? 'removed' : 'kept' };
  });
  return rows.concat(addedComponents.map((component) => ({ ...component, change: 'added' })));
}

/** The host and path share a row unless exactly one of them changed. */
function diffBase(before: UrlWithParams, after: UrlWithParams): DiffRow[] {
  const prefixLength = before.scheme === after.scheme ? before.scheme.length : 0;
  const diffText = (getText: (url: UrlWithParams) => string): DiffRow[] =>
    diffComponents([createComponent(getText(before))], [createComponent(getText(after))]);
  const getHost = (url: UrlWithParams): string => url.origin.slice(prefixLength);

  if ((before.origin === after.origin) === (before.path === after.path)) {
    return diffText((url) => getHost(url) + url.path);
  }
  return [...diffText(getHost), ...diffText((url) => url.path)].filter((row) => row.text !== '');
}

/** Returns one row for a whole URL, without its scheme. */
export function createUrlRow(href: string, change: DiffChange): DiffRow {
  const url = parseUrlWithParams(href);
  return { change, text: href.slice(url?.scheme.length), label: url?.hostname ?? href };
}

/** Compares two URLs by host, path and parameter, never by character. */
export function diffUrls(beforeHref: string, afterHref: string): DiffRow[] {
  const before = parseUrlWithParams(beforeHref);
  const after = parseUrlWithParams(afterHref);
  if (!before || !after) {
    return [createUrlRow(beforeHref, 'removed'), createUrlRow(afterHref, 'added')];
  }
  return [
    ...diffBase(before, after),
    ...diffComponents(listParamComponents(before), listParamComponents(after)),
  ];
}

/** Rounded down, so that a link is never 100% shorter. Zero or less if `after` is not shorter. */
export function getPercentShorter(before: string, after: string): number {
  return Math.floor((100 * (before.length - after.length)) / before.length);
}

const MAX_CHANGED_ROW_COUNT = 6;
const MAX_KEPT_ROW_COUNT = 4;

/** Returns the first few changed rows and the first few kept rows, in their original order. */
export function abridgeDiff(rows: DiffRow[]): DiffRow[] {
  const visibleRows = new Set([
    ...rows.filter((row) => row.change !== 'kept').slice(0, MAX_CHANGED_ROW_COUNT),
    ...rows.filter((row) => row.change === 'kept').slice(0, MAX_KEPT_ROW_COUNT),
  ]);
  return rows.filter((row) => visibleRows.has(row));
}

/** Returns a summary for screen readers, such as `Removed utm_source, fbclid`. */
export function describeDiff(rows: DiffRow[]): string {
  const describeChange = (change: DiffChange, verb: string): string[] => {
    const labels = rows.filter((row) => row.change === change).map((row) => row.label);
    return labels.length > 0 ? [`${verb} ${labels.join(', ')}`] : [];
  };
  return [...describeChange('removed', 'Removed'), ...describeChange('added', 'Added')].join('. ');
}
