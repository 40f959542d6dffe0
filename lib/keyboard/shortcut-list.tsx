import type { ReactElement } from 'react';

import { groupBy } from '@/core/collections';

import { Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { COMMAND_KEY } from '../platform/key-events';
import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';
import { SHORTCUTS } from './shortcuts';

const COMMAND_CAP = COMMAND_KEY === 'Meta' ? '⌘' : 'Ctrl';

function KeyCaps({ caps }: { caps: string }): ReactElement {
  return (
    <View className="flex-row gap-1">
      {caps.split(' ').map((cap) => (
        <Text
          key={cap}
          className="min-w-7 overflow-hidden rounded-chip border border-rule bg-well px-1.5 text-center text-sm text-ink"
        >
          {cap}
        </Text>
      ))}
    </View>
  );
}

export function ShortcutList({ shortcuts }: { shortcuts: typeof SHORTCUTS }): ReactElement {
  const t = useText();
  const row = useIsCramped() ? 'pb-2' : 'flex-row items-center gap-3';
  return (
    <Card className="flex-row flex-wrap gap-x-8 gap-y-2 px-4 pb-4 pt-2">
      {Array.from(
        groupBy(shortcuts, ({ group }) => group),
        ([group, rows]) => (
          <View key={group} className="max-w-full grow basis-72 gap-1.5">
            <Text role="heading" aria-level={2} className="pt-2 text-sm font-semibold text-link">
              {t(`shortcuts.groups.${group}`)}
            </Text>
            {rows.map(({ name, shown }) => (
              <View key={name} className={row}>
                <Text className="shrink grow text-base text-ink">
                  {t(`shortcuts.names.${name}`)}
                </Text>
                <KeyCaps caps={shown.replace('⌘', COMMAND_CAP)} />
              </View>
            ))}
          </View>
        ),
      )}
    </Card>
  );
}

export function ShortcutsScreen(): ReactElement {
  const t = useText();
  return (
    <Screen title={t('shortcuts.title')}>
      <Scroller tabIndex={0}>
        <ShortcutList shortcuts={SHORTCUTS} />
        <Text className="px-1 pt-3 text-sm text-muted">
          {t('shortcuts.hint', { key: COMMAND_CAP })}
        </Text>
      </Scroller>
    </Screen>
  );
}
