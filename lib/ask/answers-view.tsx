import { memo } from 'react';
import type { ReactElement } from 'react';

import type { AskOutput } from '@/core/protocol/ai/ask';
import type { Language } from '@/core/protocol/languages';

import { LearnerBubble, ReplyBubble } from '../conversation/bubbles';
import type { Exchange } from '../conversation/use-thread';
import { Text } from '../platform/primitives';
import { explanationPassages } from '../speech/passages';
import type { Passage } from '../speech/passages';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { ExampleLine } from '../words/example';

/** An answer keeps its language, so that it gets the right voice after the interface's has changed. */
export type Answer = AskOutput & { language: Language };

export function passagesOf({ answer, examples, language }: Answer): Passage[] {
  return [
    ...explanationPassages(answer, language),
    ...examples.map(({ es }): Passage => ({ text: es, language: 'es' })),
  ];
}

const AnswerView = memo(function AnswerView({ said, output }: Exchange<Answer>): ReactElement {
  return (
    <>
      <LearnerBubble text={said} />
      <ReplyBubble actions={<ReadAloudButton passages={passagesOf(output)} />}>
        <Text className="text-base text-ink">{output.answer}</Text>
        {output.examples.map(({ es, translation }, i) => (
          <ExampleLine key={i} es={es} translation={translation === '' ? undefined : translation} />
        ))}
      </ReplyBubble>
    </>
  );
});

export function AnswersView({ output: exchanges }: { output: Exchange<Answer>[] }): ReactElement[] {
  return exchanges.map((exchange, place) => <AnswerView key={place} {...exchange} />);
}
