import type { EventSource, RewriteEvent } from './cleanedLink';
import type { LinkEvents } from './linkEvents';
import { splitText } from './textSegments';
import type { TextRejection } from './textSegments';

export interface CleanedText {
  events: RewriteEvent[];
  surroundingTexts: string[];
}

/** Cleans and records each link in `text`. Short links go on resolving after this returns. */
export function cleanText(
  linkEvents: LinkEvents,
  text: string,
  source: EventSource,
): CleanedText | TextRejection {
  const segments = splitText(text);
  if (typeof segments === 'string') return segments;
  const events = segments.links.flatMap((href) => linkEvents.createEvent(href, source) ?? []);
  events.forEach((event) => linkEvents.completeEvent(event));
  return { events, surroundingTexts: segments.surroundingTexts };
}

/** Returns the original text with each link replaced by its result. */
export function getResultText({ events, surroundingTexts }: CleanedText): string {
  return surroundingTexts.map((text, index) => text + (events[index]?.result ?? '')).join('');
}
