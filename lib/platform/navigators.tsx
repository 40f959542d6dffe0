import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentType, ReactElement } from 'react';

import { usePalette } from '../theme/theme';

export function PageStack(): ReactElement {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenOptions={{ headerShown: false, animation: 'fade', contentStyle }} />;
}

export interface PageTabsProps {
  Bar: ComponentType<{ route: string | undefined }>;
}

export function PageTabs({ Bar }: PageTabsProps): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <Bar route={state.routes[state.index]?.name} />}
    />
  );
}
