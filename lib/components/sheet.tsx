import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text, View } from '../platform/primitives';
import { Icon } from './icon';
import { Overlay } from './overlay';
import { Touchable } from './touchable';

interface SheetProps {
  title: string;
  onClose: () => void;
}

export function Sheet({
  title,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay dimmed label={title} onClose={onClose}>
      <View
        className="mt-auto max-h-[80%] w-full max-w-xl self-center rounded-t-sheet bg-card"
        style={{ paddingBottom: bottom + 12 }}
      >
        <Text role="heading" className="px-4 pb-2 pt-4 text-lg font-semibold text-ink">
          {title}
        </Text>
        <ScrollView>{children}</ScrollView>
      </View>
    </Overlay>
  );
}

interface PickerProps<Value> extends SheetProps {
  options: readonly { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

export function PickerSheet<Value>({
  options,
  selected,
  onSelect,
  ...sheet
}: PickerProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(({ value, label }) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={value === selected}
            className="flex-row items-center justify-between px-4 py-3"
            onPress={() => {
              onSelect(value);
              sheet.onClose();
            }}
          >
            <Text
              className={`shrink text-base ${value === selected ? 'font-semibold text-link' : 'text-ink'}`}
            >
              {label}
            </Text>
            {value === selected && <Icon name="check" color="link" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
