/** Plays one thing at a time: a recording, or the device's voice. */
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { t } from 'i18next';

import { readRecordings } from '@/core/dictionary/recordings';
import type { Recording, Region } from '@/core/dictionary/recordings';

import { showToast } from '../components/toast';
import { packManager } from '../packs/packs';
import { audioUri } from '../platform/audio-uri';
import { useSettings } from '../settings/settings';
import { chooseVoice } from './voices';
import type { Voice } from './voices';

const SLOW_RATE = 0.65;
/** A browser with no voices never answers. */
const VOICES_TIMEOUT_MS = 1200;

let player: AudioPlayer | undefined;

const rate = (): number => (useSettings.getState().speed === 'slow' ? SLOW_RATE : 1);

export function stopPlaying(): void {
  player?.pause();
  player?.remove();
  player = undefined;
  void Speech.stop();
}

async function takeSpeaker(): Promise<void> {
  stopPlaying();
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
}

export async function playUri(uri: string, speed = 1): Promise<void> {
  await takeSpeaker();
  player = createAudioPlayer(uri);
  player.setPlaybackRate(speed, 'high');
  player.play();
}

export function playRecording({ audio, extension }: Recording): Promise<void> {
  return playUri(audioUri(audio, extension), rate());
}

function deviceVoices(): Promise<Voice[]> {
  const none = new Promise<Voice[]>((resolve) => setTimeout(resolve, VOICES_TIMEOUT_MS, []));
  return Promise.race([Speech.getAvailableVoicesAsync(), none]);
}

/**
 * Speaks with the device's voice, and answers whether it could. With `named`, the user asked for
 * this very region, and is told when another's voice stands in.
 */
export async function synthesize(text: string, region: Region, named = false): Promise<boolean> {
  const chosen = chooseVoice(await deviceVoices(), region);
  if (chosen === null) {
    showToast(t('speech.noVoice'));
    return false;
  }
  const { identifier, language } = chosen.voice;
  if (named && !chosen.isOfRegion)
    showToast(t('speech.otherVoice', { region: t(`regions.${region}`), language }));
  await takeSpeaker();
  Speech.speak(text, { voice: identifier, language, rate: rate() });
  return true;
}

/** A person's recording where there is one, of the user's accent if possible. Else the device's voice. */
export async function speak(text: string): Promise<void> {
  const { accent } = useSettings.getState();
  const recordings = await readRecordings(packManager.store.getState().packs, text);
  const recording = recordings.find(({ region }) => region === accent) ?? recordings[0];
  await (recording === undefined ? synthesize(text, accent) : playRecording(recording));
}

/** For a button's handler: starts playing, and tells the user if that fails. */
export function startPlaying(playing: Promise<unknown>): void {
  playing.catch(() => {
    showToast(t('speech.failed'));
  });
}
