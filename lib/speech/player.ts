/** Plays one thing at a time: a recording, or the device's voice. */
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { unique } from '@/core/collections';
import { readRecordings } from '@/core/dictionary/recordings';
import type { Recording, Region } from '@/core/dictionary/recordings';

import { showToast } from '../components/toast';
import { packManager } from '../packs/packs';
import { audioUri } from '../platform/audio-uri';
import { useSettings } from '../settings/settings';
import { splitToFit } from './passages';
import type { Passage } from './passages';
import { chooseVoice } from './voices';
import type { Voice } from './voices';

const SLOW_RATE = 0.65;
/** A browser with no voices never answers. Android answers once its speech engine has started. */
const VOICES_TIMEOUT_MS = Platform.OS === 'web' ? 1200 : 10_000;

let player: AudioPlayer | undefined;
let reading: AbortController | undefined;

const rate = (): number => (useSettings.getState().speed === 'slow' ? SLOW_RATE : 1);

export function stopPlaying(): void {
  player?.pause();
  player?.remove();
  // On phones, removing only unlists the player. It would keep its decoder until it is collected.
  player?.release();
  player = undefined;
  void Speech.stop();
  reading?.abort();
}

export async function takeSpeaker(): Promise<void> {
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

function reportNoVoice(language: Passage['language']): void {
  showToast(t('speech.noVoice', { language: t(`textLanguages.${language}`) }));
}

/**
 * Speaks with the device's voice, and answers whether it could. With `named`, the user asked for
 * this very region, and is told when another's voice stands in.
 */
export async function synthesize(text: string, region: Region, named = false): Promise<boolean> {
  const chosen = chooseVoice(await deviceVoices(), 'es', region);
  if (chosen === null) {
    reportNoVoice('es');
    return false;
  }
  const { identifier, language } = chosen.voice;
  if (named && !chosen.isOfRegion)
    showToast(t('speech.otherVoice', { region: t(`regions.${region}`), language }));
  await takeSpeaker();
  Speech.speak(text, { voice: identifier, language, rate: rate() });
  return true;
}

/**
 * Reads passages out, each in its own language's voice. Resolves when it ends or is stopped, with
 * the languages that the device has no voice for.
 */
export async function readAloud(passages: Passage[]): Promise<Passage['language'][]> {
  const speaker = takeSpeaker();
  reading = new AbortController();
  const stopped = reading.signal;
  const [voices] = await Promise.all([deviceVoices(), speaker]);
  if (stopped.aborted) return [];
  const voiceless = unique(passages.map(({ language }) => language)).filter(
    (language) => chooseVoice(voices, language) === null,
  );
  voiceless.forEach(reportNoVoice);
  const { accent } = useSettings.getState();
  const utterances = passages.flatMap(({ text, language, country }) => {
    const chosen = chooseVoice(
      voices,
      language,
      country ?? (language === 'es' ? accent : undefined),
    );
    if (chosen === null) return [];
    return splitToFit(text, Speech.maxSpeechInputLength).map((piece) => ({
      piece,
      ...chosen.voice,
    }));
  });
  if (utterances.length === 0) return voiceless;
  return new Promise((resolve) => {
    const end = (): void => resolve(voiceless);
    // Not every platform reports the end of speech that was stopped while queued.
    stopped.addEventListener('abort', end);
    utterances.forEach(({ piece, identifier, language }, place) => {
      const onDone = place === utterances.length - 1 ? end : undefined;
      Speech.speak(piece, { voice: identifier, language, rate: rate(), onDone, onError: onDone });
    });
  });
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
