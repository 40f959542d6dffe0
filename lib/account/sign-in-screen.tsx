import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { credentialsSchema } from '@/core/protocol/accounts';

import { FailureBanner } from '../api/failure-banner';
import { Button } from '../components/buttons';
import { FormField } from '../components/form-field';
import { Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { TabStrip } from '../components/tab-strip';
import { useTask } from '../hooks/use-task';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { goBack } from '../shell/links';
import { enter } from './account-actions';
import type { Entrance } from './account-actions';
import { PasswordField } from './password-field';
import { useSession } from './session';

const ENTRANCES = ['sign-in', 'sign-up'] as const;

export function SignInScreen(): ReactElement {
  const t = useText();
  const { account } = useSession();
  const [entrance, setEntrance] = useState<Entrance>('sign-in');
  const { isBusy, failure, run } = useTask();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = (): void => run(handleSubmit((credentials) => enter(entrance, credentials)));
  // Not when the reply arrives, since by then the user may be on another screen.
  useFocusEffect(
    useCallback(() => {
      if (account !== null) goBack();
    }, [account]),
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
            <PasswordField
              control={control}
              name="password"
              isNew={entrance === 'sign-up'}
              onSubmitEditing={submit}
            />
            {entrance === 'sign-up' && (
              <Text className="text-sm text-muted">{t('account.keepPassword')}</Text>
            )}
            <FailureBanner failure={failure} />
            <Button label={t(`account.${entrance}`)} disabled={isBusy} onPress={submit} />
          </View>
        </Card>
        <Text className="p-4 text-sm text-muted">{t('account.why')}</Text>
      </Scroller>
    </Screen>
  );
}
