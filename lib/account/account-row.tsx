import type { ReactElement } from 'react';

import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { linkTo } from '../shell/links';
import { useSession } from './session';

export function AccountRow(): ReactElement {
  const t = useText();
  const { account } = useSession();
  return (
    <Touchable
      className="flex-row items-center gap-3 p-4"
      onPress={linkTo(account === null ? '/sign-in' : '/account')}
    >
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${account === null ? 'bg-tint' : 'bg-accent'}`}
      >
        <Icon name="account" size={28} color={account === null ? 'link' : 'on-accent'} />
      </View>
      <View className="flex-1">
        <Text
          numberOfLines={account === null ? undefined : 1}
          className="text-lg font-semibold text-ink"
        >
          {account?.email ?? t('account.enter')}
        </Text>
        <Text className="text-sm text-muted">
          {t(account === null ? 'account.enterHint' : 'account.manage')}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}
