import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import type { ReactElement } from 'react';

import { IconButton } from '../components/buttons';
import { useText } from '../i18n/text-context';
import { useSetting } from '../settings/setting-controls';
import { useSettings } from '../settings/settings';
import type { Passage } from '../speech/passages';
import { readAloud, startPlaying, stopPlaying } from '../speech/player';
import { useHushOnLeaving } from '../speech/use-hush';

export const areRepliesSpoken = (): boolean => useSettings.getState().spokenReplies === 'on';

/** Reads a reply out, unless the user has muted replies or left the screen. Resolves at its end. */
export function useSpokenReplies(): (passages: Passage[]) => Promise<void> {
  const navigation = useNavigation();
  useHushOnLeaving();
  // The user is told of a missing voice once, not with every reply.
  const voiceless = useRef<string[]>([]);
  return async (passages) => {
    if (!areRepliesSpoken() || !navigation.isFocused()) return;
    const sayable = passages.filter(({ language }) => !voiceless.current.includes(language));
    const reading = readAloud(sayable).then((languages) => voiceless.current.push(...languages));
    startPlaying(reading);
    await Promise.allSettled([reading]);
  };
}

export function SpokenRepliesSwitch(): ReactElement {
  const t = useText();
  const [setting, setSetting] = useSetting('spokenReplies');
  const isOn = setting === 'on';
  return (
    <IconButton
      icon={isOn ? 'volume-high' : 'volume-off'}
      color={isOn ? 'link' : 'muted'}
      label={t(isOn ? 'conversation.mute' : 'conversation.unmute')}
      onPress={() => {
        stopPlaying();
        setSetting(isOn ? 'off' : 'on');
      }}
    />
  );
}
