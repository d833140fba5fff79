import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppModel } from '../lib/appModel';
import type { Settings } from '../lib/stores/settingsStore';

export const AppModelContext = createContext<AppModel | null>(null);

export function useAppModel(): AppModel {
  const model = useContext(AppModelContext);
  if (!model) throw new Error('useAppModel requires an AppModelContext provider');
  return model;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useAppModel().settings.store, (settings) => settings[name]);
}
