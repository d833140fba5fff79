import { useState } from 'react';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import type { CleanedText } from '../../lib/links/cleanText';
import { getResultText } from '../../lib/links/cleanText';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';
import { EventDetails } from './EventDetails';
import { ResultText, UrlText } from './UrlText';

const PAGE_SIZE = 3;

/** The cleaned text, then the chain of each link in it. */
export function TextResult({ content }: { content: CleanedText }): ReactNode {
  const { events } = content;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Column gap="md">
      <ResultText text={getResultText(content)} />
      {events.slice(0, visibleCount).map((event, index) => (
        <Column key={event.id} gap="md">
          {events.length > 1 && (
            <Column gap="xs">
              <Divider />
              <AppText variant="captionStrong" color="onSurfaceVariant">
                Link {index + 1} of {events.length}
              </AppText>
              <UrlText href={event.result} numberOfLines={1} />
            </Column>
          )}
          <EventDetails event={event} />
        </Column>
      ))}
      {visibleCount < events.length && (
        <AppButton
          label="Show more links"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
