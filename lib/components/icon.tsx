import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { Text } from '../platform/primitives';
import type { ColorName } from '../theme/palette';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const ICON_FONT = MaterialCommunityIcons.getFontFamily();
/** A glyph that grew with the phone's font setting would spill out of its button. */
const FIXED_SIZE = Platform.select({ native: { allowFontScaling: false } });

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 24, color = 'muted' }: IconProps): ReactElement {
  const style = { fontFamily: ICON_FONT, fontSize: size };
  // The glyph is drawn directly: the library's own component is slow for lists full of icons.
  return (
    <Text
      aria-hidden
      {...FIXED_SIZE}
      className={`select-none web:shrink-0 web:leading-none text-${color}`}
      style={style}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
