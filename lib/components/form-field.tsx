import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { IconButton } from './buttons';
import { TextField } from './text-field';

export interface FormFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown when the value breaks the form's schema. */
  rule: string;
}

/** A labelled line of a form, with its error beside it. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  rule,
  secureTextEntry = false,
  ...input
}: FormFieldProps<Values>): ReactElement {
  const t = useText();
  const { field, fieldState } = useController({ control, name });
  const [isHidden, setHidden] = useState(secureTextEntry);
  return (
    <View className="gap-1">
      <Text className="text-sm text-muted">{label}</Text>
      <View
        className={`flex-row items-center rounded-card border bg-well pl-3 ${fieldState.invalid ? 'border-wrong' : 'border-rule web:focus-within:border-link'}`}
      >
        <TextField
          placeholder=""
          {...input}
          ref={field.ref}
          label={label}
          className="text-[16px] web:outline-none"
          value={field.value}
          secureTextEntry={isHidden}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
        {secureTextEntry && (
          <IconButton
            icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
            size={20}
            label={t(isHidden ? 'common.show' : 'common.hide')}
            onPress={() => setHidden(!isHidden)}
          />
        )}
      </View>
      {fieldState.invalid && (
        <Text role="alert" className="text-sm text-wrong">
          {rule}
        </Text>
      )}
    </View>
  );
}
