import { useState } from 'react';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { parseUrl } from '../../utils/urlParts';
import { FONTS } from '../theme';
import { AppText } from '../ui/AppText';
import type { AppTextProps } from '../ui/AppText';

const COLLAPSED_LINE_COUNT = 4;

/** A URL with its host in bold. Any other text is shown as it is. */
export function UrlText({ href, ...props }: AppTextProps & { href: string }): ReactNode {
  const url = parseUrl(href);
  // Userinfo is not the host, however much it looks like one.
  const hostStart = url ? Math.max(url.scheme.length, url.origin.lastIndexOf('@') + 1) : 0;
  const hostEnd = url?.origin.length ?? 0;
  return (
    <AppText variant="code" {...props}>
      {href.slice(0, hostStart)}
      <Text style={{ fontFamily: FONTS.monoSemiBold }}>{href.slice(hostStart, hostEnd)}</Text>
      {href.slice(hostEnd)}
    </AppText>
  );
}

/** The selectable result. A long one is cut after a few lines until it is tapped. */
export function ResultText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <UrlText
      href={text}
      variant="result"
      selectable
      suppressHighlighting
      numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
}
