import { useStore } from 'zustand';

import type { CleanedLink } from '../lib/links/cleanedLink';
import { useAppModel, useSetting } from './useAppModel';

/** True if `link` is a short link and both the master switch and its rule are on. */
export function useCanExpand(link: CleanedLink): boolean {
  const { overrides, rewriter } = useAppModel();
  const isAllowed = useSetting('followRedirectsAllowed');
  return useStore(overrides.store, () => isAllowed && rewriter.canExpand(link));
}
