import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { Point } from '@/core/geometry';
import { wordSpans } from '@/core/spanish/text';

import { TappableWord } from '../components/tappable-word';
import { IsFirstDraft } from '../hooks/use-gradual';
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
  // An element for each word looks the same as plain text, and no one taps that soon.
  const isDraft = use(IsFirstDraft);
  const spans = isDraft && bold.length === 0 ? [] : wordSpans(text);
  const boldAt = boldPlaces(
    spans.map((span) => span.text.toLowerCase()),
    bold,
  );
  const pieces: ReactNode[] = [];
  let drawn = 0;
  spans.forEach(({ text: shown, start, end }, place) => {
    if (isDraft ? !boldAt.has(place) : /^\d+$/.test(shown)) return;
    const open = (point: Point): void => {
      const before = start === 0 ? /\p{Script=Latin}+$/u.exec(around?.before ?? '') : null;
      const after = end === text.length ? /^\p{Script=Latin}+/u.exec(around?.after ?? '') : null;
      openBubble({ word: `${before?.[0] ?? ''}${shown}${after?.[0] ?? ''}`, ...point });
    };
    pieces.push(
      text.slice(drawn, start),
      <TappableWord
        key={start}
        className={boldAt.has(place) ? 'font-bold text-link' : ''}
        onPress={open}
      >
        {shown}
      </TappableWord>,
    );
    drawn = end;
  });
  return <>{[...pieces, text.slice(drawn)]}</>;
}
