import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/icon';
import { useIsSyncPending } from '../sync/status';
import { TAB_NAMES, TABS } from '../tab-bar/tabs';
import { usePalette } from '../theme/theme';

const BAR_HEIGHT = 58;

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const isSyncPending = useIsSyncPending();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.link,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 17 },
        tabBarStyle: {
          backgroundColor: palette.card,
          borderColor: palette.rule,
          height: BAR_HEIGHT + bottom,
        },
      }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={TABS[name].route}
          options={{
            title: t(`tabBar.names.${name}`),
            tabBarBadge: name === 'me' && isSyncPending ? t('sync.states.pending') : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={TABS[name].icon} size={26} color={focused ? 'link' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
