import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, View } from '../platform/primitives';
import { Touchable } from './touchable';

/** What a Chinese phone's keyboard hides. */
const KEYS = ['á', 'é', 'í', 'ó', 'ú', 'ñ', 'ü', '¿', '¡'];

export function SpanishKeys({ onKey }: { onKey: (key: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('practice.keys')} className="-mx-0.5 flex-row">
      {KEYS.map((key) => (
        <Touchable key={key} className="flex-1 px-0.5" onPress={() => onKey(key)}>
          <View className="flex-1 items-center justify-center rounded-chip border-b border-rule bg-card">
            <Text className="text-xl text-link">{key}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
