import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentType, ReactElement } from 'react';

import { usePalette } from '../theme/theme';

/** From iOS 26, a drag across a photo or a sentence would otherwise leave the screen. */
const PAGE = { headerShown: false, animation: 'fade', fullScreenGestureEnabled: false } as const;

export function PageStack(): ReactElement {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenOptions={{ ...PAGE, contentStyle }} />;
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
