import type { ReactElement } from 'react';

import { IconButton } from '../components/buttons';
import { useText } from '../i18n/text-context';
import { speak, startPlaying } from './player';

export function SpeakButton({
  text,
  large = false,
}: {
  text: string;
  large?: boolean;
}): ReactElement {
  const t = useText();
  return (
    <IconButton
      icon="volume-high"
      color={large ? 'link' : 'muted'}
      size={large ? 30 : 20}
      label={t('speech.play', { text })}
      onPress={() => {
        startPlaying(speak(text));
      }}
    />
  );
}
