import { useMemo, useRef } from 'react';
import type { ReactElement, RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { IconButton } from './buttons';
import { Icon } from './icon';
import { TextField } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  /** For a screen that focuses the field itself. */
  input?: RefObject<TextInput | null>;
}

const MAGNIFIER = <Icon name="magnify" size={22} />;

/** It has no length limit and never rewrites its text: either would break pinyin being composed. */
export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  input: given,
}: SearchFieldProps): ReactElement {
  const t = useText();
  const own = useRef<TextInput>(null);
  const input = given ?? own;
  const clearButton = useMemo(() => {
    const clear = (): void => {
      onChange('');
      input.current?.focus();
    };
    return <IconButton icon="close-circle" size={20} label={t('common.clear')} onPress={clear} />;
  }, [input, onChange, t]);
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-rule bg-card pl-4 pr-1 web:focus-within:border-link">
      {MAGNIFIER}
      <View className="flex-1 flex-row web:block">
        <TextField
          ref={input}
          role="searchbox"
          label={label}
          className="text-[17px] web:h-11 web:w-full web:outline-none web:[contain:strict] web:block"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          enterKeyHint="search"
        />
      </View>
      {value !== '' && clearButton}
    </View>
  );
}
