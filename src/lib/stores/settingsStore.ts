import * as v from 'valibot';

import { isHostInSite } from '../../utils/hostnames';
import type { CleanedLink } from '../links/cleanedLink';
import { PersistedValue } from '../storage/persistedValue';
import { createFieldParser } from '../storage/recordParsers';
import type { RecordStorage } from '../storage/recordStorage';

export interface Settings {
  monitorOnLaunch: boolean;
  startAtBoot: boolean;
  /** Takes effect only once the system permission is granted. */
  notify: boolean;
  keepLog: boolean;
  followRedirectsAllowed: boolean;
  hasAnsweredRedirectOffer: boolean;
  hasSeenIntroduction: boolean;
  excludedHosts: string[];
}

const DEFAULT_SETTINGS: Settings = {
  monitorOnLaunch: true,
  startAtBoot: false,
  notify: true,
  keepLog: true,
  followRedirectsAllowed: false,
  hasAnsweredRedirectOffer: false,
  hasSeenIntroduction: false,
  excludedHosts: [],
};

const parseSettings = createFieldParser<Settings>(
  {
    monitorOnLaunch: v.boolean(),
    startAtBoot: v.boolean(),
    notify: v.boolean(),
    keepLog: v.boolean(),
    followRedirectsAllowed: v.boolean(),
    hasAnsweredRedirectOffer: v.boolean(),
    hasSeenIntroduction: v.boolean(),
    excludedHosts: v.array(v.string()),
  },
  DEFAULT_SETTINGS,
);

export class SettingsStore extends PersistedValue<Settings> {
  constructor(records: RecordStorage) {
    super(records, {
      name: 'settings',
      parse: parseSettings,
      defaultValue: DEFAULT_SETTINGS,
      // The user may have turned the log off, so no URL is stored until the settings are known.
      unloadedValue: { ...DEFAULT_SETTINGS, keepLog: false, hasSeenIntroduction: true },
    });
  }

  change(changes: Partial<Settings>): Promise<void> {
    return this.update((settings) => ({ ...settings, ...changes }));
  }

  setFollowRedirectsAllowed(isAllowed: boolean): Promise<void> {
    return this.change({ followRedirectsAllowed: isAllowed, hasAnsweredRedirectOffer: true });
  }

  addExcludedHost(hostname: string): Promise<void> {
    return this.update((settings) =>
      isHostExcluded(settings, hostname)
        ? settings
        : { ...settings, excludedHosts: [...settings.excludedHosts, hostname].sort() },
    );
  }

  removeExcludedHost(hostname: string): Promise<void> {
    return this.update((settings) => ({
      ...settings,
      excludedHosts: settings.excludedHosts.filter((host) => host !== hostname),
    }));
  }
}

export function isHostExcluded(settings: Settings, hostname: string): boolean {
  return settings.excludedHosts.some((site) => isHostInSite(hostname, site));
}

/** True for a short link until the user has decided whether short links are expanded. */
export function shouldOfferRedirects(settings: Settings, link: CleanedLink): boolean {
  return link.redirect !== null && !settings.hasAnsweredRedirectOffer;
}
