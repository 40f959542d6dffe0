import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { DAILY_AI_REQUESTS } from '@/core/protocol/ai/kind';

import { FailureBanner } from '../api/failure-banner';
import { Banner } from '../components/banner';
import { Icon } from '../components/icon';
import { Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { usePalette } from '../theme/theme';
import { Checkout } from './checkout';
import { useMembershipLine } from './membership-row';
import { useShop } from './use-shop';

const BENEFITS = [
  { name: 'practise', icon: 'pencil-outline' },
  { name: 'speak', icon: 'forum-outline' },
  { name: 'translate', icon: 'translate' },
  { name: 'remember', icon: 'lightbulb-on-outline' },
] as const;

export function PaywallScreen({ actions }: { actions?: ReactNode }): ReactElement {
  const t = useText();
  const { link } = usePalette();
  const [shop, reload] = useShop();
  return (
    <Screen title={t('membership.title')} actions={actions}>
      <Scroller>
        <Card className="mb-3">
          <View className="gap-1 bg-accent p-4">
            <View className="flex-row items-center gap-2">
              <Icon name="crown" size={32} color="on-accent" />
              <Text className="flex-1 text-2xl font-bold text-on-accent">
                {t('membership.monthly')}
              </Text>
            </View>
            <Text className="text-sm text-on-accent">{useMembershipLine()}</Text>
          </View>
          <View className="gap-3 p-4">
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} className="flex-row items-center gap-3">
                <Icon name={icon} color="link" />
                <Text className="flex-1 text-base text-ink">
                  {t(`membership.benefits.${name}`)}
                </Text>
              </View>
            ))}
            <Text className="text-sm text-muted">
              {t('membership.limits', { limit: DAILY_AI_REQUESTS })}
            </Text>
          </View>
        </Card>
        {shop.status === 'loading' && <ActivityIndicator aria-hidden color={link} />}
        {shop.status === 'open' && <Checkout {...shop} />}
        {shop.status === 'closed' && (
          <Banner icon="store-off-outline" text={t('membership.noStore')} />
        )}
        {shop.status === 'failed' && (
          <FailureBanner
            failure={shop.failure}
            action={{ label: t('common.retry'), onPress: reload }}
          />
        )}
      </Scroller>
    </Screen>
  );
}
