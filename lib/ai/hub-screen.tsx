import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';

import type { AiKindName } from '@/core/protocol/ai/kind';
import { hasAccess } from '@/core/protocol/membership';

import { useConnection } from '../api/connection';
import { Icon } from '../components/icon';
import type { IconName } from '../components/icon';
import { Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { checkMembership, useMembership } from '../membership/membership';
import { MembershipRow } from '../membership/membership-row';
import { Text, View } from '../platform/primitives';
import { linkTo } from '../shell/links';
import type { FixedScreen } from '../shell/links';
import { useIsCramped } from '../theme/large-text';

interface Feature {
  kind: AiKindName;
  icon: IconName;
  screen: FixedScreen;
}

const FEATURES: Feature[] = [
  { kind: 'sentence', icon: 'pencil-outline', screen: '/practice' },
  { kind: 'translate', icon: 'translate', screen: '/translate' },
  { kind: 'chat', icon: 'forum-outline', screen: '/chat' },
  { kind: 'write', icon: 'file-document-edit-outline', screen: '/write' },
  { kind: 'explain', icon: 'lightbulb-on-outline', screen: '/explain' },
  { kind: 'ask', icon: 'chat-question-outline', screen: '/ask' },
  { kind: 'shortText', icon: 'text-box-plus-outline', screen: '/short-text' },
  { kind: 'interpret', icon: 'headset', screen: '/interpret' },
];

function FeatureTile({ kind, icon, screen }: Feature): ReactElement {
  const t = useText();
  const { isOnline } = useConnection();
  const isLocked = !hasAccess(useMembership());
  const isCramped = useIsCramped();
  return (
    <Touchable
      role="link"
      className={`grow gap-1 rounded-card bg-card p-3 ${isCramped ? 'basis-full' : 'basis-[40%]'}`}
      onPress={linkTo(screen)}
    >
      <View className="flex-row justify-between">
        <Icon name={icon} size={30} color="link" />
        {isLocked && (
          <View role="img" aria-label={t('ai.locked')}>
            <Icon name="lock" size={16} />
          </View>
        )}
      </View>
      <Text className="text-base font-semibold text-ink">{t(`ai.names.${kind}`)}</Text>
      <Text className={`text-xs ${isOnline ? 'text-muted' : 'text-hint'}`}>
        {t(isOnline ? `ai.uses.${kind}` : 'ai.needsConnection')}
      </Text>
    </Touchable>
  );
}

export function HubScreen(): ReactElement {
  const t = useText();
  useFocusEffect(checkMembership);
  return (
    <Screen isTab title={t('ai.title')}>
      <Scroller>
        <Card className="mb-2">
          <MembershipRow />
        </Card>
        <View className="flex-row flex-wrap gap-2">
          {FEATURES.map((feature) => (
            <FeatureTile key={feature.kind} {...feature} />
          ))}
        </View>
      </Scroller>
    </Screen>
  );
}
