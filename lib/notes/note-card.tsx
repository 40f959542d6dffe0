import type { ReactElement } from 'react';

import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { AttachmentView } from './attachment-view';
import { markerGround, MARKERS } from './colors';
import { hasNote } from './highlights';
import type { Highlight } from './highlights';

export function Marked({
  color,
  children,
}: Pick<Highlight, 'color'> & { children: string }): ReactElement {
  return (
    <Text numberOfLines={4} className="text-base text-ink">
      <Text style={{ backgroundColor: markerGround(color) }}>{children}</Text>
    </Text>
  );
}

/** A highlight's passage and the start of its note. */
export function NoteCard({
  highlight,
  onPress,
}: {
  highlight: Highlight;
  onPress: () => void;
}): ReactElement {
  const t = useText();
  const { color, quote, noteText, audioKey, imageKey } = highlight;
  return (
    <Touchable className="flex-row gap-3 py-2" onPress={onPress}>
      <View className="w-1 rounded-full" style={{ backgroundColor: MARKERS[color] }} />
      <View className="flex-1 justify-center gap-1">
        {quote !== '' && <Marked color={color}>{quote}</Marked>}
        {noteText !== '' && (
          <Text numberOfLines={4} className="text-base text-ink">
            {noteText}
          </Text>
        )}
        {quote === '' && !hasNote(highlight) && (
          <Text className="text-sm text-muted">{t('notes.highlightOnly')}</Text>
        )}
        {audioKey !== null && (
          <View className="flex-row items-center gap-1">
            <Icon name="microphone" size={16} color="link" />
            <Text className="text-sm text-link">{t('notes.voice')}</Text>
          </View>
        )}
        {imageKey !== null && <AttachmentView key={imageKey} as="thumbnail" mediaKey={imageKey} />}
      </View>
    </Touchable>
  );
}
