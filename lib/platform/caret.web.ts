import { useRef } from 'react';
import type { TextInput } from 'react-native';

import type { Caret } from './caret-interface';

/** react-native-web's field is the DOM element, which has no `setSelection`. */
export function useCaret(): Caret {
  const ref = useRef<TextInput & HTMLTextAreaElement>(null);
  return {
    field: { ref },
    read: () => ({ start: ref.current?.selectionStart ?? 0, end: ref.current?.selectionEnd ?? 0 }),
    place(at) {
      ref.current?.focus();
      ref.current?.setSelectionRange(at, at);
    },
  };
}
