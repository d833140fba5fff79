import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { SPACING } from '../theme';

export interface AppSwitchProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function AppSwitch({ label, onChange, ...props }: AppSwitchProps): ReactNode {
  return (
    <Switch
      {...props}
      accessibilityLabel={label}
      onValueChange={onChange}
      hitSlop={SPACING.md}
      style={{ opacity: props.disabled ? 0.5 : 1 }}
    />
  );
}
