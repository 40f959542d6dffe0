import type { ReactElement, ReactNode } from 'react';

import type { Sentence } from '@/core/dictionary/sentences';
import { hasChinese } from '@/core/spanish/text';

import { Text, View } from '../platform/primitives';
import { ExampleLine } from './example';
import { SourceLine } from './source-line';

function withBold(text: string, part: string | undefined): ReactNode {
  const start = part === undefined ? -1 : text.indexOf(part);
  if (part === undefined || start < 0) return text;
  return (
    <>
      {text.slice(0, start)}
      <Text className="font-bold text-link">{part}</Text>
      {text.slice(start + part.length)}
    </>
  );
}

/** `matched` is what the sentences were found by: Spanish forms, or one Chinese text. */
export function SentenceList({
  sentences,
  matched,
}: {
  sentences: Sentence[];
  matched: string[];
}): ReactElement {
  return (
    <View className="gap-2">
      {sentences.map(({ es, zh, source }) => (
        <ExampleLine
          key={es}
          es={es}
          bold={matched}
          translation={withBold(zh, matched.find(hasChinese))}
          footer={<SourceLine source={source} />}
        />
      ))}
    </View>
  );
}
