import type { ReactElement } from 'react';

import { Chip } from '../components/buttons';
import { View } from '../platform/primitives';

interface ChoicesProps<Value> {
  title: string;
  choices: readonly Value[];
  labelOf: (value: Value) => string;
  selected: Value;
  onSelect: (value: Value) => void;
}

/** A few short choices, all in view. */
export function Choices<Value extends string>({
  title,
  choices,
  labelOf,
  selected,
  onSelect,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={title} className="shrink flex-row flex-wrap gap-x-2">
      {choices.map((value) => (
        <Chip
          key={value}
          label={labelOf(value)}
          checked={value === selected}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
