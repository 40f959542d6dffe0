import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { passwordSchema } from '@/core/protocol/accounts';

import { FailureBanner } from '../api/failure-banner';
import { Banner } from '../components/banner';
import { Dialog } from '../components/dialog';
import { showToast } from '../components/toast';
import { useTask } from '../hooks/use-task';
import { useText } from '../i18n/text-context';
import { deleteAccount } from './account-actions';
import { PasswordField } from './password-field';

export function DeleteAccountDialog({
  accountId,
  onClose,
}: {
  accountId: string;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const { isBusy, failure, run } = useTask();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });
  const submit = (): void =>
    run(
      handleSubmit(async ({ password }) => {
        await deleteAccount(accountId, password);
        showToast(t('account.deleted'));
      }),
    );
  return (
    <Dialog
      title={t('account.delete')}
      detail={t('account.deleteWarning')}
      confirmLabel={t('account.deleteConfirm')}
      disabled={isBusy}
      onConfirm={submit}
      onClose={onClose}
    >
      <PasswordField control={control} name="password" onSubmitEditing={submit} />
      {failure === 'wrongPassword' ? (
        <Banner tone="wrong" icon="alert-circle-outline" text={t('account.wrongPassword')} />
      ) : (
        <FailureBanner failure={failure} />
      )}
    </Dialog>
  );
}
