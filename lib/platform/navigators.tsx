import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/theme';
import { pages } from './elements';

/** From iOS 26, a drag across a photo or a sentence would otherwise leave the screen. */
const PAGE = { headerShown: false, animation: 'fade', fullScreenGestureEnabled: false } as const;

interface PageProps {
  navigation: { isFocused: () => boolean };
  children: ReactElement;
}

function listedPage({ navigation, children }: PageProps): ReactElement {
  const list = (page: View | null): void => {
    if (page !== null) pages.set(page, navigation);
  };
  return (
    <View ref={list} className="flex-1">
      {children}
    </View>
  );
}

export function PageStack(): ReactElement {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenLayout={listedPage} screenOptions={{ ...PAGE, contentStyle }} />;
}

export interface PageTabsProps {
  Bar: ComponentType<{ route: string | undefined }>;
}

export function PageTabs({ Bar }: PageTabsProps): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenLayout={listedPage}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <Bar route={state.routes[state.index]?.name} />}
    />
  );
}
