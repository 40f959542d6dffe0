import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/buttons';
import { speak, startPlaying } from './player';

export function SpeakButton({
  text,
  large = false,
}: {
  text: string;
  large?: boolean;
}): ReactElement {
  const { t } = useTranslation();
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
