import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { View } from '../platform/primitives';
import { IconButton } from './buttons';
import { Icon } from './icon';
import { TextField } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
}

/** It has no length limit and never rewrites its text: either would break pinyin being composed. */
export function SearchField({ label, value, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-rule bg-card pl-4 pr-1 web:focus-within:border-link">
      <Icon name="magnify" size={22} />
      <TextField
        ref={input}
        role="searchbox"
        label={label}
        className="text-[17px] web:outline-none"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton icon="close-circle" size={20} label={t('common.clear')} onPress={clear} />
      )}
    </View>
  );
}
