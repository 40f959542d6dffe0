import { memo } from 'react';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openTab } from '../shell/links';
import { useIsSyncPending } from '../sync/status';
import { useIsCramped } from '../theme/large-text';
import { visibleTabs } from './tab-config';
import { useTabConfig } from './tab-store';
import { TABS } from './tabs';
import type { TabName } from './tabs';

function PendingBadge(): ReactElement | null {
  const t = useText();
  const isCramped = useIsCramped();
  if (!useIsSyncPending()) return null;
  if (isCramped) {
    return (
      <View
        role="img"
        aria-label={t('sync.states.pending')}
        className="absolute left-1/2 top-1 ml-2 h-3 w-3 rounded-full bg-hint"
      />
    );
  }
  return (
    <View className="absolute inset-x-0 top-0.5 items-center pl-7">
      <Text
        numberOfLines={1}
        className="overflow-hidden rounded-full bg-hint px-1 text-[10px] font-semibold leading-[15px] text-card"
      >
        {t('sync.states.pending')}
      </Text>
    </View>
  );
}

function Tab({ name, isCurrent }: { name: TabName; isCurrent: boolean }): ReactElement {
  const t = useText();
  const color = isCurrent ? 'link' : 'muted';
  const isCramped = useIsCramped();
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      className={`max-w-40 items-center justify-center py-1.5 ${isCramped ? 'min-w-11 shrink grow' : 'flex-1'}`}
      onPress={() => openTab(name)}
    >
      <Icon name={TABS[name].icon} size={26} color={color} />
      <Text numberOfLines={1} className={`text-xs text-${color}`}>
        {t(`tabBar.names.${name}`)}
      </Text>
      {name === 'me' && <PendingBadge />}
    </Touchable>
  );
}

/** Unlike the navigator's own bar, this is not drawn again each time that a page opens above it. */
export const TabBar = memo(function TabBar({ route }: { route: string | undefined }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-rule bg-card"
      style={{ paddingBottom: bottom }}
    >
      {visibleTabs(useTabConfig()).map((name) => (
        <Tab key={name} name={name} isCurrent={TABS[name].route === route} />
      ))}
    </View>
  );
});
