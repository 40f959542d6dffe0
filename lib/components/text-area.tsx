import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';

import { Text, View } from '../platform/primitives';
import { TextField } from './text-field';

interface TextAreaProps extends TextInputProps {
  label: string;
  value: string;
  /** Only shown, since cutting the text would lose it or break pinyin. The caller holds back longer text. */
  limit: number;
  ref?: Ref<TextInput>;
}

export function TextArea({ limit, className = 'min-h-28', ...input }: TextAreaProps): ReactElement {
  const { t } = useTranslation();
  const { length } = input.value;
  const isOver = length > limit;
  return (
    <View
      className={`rounded-card border bg-card ${isOver ? 'border-wrong' : 'border-rule web:focus-within:border-link'}`}
    >
      <View className={`flex-row ${className}`}>
        <TextField
          multiline
          textAlignVertical="top"
          className="px-3 pt-2 text-base web:outline-none"
          {...input}
        />
      </View>
      <Text className={`px-3 pb-1.5 text-right text-xs ${isOver ? 'text-wrong' : 'text-muted'}`}>
        {isOver && `${t('common.tooLong')} `}
        {length} / {limit}
      </Text>
    </View>
  );
}
