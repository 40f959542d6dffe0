import { useState } from 'react';
import type { ReactElement } from 'react';

import { meaningsOf } from '@/core/camera/meanings';
import { textOf } from '@/core/camera/regions';
import { LONGEST_QUERY } from '@/core/dictionary/search/search';
import { LONGEST_TEXT } from '@/core/protocol/ai/text';
import type { OcrLines } from '@/core/protocol/ocr';

import { Button, IconButton } from '../components/buttons';
import { ReadError } from '../components/notice';
import { Dock, Scroller } from '../components/screen';
import { TextArea } from '../components/text-area';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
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
  const t = useText();
  const [chosen, setChosen] = useState(lines);
  const [text, setText] = useState(() => textOf(lines));
  const [isDrawing, setDrawing] = useState(false);
  const { value: segments = [], error } = usePackQuery(meaningsOf, text);
  /** Choosing nothing goes back to all the words. */
  const choose = (some: OcrLines): void => {
    const next = some.length > 0 ? some : lines;
    if (next === chosen) return;
    setChosen(next);
    setText(textOf(next));
  };
  // For a keyboard or a screen reader, which cannot draw.
  const line =
    chosen === lines
      ? -1
      : lines.findIndex((words) => words.some((word) => word === chosen[0]?.[0]));
  const stepButton = (way: 'up' | 'down', target: number): ReactElement | false =>
    lines.length > 1 && (
      <IconButton
        icon={`chevron-${way}`}
        color="link"
        label={t(`camera.line.${way}`)}
        onPress={() => choose(lines.filter((_, place) => place === target))}
      />
    );
  return (
    <>
      <Scroller scrollEnabled={!isDrawing}>
        <RegionPicker
          image={image}
          lines={lines}
          chosen={chosen}
          onDrawing={setDrawing}
          onSelect={choose}
        />
        <View className="w-full max-w-md flex-row items-center self-center">
          {stepButton('up', (line < 0 ? lines.length : line) - 1)}
          <Text className="flex-1 py-2 text-center text-sm text-muted">
            {t(lines.length === 0 ? 'camera.noText' : 'camera.select')}
          </Text>
          {stepButton('down', line + 1)}
        </View>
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
        <View className="flex-row flex-wrap gap-2">
          <Button
            quiet
            icon="camera-retake-outline"
            label={t('camera.retake')}
            onPress={onRetake}
          />
          <View className="grow">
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
