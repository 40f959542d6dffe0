import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { usePalette } from '../theme/theme';
import { useAttachmentUri } from './attachment-files';
import { VoicePlayer } from './voice-clip';

const THUMBNAIL = { width: 72, height: 72 };

function NoteImage({ uri, isThumbnail }: { uri: string; isThumbnail: boolean }): ReactElement {
  const t = useText();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('notes.image')}
      style={[{ borderRadius: 8 }, isThumbnail ? THUMBNAIL : { width: '100%', aspectRatio }]}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

interface AttachmentViewProps {
  mediaKey: string;
  as: 'voice' | 'image' | 'thumbnail';
}

export function AttachmentView({ mediaKey, as }: AttachmentViewProps): ReactElement {
  const t = useText();
  const { link } = usePalette();
  const uri = useAttachmentUri(mediaKey);
  if (typeof uri === 'string')
    return as === 'voice' ? (
      <VoicePlayer uri={uri} />
    ) : (
      <NoteImage uri={uri} isThumbnail={as === 'thumbnail'} />
    );
  return (
    <View className="min-h-11 justify-center rounded-card bg-well px-3 py-2">
      {uri === null ? (
        <Text className="text-sm text-muted">{t('notes.notHere')}</Text>
      ) : (
        <ActivityIndicator
          color={link}
          aria-label={t(as === 'voice' ? 'notes.voice' : 'notes.image')}
        />
      )}
    </View>
  );
}
