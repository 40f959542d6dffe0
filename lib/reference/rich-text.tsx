import type { ReactElement } from 'react';

import type { RichText, Span } from '@/core/reference/model';

import { SpanishText } from '../bubble/spanish-text';
import { Text } from '../platform/primitives';
import { TextLink } from '../platform/tab-stops';
import { openArticle } from '../shell/links';

const STYLES: Record<NonNullable<Span['style']>, string> = {
  bold: 'font-bold',
  notation: 'font-ipa text-link',
  wrong: 'text-wrong line-through',
};

/** An article's running text, inside a `Text`. `bold` adds to the style of bold runs. */
export function Rich({ text, bold = '' }: { text: RichText; bold?: string }): ReactElement {
  return (
    <>
      {text.map(({ text: run, style, link }, place) => {
        if (link !== undefined) {
          return (
            <TextLink
              key={place}
              className="text-link underline"
              onPress={() => {
                openArticle(link);
              }}
            >
              {run}
            </TextLink>
          );
        }
        const around = { before: text[place - 1]?.text ?? '', after: text[place + 1]?.text ?? '' };
        if (style === undefined) return <SpanishText key={place} text={run} around={around} />;
        return (
          <Text key={place} className={`${STYLES[style]} ${style === 'bold' ? bold : ''}`}>
            {style === 'bold' ? <SpanishText text={run} around={around} /> : run}
          </Text>
        );
      })}
    </>
  );
}
