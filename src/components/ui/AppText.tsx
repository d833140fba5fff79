import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import { TEXT_STYLES, useColors } from '../theme';
import type { ColorRole, TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return <Text {...props} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}
