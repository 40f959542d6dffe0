import type { ReactElement } from 'react';

import { Text, View } from '../platform/primitives';
import { Icon } from './icon';
import type { IconName } from './icon';
import { Touchable } from './touchable';

export interface Tile {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A row of ways into other screens. */
export function Tiles({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          role="link"
          className="flex-1 items-center gap-1 rounded-card bg-card px-1 py-4"
          onPress={onPress}
        >
          <Icon name={icon} size={28} color="link" />
          <Text className="text-center text-sm text-ink">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}
