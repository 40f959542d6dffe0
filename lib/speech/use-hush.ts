import { useFocusEffect } from 'expo-router';

import { stopPlaying } from './player';

const hushOnLeaving = (): (() => void) => stopPlaying;

/** For a screen whose readings are long enough to outlast it. */
export function useHushOnLeaving(): void {
  useFocusEffect(hushOnLeaving);
}
