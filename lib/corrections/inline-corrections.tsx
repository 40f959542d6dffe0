import { Fragment } from 'react';
import type { ReactElement } from 'react';

import type { Correction } from '@/core/protocol/ai/corrections';

import { SpanishText } from '../bubble/spanish-text';
import { Text } from '../platform/primitives';
import { splitChange } from './split-change';

/** One correction: what goes is struck out, and what comes follows it. It goes inside a `Text`. */
export function ChangeText({
  text,
  correction,
}: {
  text: string;
  correction: Correction;
}): ReactElement {
  const { start, end, replacement, severity } = correction;
  const { before, removed, added, after } = splitChange(text.slice(start, end), replacement);
  const isError = severity === 'error';
  return (
    <>
      {before}
      <Text className={`line-through ${isError ? 'text-wrong' : 'text-hint'}`}>{removed}</Text>
      {removed !== '' && added !== '' && ' '}
      <Text className={`font-semibold underline ${isError ? 'text-correct' : 'text-hint'}`}>
        {added}
      </Text>
      {after}
    </>
  );
}

interface InlineCorrectionsProps {
  text: string;
  corrections: readonly Correction[];
}

/** The learner's text with its errors corrected in place. Advice on style is only underlined. */
export function InlineCorrections({ text, corrections }: InlineCorrectionsProps): ReactElement {
  return (
    <Text className="px-4 py-3 text-lg text-ink">
      {corrections.map((correction, place) => (
        <Fragment key={correction.start}>
          <SpanishText text={text.slice(corrections[place - 1]?.end, correction.start)} />
          {correction.severity === 'error' ? (
            <ChangeText text={text} correction={correction} />
          ) : (
            <Text className="text-hint underline decoration-dotted">
              {text.slice(correction.start, correction.end)}
            </Text>
          )}
        </Fragment>
      ))}
      <SpanishText text={text.slice(corrections.at(-1)?.end)} />
    </Text>
  );
}
