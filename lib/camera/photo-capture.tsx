import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';

import type { OcrLanguage } from '@/core/protocol/ocr';

import { AiStatus } from '../ai/ai-status';
import { RoundButton } from '../components/buttons';
import { Dock, Scroller } from '../components/screen';
import { useTask } from '../hooks/use-task';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { capture, FRAMES, recognize } from './capture';
import { PhotoText } from './photo-text';
import type { Photo } from './photo-text';
import { Viewfinder } from './viewfinder';

export function PhotoCapture({ language }: { language: OcrLanguage }): ReactElement {
  const t = useText();
  const task = useTask();
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [photo, setPhoto] = useState<(Photo & { language: OcrLanguage }) | null>(null);
  // Trying again sends the same picture: the sign or the menu may be out of sight by then.
  const taken = useRef<string>(undefined);
  const read = (): void =>
    task.run(async () => {
      setPhoto(null);
      if (camera !== null) taken.current ??= await capture(camera, FRAMES.photo);
      const image = taken.current;
      if (image !== undefined)
        setPhoto({ image, language, lines: await recognize({ image, language }) });
    });
  // The wrong language shows only once the photo has been read as nonsense.
  useEffect(() => {
    if (photo !== null && photo.language !== language) read();
  });
  if (photo !== null) return <PhotoText {...photo} onRetake={() => setPhoto(null)} />;
  return (
    <>
      <Scroller>
        <Viewfinder onCamera={setCamera} />
        <Text className="px-4 py-2 text-center text-sm text-muted">{t('camera.frame')}</Text>
        <AiStatus task={task} onRetry={read} />
      </Scroller>
      <Dock>
        <View className="items-center">
          <RoundButton
            icon="camera"
            label={t('camera.shoot')}
            disabled={camera === null || task.isBusy}
            onPress={() => {
              taken.current = undefined;
              read();
            }}
          />
        </View>
      </Dock>
    </>
  );
}
