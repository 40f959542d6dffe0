import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/icon';
import type { IconName } from '../components/icon';
import { usePalette } from '../theme/theme';

const TABS = [
  { route: 'index', name: 'search', icon: 'book-search' },
  { route: 'me', name: 'me', icon: 'account-circle' },
] as const satisfies { route: string; name: string; icon: IconName }[];

const BAR_HEIGHT = 58;

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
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
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={26} color={focused ? 'link' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
