import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import { useColors } from '../theme';
import type { ColorRole } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon, hidden from screen readers. */
export function AppIcon({ name, size = 22, color = 'onSurfaceVariant' }: AppIconProps): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
