import { useStore } from 'zustand';

import { isRuleEnabled } from '../lib/stores/overrideStore';
import { useAppModel, useSetting } from './useAppModel';

interface SwitchState {
  value: boolean;
  disabled: boolean;
  onChange(value: boolean): void;
}

/** The persisted switch of a follow-redirect rule. It is disabled while the master switch is off. */
export function useRedirectRuleSwitch(ruleId: string): SwitchState {
  const { overrides, toasts } = useAppModel();
  return {
    value: useStore(overrides.store, (state) => isRuleEnabled(state, ruleId)),
    disabled: !useSetting('followRedirectsAllowed'),
    onChange: (value) => toasts.reportFailure(overrides.setEnabled(ruleId, value)),
  };
}
