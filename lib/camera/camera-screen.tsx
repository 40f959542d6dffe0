import { lazy, Suspense, useState } from 'react';
import type { ReactElement } from 'react';

import { OCR_LANGUAGES } from '@/core/protocol/ocr';
import type { OcrLanguage } from '@/core/protocol/ocr';

import { PickerChip } from '../components/pickers';
import { Screen } from '../components/screen';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';

// Nothing at start-up needs the camera's libraries.
const CameraModes = lazy(async () => ({ default: (await import('./camera-modes')).CameraModes }));

export function CameraScreen(): ReactElement {
  const t = useText();
  const [language, setLanguage] = useState<OcrLanguage>('es');
  const picker = (
    <View className="pr-2">
      <PickerChip
        title={t('camera.language')}
        choices={OCR_LANGUAGES}
        labelOf={(code) => t(`textLanguages.${code}`)}
        selected={language}
        onSelect={setLanguage}
      />
    </View>
  );
  return (
    <Screen title={t('camera.title')} actions={picker}>
      <Suspense>
        <CameraModes language={language} />
      </Suspense>
    </Screen>
  );
}
