import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 24, color = 'muted' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
