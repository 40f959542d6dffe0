import type { CameraView } from 'expo-camera';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { lemmaId } from '@/core/dictionary/model';
import type { OcrLanguage } from '@/core/protocol/ocr';
import { hasChinese } from '@/core/spanish/text';

import { FailureBanner } from '../api/failure-banner';
import { Button } from '../components/buttons';
import { Dock, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { WordRow } from '../words/word-row';
import { FRAMES } from './capture';
import { useLiveWord } from './use-live-word';
import { Viewfinder } from './viewfinder';

const SHADE = 'flex-1 bg-black/50';

/** What is left clear is exactly what is sent. */
function Reticle(): ReactElement {
  const { width, height } = FRAMES.live;
  return (
    <View className="absolute inset-0">
      <View className={SHADE} />
      <View className="flex-row" style={{ height: `${100 * height}%` }}>
        <View className={SHADE} />
        <View
          className="items-center justify-between border-2 border-accent"
          style={{ width: `${100 * width}%` }}
        >
          <View className="h-4 w-0.5 bg-accent" />
          <View className="h-2 w-2 rounded-full bg-accent" />
          <View className="h-4 w-0.5 bg-accent" />
        </View>
        <View className={SHADE} />
      </View>
      <View className={SHADE} />
    </View>
  );
}

export function LiveCapture({ language }: { language: OcrLanguage }): ReactElement {
  const t = useText();
  const [camera, setCamera] = useState<CameraView | null>(null);
  const { word, failure, isPaused, setPaused } = useLiveWord(camera, language);
  return (
    <>
      <Scroller>
        <View className="gap-2">
          <Viewfinder onCamera={setCamera}>
            <Reticle />
          </Viewfinder>
          <FailureBanner failure={failure} />
          {word === null ? (
            <Text className="px-4 text-center text-sm text-muted">{t('camera.aim')}</Text>
          ) : (
            <View aria-live="polite">
              <Card>
                {word.readings.map(({ lemma, via, collocation }, place) => (
                  <WordRow
                    key={`${lemmaId(lemma)} ${place}`}
                    lemma={lemma}
                    via={via}
                    collocation={collocation}
                    aside={hasChinese(word.text) ? word.text : undefined}
                    onPress={() => openEntry(lemma.headword, via?.form)}
                  />
                ))}
              </Card>
            </View>
          )}
        </View>
      </Scroller>
      <Dock>
        <Button
          quiet={!isPaused}
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'camera.resume' : 'camera.pause')}
          onPress={() => setPaused(!isPaused)}
        />
      </Dock>
    </>
  );
}
