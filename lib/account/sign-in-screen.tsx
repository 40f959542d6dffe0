import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { credentialsSchema, PASSWORD_LENGTH } from '@/core/protocol/accounts';

import { FailureBanner } from '../api/failure-banner';
import { Button } from '../components/buttons';
import { FormField } from '../components/form-field';
import { Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { TabStrip } from '../components/tab-strip';
import { useTask } from '../hooks/use-task';
import { Text, View } from '../platform/primitives';
import { enter } from './account-actions';
import type { Entrance } from './account-actions';

const ENTRANCES = ['sign-in', 'sign-up'] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [entrance, setEntrance] = useState<Entrance>('sign-in');
  const { isBusy, failure, run } = useTask();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = (): void =>
    run(
      handleSubmit(async (credentials) => {
        await enter(entrance, credentials);
        router.back();
      }),
    );
  return (
    <Screen title={t('account.title')}>
      <Scroller>
        <Card>
          <TabStrip
            tabs={ENTRANCES.map((value) => ({ value, label: t(`account.${value}`) }))}
            selected={entrance}
            onSelect={setEntrance}
          />
          <View className="gap-4 p-4">
            <FormField
              control={control}
              name="email"
              label={t('account.email')}
              rule={t('account.emailRule')}
              inputMode="email"
              autoComplete="email"
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('password')}
            />
            <FormField
              secureTextEntry
              control={control}
              name="password"
              label={t('account.password')}
              rule={t('account.passwordRule', PASSWORD_LENGTH)}
              autoComplete={entrance === 'sign-up' ? 'new-password' : 'current-password'}
              enterKeyHint="done"
              onSubmitEditing={submit}
            />
            <FailureBanner failure={failure} />
            <Button label={t(`account.${entrance}`)} disabled={isBusy} onPress={submit} />
          </View>
        </Card>
        <Text className="p-4 text-sm text-muted">{t('account.why')}</Text>
      </Scroller>
    </Screen>
  );
}
