import { useState } from 'react';
import type { ReactElement } from 'react';

import { IconButton } from '../components/buttons';
import { useText } from '../i18n/text-context';
import type { Passage } from './passages';
import { readAloud, startPlaying, stopPlaying } from './player';
import { useHushOnLeaving } from './use-hush';

/** For a text that may be long: a second press stops it. */
export function ReadAloudButton({ passages }: { passages: Passage[] }): ReactElement {
  const t = useText();
  const [isReading, setIsReading] = useState(false);
  useHushOnLeaving();
  const read = (): void => {
    setIsReading(true);
    startPlaying(readAloud(passages).finally(() => setIsReading(false)));
  };
  return (
    <IconButton
      icon={isReading ? 'stop-circle-outline' : 'volume-high'}
      color={isReading ? 'link' : 'muted'}
      size={20}
      label={t(isReading ? 'speech.stop' : 'speech.readAloud')}
      onPress={isReading ? stopPlaying : read}
    />
  );
}
