import { useRef } from 'react';
import type { TextInput } from 'react-native';

import type { Caret } from './caret-interface';

/** A native field only reports its selection as it changes. */
export function useCaret(): Caret {
  const ref = useRef<TextInput>(null);
  const selection = useRef({ start: Infinity, end: Infinity });
  return {
    field: {
      ref,
      onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
    },
    read: () => selection.current,
    place(at) {
      selection.current = { start: at, end: at };
      ref.current?.focus();
      ref.current?.setSelection(at, at);
    },
  };
}
