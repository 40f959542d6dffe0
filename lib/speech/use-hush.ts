import { useFocusEffect } from 'expo-router';

import { stopPlaying } from './player';

const hushOnLeaving = (): (() => void) => stopPlaying;

/** A reading is long enough to outlast its screen. */
export function useHushOnLeaving(): void {
  useFocusEffect(hushOnLeaving);
}
