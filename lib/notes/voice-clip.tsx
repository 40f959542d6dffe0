import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { Button, IconButton } from '../components/buttons';
import { Icon } from '../components/icon';
import { ProgressBar } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { startPlaying, takeSpeaker } from '../speech/player';

export const LONGEST_CLIP_SECONDS = 300;

function clockTime(seconds: number): string {
  const whole = Number.isFinite(seconds) ? Math.round(seconds) : 0;
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function VoicePlayer({ uri }: { uri: string }): ReactElement {
  const t = useText();
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const play = async (): Promise<void> => {
    await takeSpeaker();
    if (duration - currentTime < 0.5) await player.seekTo(0);
    player.play();
  };
  return (
    <View className="flex-row items-center gap-2 rounded-card bg-tint pr-3">
      <IconButton
        icon={playing ? 'pause' : 'play'}
        color="link"
        label={t(playing ? 'notes.pause' : 'notes.play')}
        onPress={() => (playing ? player.pause() : startPlaying(play()))}
      />
      <View className="flex-1">
        <ProgressBar
          label={t('notes.voice')}
          fraction={duration > 0 ? currentTime / duration : 0}
        />
      </View>
      <Text className="text-sm tabular-nums text-muted">
        {clockTime(playing ? currentTime : duration)}
      </Text>
    </View>
  );
}

/** Shown while the microphone is on. */
export function RecordingBar({ onStop }: { onStop: () => void }): ReactElement {
  const t = useText();
  const [seconds, setSeconds] = useState(0);
  // A screen that locks would cut the clip short.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    const timer = setInterval(() => setSeconds((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 rounded-card bg-tint pl-3">
      <Icon name="record-circle" color="wrong" />
      <Text role="timer" className="grow text-base tabular-nums text-ink">
        {`${clockTime(seconds)} / ${clockTime(LONGEST_CLIP_SECONDS)}`}
      </Text>
      <Button icon="stop" label={t('notes.stop')} onPress={onStop} />
    </View>
  );
}
