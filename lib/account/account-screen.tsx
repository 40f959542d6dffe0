import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';

import { Screen, Scroller } from '../components/screen';
import { Card, Row } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { reportFailedSave } from '../storage/user-database';
import { signOut } from './account-actions';
import { DeleteAccountDialog } from './delete-account-dialog';
import { useSession } from './session';

export function AccountScreen(): ReactElement {
  const t = useText();
  const { account } = useSession();
  const [isDeleting, setDeleting] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const leave = (accountId: string): void => {
    if (isLeaving) return;
    setLeaving(true);
    reportFailedSave(signOut(accountId).finally(() => setLeaving(false)));
  };
  useFocusEffect(
    useCallback(() => {
      if (account === null) router.dismissTo('/me');
    }, [account]),
  );
  return (
    <Screen title={t('account.title')}>
      {account !== null && (
        <Scroller>
          <Card>
            <View className="px-4 py-3">
              <Text className="text-sm text-muted">{t('account.email')}</Text>
              <Text className="text-base font-semibold text-ink">{account.email}</Text>
            </View>
            <Row
              icon="logout"
              title={t('account.signOut')}
              detail={t(isLeaving ? 'sync.states.syncing' : 'account.signOutHint')}
              onPress={() => leave(account.id)}
            />
            <Row
              icon="account-remove-outline"
              title={t('account.delete')}
              onPress={() => setDeleting(true)}
            />
          </Card>
          {isDeleting && (
            <DeleteAccountDialog accountId={account.id} onClose={() => setDeleting(false)} />
          )}
        </Scroller>
      )}
    </Screen>
  );
}
