import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { Button, IconButton } from '../components/buttons';
import { Icon } from '../components/icon';
import { Screen } from '../components/screen';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Pressable, Text, View } from '../platform/primitives';
import { canToggle, DEFAULT_TABS, moveTab, toggleTab } from './tab-config';
import { changeTabs, useTabConfig } from './tab-store';
import { TABS } from './tabs';
import type { TabName } from './tabs';

const move = (from: number, to: number): void => changeTabs((config) => moveTab(config, from, to));

function TabRow({ name }: { name: TabName }): ReactElement {
  const t = useText();
  const drag = useReorderableDrag();
  const config = useTabConfig();
  const place = config.order.indexOf(name);
  const isShown = !config.hidden.includes(name);
  const tab = t(`tabBar.names.${name}`);
  return (
    <View className="mb-2 flex-row items-center rounded-card bg-card pr-1">
      <Pressable
        tabIndex={-1}
        className="min-h-14 flex-1 flex-row items-center gap-2 pl-2 web:cursor-grab web:select-none"
        onPressIn={drag}
      >
        <Icon name="drag-vertical" />
        <Icon name={TABS[name].icon} color={isShown ? 'link' : 'muted'} />
        <Text className={`shrink text-base ${isShown ? 'text-ink' : 'text-muted'}`}>{tab}</Text>
      </Pressable>
      <IconButton
        icon="arrow-up"
        size={20}
        label={t('tabBar.moveUp', { tab })}
        disabled={place === 0}
        onPress={() => move(place, place - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={t('tabBar.moveDown', { tab })}
        disabled={place === config.order.length - 1}
        onPress={() => move(place, place + 1)}
      />
      <Touchable
        role="switch"
        aria-checked={isShown}
        aria-label={t('tabBar.show', { tab })}
        className="w-11 items-center justify-center"
        disabled={!canToggle(config, name)}
        onPress={() => changeTabs((latest) => toggleTab(latest, name))}
      >
        <Icon name={isShown ? 'eye' : 'eye-off-outline'} color={isShown ? 'link' : 'muted'} />
      </Touchable>
    </View>
  );
}

function Footer(): ReactElement {
  const t = useText();
  return (
    <View className="gap-4 pb-6">
      <Text className="px-1 text-sm text-muted">{t('tabBar.hint')}</Text>
      <Button quiet label={t('tabBar.reset')} onPress={() => changeTabs(() => DEFAULT_TABS)} />
    </View>
  );
}

export function TabBarScreen(): ReactElement {
  const t = useText();
  const { order } = useTabConfig();
  return (
    <Screen title={t('tabBar.title')}>
      <View className="w-full max-w-reading flex-1 self-center px-3">
        <GestureHandlerRootView>
          <ReorderableList
            data={order}
            keyExtractor={(name) => name}
            renderItem={({ item }) => <TabRow name={item} />}
            onReorder={({ from, to }) => move(from, to)}
            ListFooterComponent={Footer}
          />
        </GestureHandlerRootView>
      </View>
    </Screen>
  );
}
