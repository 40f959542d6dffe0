import type { ReactElement } from 'react';

import { Text, View } from '../platform/primitives';
import { Touchable } from './touchable';

interface TabStripProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

export function TabStrip<Value>({ tabs, selected, onSelect }: TabStripProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap border-b border-rule bg-card">
      {tabs.map(({ value, label }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={value === selected}
          className={`grow items-center justify-center border-b-2 px-1 ${value === selected ? 'border-link' : 'border-transparent'}`}
          onPress={() => {
            onSelect(value);
          }}
        >
          <Text
            className={`text-base ${value === selected ? 'font-semibold text-link' : 'text-muted'}`}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
