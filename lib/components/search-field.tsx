import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { View } from '../platform/primitives';
import { usePalette } from '../theme/theme';
import { IconButton } from './buttons';
import { Icon } from './icon';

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
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        className="min-h-11 min-w-0 flex-1 text-[17px] text-ink web:outline-none web:placeholder-shown:text-muted"
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton icon="close-circle" size={20} label={t('common.clear')} onPress={clear} />
      )}
    </View>
  );
}
