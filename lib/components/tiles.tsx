import type { ReactElement } from 'react';

import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';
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
  const isCramped = useIsCramped();
  return (
    <View className={`gap-2 ${isCramped ? '' : 'flex-row'}`}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          role="link"
          className={`items-center rounded-card bg-card ${isCramped ? 'flex-row gap-3 px-4 py-2' : 'flex-1 gap-1 px-1 py-4'}`}
          onPress={onPress}
        >
          <Icon name={icon} size={28} color="link" />
          <Text className="shrink text-center text-sm text-ink">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}
