import type { ReactElement } from 'react';

import { Text } from '../platform/primitives';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface OptionProps {
  label: string;
  isRight: boolean;
  /** The label that was chosen, once one is. */
  given: string | null;
  onPress: () => void;
}

/** One answer to choose. Afterwards it shows by colour and by icon whether it was right. */
export function Option({ label, isRight, given, onPress }: OptionProps): ReactElement {
  const outcome = given === null ? null : isRight ? 'correct' : given === label ? 'wrong' : null;
  const border =
    outcome === null ? 'border-rule' : outcome === 'correct' ? 'border-correct' : 'border-wrong';
  return (
    <Touchable
      className={`flex-row items-center justify-between gap-2 rounded-card border bg-well px-3 py-2 ${border}`}
      onPress={given === null ? onPress : undefined}
    >
      <Text className="shrink text-base text-ink">{label}</Text>
      {outcome !== null && (
        <Icon name={outcome === 'correct' ? 'check' : 'close'} size={20} color={outcome} />
      )}
    </Touchable>
  );
}
