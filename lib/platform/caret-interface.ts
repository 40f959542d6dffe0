import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface Caret {
  /** The props of the field whose caret it is. */
  field: Pick<TextInputProps, 'onSelectionChange'> & { ref: RefObject<TextInput | null> };
  read: () => { start: number; end: number };
  /** Focuses the field too. */
  place: (at: number) => void;
}
