import type { ReactElement, ReactNode } from 'react';

import { wordSpans } from '@/core/spanish/text';

import { Text } from '../platform/primitives';
import { openBubble } from './bubble-store';

interface SpanishTextProps {
  text: string;
  /** Lower-case words and phrases to show in bold. */
  bold?: readonly string[];
  /** The text just before and after, where styling splits a word. */
  around?: { before: string; after: string };
}

/** The places of the words that belong to one of the forms. */
function boldPlaces(words: string[], forms: readonly string[]): Set<number> {
  const places = new Set<number>();
  for (const parts of forms.map((form) => form.split(' '))) {
    words.forEach((_, start) => {
      if (parts.every((part, i) => words[start + i] === part))
        parts.forEach((__, i) => places.add(start + i));
    });
  }
  return places;
}

/** Text in which each Latin-script word opens the bubble. It goes inside a `Text`. */
export function SpanishText({ text, bold = [], around }: SpanishTextProps): ReactElement {
  const spans = wordSpans(text);
  const boldAt = boldPlaces(
    spans.map((span) => span.text.toLowerCase()),
    bold,
  );
  const pieces: ReactNode[] = [];
  spans.forEach(({ text: shown, start, end }, place) => {
    pieces.push(text.slice(spans[place - 1]?.end ?? 0, start));
    const before = start === 0 ? (/\p{Script=Latin}+$/u.exec(around?.before ?? '')?.[0] ?? '') : '';
    const after =
      end === text.length ? (/^\p{Script=Latin}+/u.exec(around?.after ?? '')?.[0] ?? '') : '';
    pieces.push(
      /^\d+$/.test(shown) ? (
        shown
      ) : (
        <Text
          key={start}
          className={boldAt.has(place) ? 'font-bold text-link' : undefined}
          onPress={({ nativeEvent: { pageX, pageY } }) =>
            openBubble({ word: before + shown + after, x: pageX, y: pageY })
          }
        >
          {shown}
        </Text>
      ),
    );
  });
  return <>{[...pieces, text.slice(spans.at(-1)?.end ?? 0)]}</>;
}
