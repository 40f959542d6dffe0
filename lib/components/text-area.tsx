import type { ReactElement, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { TextField } from './text-field';

interface TextBoxProps extends TextInputProps {
  label: string;
  value: string;
  ref?: Ref<TextInput>;
}

/** Grows with its text, then scrolls, so that a long text leaves its button within reach. */
export function TextBox({
  isWrong,
  className = 'min-h-28',
  children: footer,
  ...input
}: TextBoxProps & { isWrong: boolean }): ReactElement {
  return (
    <View
      className={`rounded-card border bg-card ${isWrong ? 'border-wrong' : 'border-rule web:focus-within:border-link'}`}
    >
      <View className={`flex-row ${className}`}>
        <TextField
          multiline
          textAlignVertical="top"
          className="max-h-64 px-3 pt-2 text-base web:outline-none web:[field-sizing:content]"
          {...input}
        />
      </View>
      {footer}
    </View>
  );
}

interface TextAreaProps extends TextBoxProps {
  /** Only shown, since cutting the text would lose it or break pinyin. The caller holds back longer text. */
  limit: number;
}

export function TextArea({ limit, ...input }: TextAreaProps): ReactElement {
  const t = useText();
  const { length } = input.value;
  const isOver = length > limit;
  return (
    <TextBox {...input} isWrong={isOver}>
      <Text className={`px-3 pb-1.5 text-right text-xs ${isOver ? 'text-wrong' : 'text-muted'}`}>
        {isOver && `${t('common.tooLong')} `}
        {length} / {limit}
      </Text>
    </TextBox>
  );
}
