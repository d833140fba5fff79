import { AppState, Platform } from 'react-native';

import { LinkhuskDevice } from '../../../modules/linkhusk-device';
import type { LifecycleService, LifecycleState } from '../services';

/** On iOS, `active` implies focus. On Android, focus can arrive before JavaScript listens. */
function queryWindowFocus(): boolean {
  return Platform.OS === 'ios' || LinkhuskDevice.hasWindowFocus();
}

function computeState(hasWindowFocus: boolean): LifecycleState {
  if (AppState.currentState === 'background') return 'background';
  return AppState.currentState === 'active' && hasWindowFocus ? 'focused' : 'inactive';
}

export function createLifecycleService(): LifecycleService {
  const listeners = new Set<(state: LifecycleState) => void>();
  let state: LifecycleState;

  function updateState(hasWindowFocus: boolean): void {
    const nextState = computeState(hasWindowFocus);
    if (nextState === state) return;
    state = nextState;
    listeners.forEach((listener) => listener(nextState));
  }

  AppState.addEventListener('change', () => updateState(queryWindowFocus()));
  if (Platform.OS === 'android') {
    AppState.addEventListener('focus', () => updateState(true));
    AppState.addEventListener('blur', () => updateState(false));
  }
  updateState(queryWindowFocus());

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
