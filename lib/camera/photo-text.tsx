import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { meaningsOf } from '@/core/camera/meanings';
import { linesWithin, textOf, WHOLE_IMAGE } from '@/core/camera/regions';
import { LONGEST_QUERY } from '@/core/dictionary/search/search';
import { LONGEST_TEXT } from '@/core/protocol/ai/text';
import type { OcrLines } from '@/core/protocol/ocr';

import { Button } from '../components/buttons';
import { ReadError } from '../components/notice';
import { Dock, Scroller } from '../components/screen';
import { TextArea } from '../components/text-area';
import { usePackQuery } from '../hooks/use-query';
import { Text, View } from '../platform/primitives';
import { WordByWord } from '../search/word-by-word';
import { linkTo } from '../shell/links';
import { RegionPicker } from './region-picker';

export interface Photo {
  image: string;
  lines: OcrLines;
}

/** A photo that has been read: choose a part, mend its text, and see what it means. */
export function PhotoText({
  image,
  lines,
  onRetake,
}: Photo & { onRetake: () => void }): ReactElement {
  const { t } = useTranslation();
  const [region, setRegion] = useState(WHOLE_IMAGE);
  const [text, setText] = useState(() => textOf(lines));
  const [isDrawing, setDrawing] = useState(false);
  const { value: segments = [], error } = usePackQuery(meaningsOf, text);
  return (
    <>
      <Scroller scrollEnabled={!isDrawing}>
        <RegionPicker
          image={image}
          lines={lines}
          region={region}
          onDrawing={setDrawing}
          onSelect={(drawn) => {
            // A tap beside the words goes back to all of them.
            const next = linesWithin(lines, drawn).length > 0 ? drawn : WHOLE_IMAGE;
            if (next === region) return;
            setRegion(next);
            setText(textOf(linesWithin(lines, next)));
          }}
        />
        <Text className="py-2 text-center text-sm text-muted">
          {t(lines.length === 0 ? 'camera.noText' : 'camera.select')}
        </Text>
        <TextArea
          label={t('camera.text')}
          className="min-h-20"
          limit={LONGEST_TEXT}
          value={text}
          onChangeText={setText}
        />
        <ReadError error={error} />
        {segments.length > 0 && <WordByWord segments={segments} />}
        {text.length > LONGEST_QUERY && (
          <Text className="text-center text-sm text-muted">
            {t('camera.glossCut', { limit: LONGEST_QUERY })}
          </Text>
        )}
      </Scroller>
      <Dock>
        <View className="flex-row gap-2">
          <Button
            quiet
            icon="camera-retake-outline"
            label={t('camera.retake')}
            onPress={onRetake}
          />
          <View className="flex-1">
            <Button
              icon="translate"
              label={t('ai.names.translate')}
              disabled={text.trim() === '' || text.length > LONGEST_TEXT}
              onPress={linkTo('/translate', { text })}
            />
          </View>
        </View>
      </Dock>
    </>
  );
}
