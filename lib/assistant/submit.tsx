import type { ReactElement } from 'react';

import type { AiKind } from '@/core/protocol/ai/kind';

import { AiStatus, SampleBanner } from '../ai/ai-status';
import type { Ai } from '../ai/use-ai';
import { Button } from '../components/buttons';
import { View } from '../platform/primitives';

interface SubmitProps<Input, Output> {
  label: string;
  kind: AiKind<Input, Output>;
  ai: Ai<Input, Output>;
  input: Input;
  onAnswer?: Parameters<Ai<Input, Output>['ask']>[1];
}

/** A form's button, which works once the server's own rules accept the input, and how the call goes. */
export function Submit<Input, Output>({
  label,
  kind,
  ai,
  input,
  onAnswer,
}: SubmitProps<Input, Output>): ReactElement {
  const parsed = kind.input.safeParse(input);
  const submit = (): void => {
    if (parsed.success) ai.ask(parsed.data, onAnswer);
  };
  return (
    <View className="mt-2 gap-1">
      <Button label={label} disabled={!parsed.success || ai.isBusy} onPress={submit} />
      <AiStatus task={ai} onRetry={submit} />
      {ai.answer !== null && <SampleBanner engine={ai.answer.engine} />}
    </View>
  );
}
