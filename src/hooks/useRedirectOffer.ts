import { useStore } from 'zustand';

import type { CleanedLink } from '../lib/links/cleanedLink';
import { shouldOfferRedirects } from '../lib/stores/settingsStore';
import { useAppModel } from './useAppModel';

export function useRedirectOffer(link: CleanedLink): boolean {
  return useStore(useAppModel().settings.store, (settings) => shouldOfferRedirects(settings, link));
}
