import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PASSWORD_LENGTH } from '@/core/protocol/accounts';

import { FormField } from '../components/form-field';
import type { FormFieldProps } from '../components/form-field';
import { useText } from '../i18n/text-context';

/** A form's last field. */
export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...field
}: Pick<FormFieldProps<Values>, 'control' | 'name' | 'onSubmitEditing'> & {
  isNew?: boolean;
}): ReactElement {
  const t = useText();
  return (
    <FormField
      secureTextEntry
      label={t('account.password')}
      rule={t('account.passwordRule', PASSWORD_LENGTH)}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      {...field}
    />
  );
}
