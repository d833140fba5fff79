import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONTS, useColors } from '../theme';
import { AppText } from './AppText';
import type { AppTextProps } from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  query: string;
}

/** Sets the first case-insensitive occurrence of `query` in bold. */
export function HighlightedText({ text, query, ...props }: HighlightedTextProps): ReactNode {
  const colors = useColors();
  const start = query === '' ? -1 : text.toLowerCase().indexOf(query.toLowerCase());
  if (start === -1) return <AppText {...props}>{text}</AppText>;
  const end = start + query.length;
  return (
    <AppText {...props}>
      {text.slice(0, start)}
      <Text style={{ fontFamily: FONTS.bold, color: colors.primary }}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </AppText>
  );
}
