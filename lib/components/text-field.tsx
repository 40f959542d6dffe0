import type { ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { usePalette } from '../theme/theme';

type TextFieldProps = TextInputProps & { label: string; className: string; ref?: Ref<TextInput> };

/** A field that never corrects what is typed. Tailwind's reset greys an empty one too faintly on the web. */
export function TextField({ label, className, ...props }: TextFieldProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={usePalette().muted}
      className={`min-h-11 min-w-0 flex-1 text-ink web:text-ellipsis web:placeholder-shown:text-muted ${className}`}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
