import type { ReactElement } from 'react';

import { HIGHLIGHT_COLORS } from '@/core/protocol/records/highlight';
import type { HighlightColor } from '@/core/protocol/records/highlight';

import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { MARKERS } from './colors';

interface ColorPickerProps {
  selected: HighlightColor;
  onSelect: (color: HighlightColor) => void;
}

export function ColorPicker({ selected, onSelect }: ColorPickerProps): ReactElement {
  const t = useText();
  return (
    <View role="radiogroup" aria-label={t('notes.color')} className="flex-row gap-1">
      {HIGHLIGHT_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`notes.colors.${color}`)}
          aria-checked={color === selected}
          className={`w-11 items-center justify-center rounded-full border-2 ${color === selected ? 'border-link' : 'border-transparent'}`}
          onPress={() => onSelect(color)}
        >
          <View className="h-8 w-8 rounded-full" style={{ backgroundColor: MARKERS[color] }} />
        </Touchable>
      ))}
    </View>
  );
}
