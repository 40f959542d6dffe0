/** What the phone's and the browser's speech recognisers have in common. */

/** Where speech in a language would be recognised. With `either`, the platform chooses and does not tell. */
export type RecognitionPlace = 'onDevice' | 'either' | 'elsewhere' | 'nowhere';

export type RecognitionFault = 'denied' | 'unavailable' | 'failed';

export interface Listening {
  locale: string;
  /** Whether the user has allowed speech to leave the device. */
  mayLeaveDevice: boolean;
  /** Listens through pauses until `stop`, and not just to the first pause. */
  throughPauses: boolean;
  /** Ends the listening, keeping what was heard. */
  stop: AbortSignal;
  onHeard: (soFar: string) => void;
}

export interface Heard {
  text: string;
  fault: RecognitionFault | null;
}

export interface Recogniser {
  placeFor: (locale: string) => Promise<RecognitionPlace>;
  /** Asks the platform for its on-device pack, if it has one to give. */
  install: (locale: string) => Promise<void>;
  listen: (listening: Listening) => Promise<Heard>;
}

/** Both use the Web Speech API's error codes. Silence is no fault. */
export function faultOf(code: string): RecognitionFault | null {
  if (['no-speech', 'speech-timeout', 'aborted'].includes(code)) return null;
  if (code === 'not-allowed') return 'denied';
  const isLasting = ['service-not-allowed', 'language-not-supported', 'audio-capture'].includes(
    code,
  );
  return isLasting ? 'unavailable' : 'failed';
}

/** Joins the stretches between pauses. Chinese has no spaces. */
export function joinHeard(parts: string[], locale: string): string {
  return parts
    .map((part) => part.trim())
    .join(locale.startsWith('zh') ? '' : ' ')
    .trim();
}
