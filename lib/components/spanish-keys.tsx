import type { ReactElement } from 'react';

import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { Touchable } from './touchable';

/** What a Chinese phone's keyboard hides. Where nine thumb-wide keys do not fit, each group has a row. */
const KEY_GROUPS = [
  ['á', 'é', 'í', 'ó', 'ú'],
  ['ñ', 'ü', '¿', '¡'],
];
const KEY_WIDTH = 44;

export function SpanishKeys({ onKey }: { onKey: (key: string) => void }): ReactElement {
  const t = useText();
  return (
    <View role="group" aria-label={t('practice.keys')} className="-m-0.5 flex-row flex-wrap">
      {KEY_GROUPS.map((keys) => (
        <View
          key={keys[0]}
          className="flex-row"
          style={{ flexGrow: keys.length, flexBasis: keys.length * KEY_WIDTH }}
        >
          {keys.map((key) => (
            <Touchable key={key} className="flex-1 p-0.5" onPress={() => onKey(key)}>
              <View className="grow items-center justify-center rounded-chip border border-rule bg-card">
                <Text className="text-xl text-link">{key}</Text>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
