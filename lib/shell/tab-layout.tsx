import { Tabs } from 'expo-router/js-tabs';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { TabBar } from '../tab-bar/tab-bar';

export const TabLayout = memo(function TabLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar route={state.routes[state.index]?.name} />}
    />
  );
});
