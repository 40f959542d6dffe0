import { ExpoSpeechRecognitionModule as Native } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { faultOf, joinHeard } from './recognition';
import type { Heard, Listening, Recogniser } from './recognition';

/** Android 13 brought on-device packs and listening through pauses. */
const isNewAndroid = Platform.OS === 'android' && Platform.Version >= 33;

/** Android's on-device packs name Mandarin by its own code. */
const androidPackOf = (locale: string): string => (locale === 'zh-CN' ? 'cmn-Hans-CN' : locale);

function hear({ locale, mayLeaveDevice, throughPauses, stop, onHeard }: Listening): Promise<Heard> {
  return new Promise((resolve) => {
    const heard: Heard = { text: '', fault: null };
    const finished: string[] = [];
    const halt = (): void => Native.stop();
    const end = (): void => {
      for (const subscription of subscriptions) subscription.remove();
      stop.removeEventListener('abort', halt);
      resolve(heard);
    };
    const subscriptions = [
      // On iOS an earlier stop can overtake the start, and leave the microphone open.
      Native.addListener('start', () => {
        if (stop.aborted) halt();
        else stop.addEventListener('abort', halt);
      }),
      Native.addListener('result', ({ isFinal, results: [best] }) => {
        if (best === undefined) return;
        heard.text = joinHeard([...finished, best.transcript], locale);
        if (isFinal) finished.push(best.transcript);
        onHeard(heard.text);
      }),
      Native.addListener('error', ({ error }) => {
        heard.fault = faultOf(error);
        // A failure to start is not always followed by an end.
        if (heard.fault !== null) end();
      }),
      Native.addListener('end', end),
    ];
    Native.start({
      lang: isNewAndroid && !mayLeaveDevice ? androidPackOf(locale) : locale,
      interimResults: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      continuous: throughPauses && (Platform.OS === 'ios' || isNewAndroid),
      requiresOnDeviceRecognition: Platform.OS === 'ios' || !mayLeaveDevice,
      // The library would leave iOS in its measurement mode, in which the reply is barely audible.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
  });
}

/** Some makers' recognisers work, but fail when asked for their packs. */
function hasAndroidPack(locale: string): Promise<boolean> {
  return Native.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(androidPackOf(locale)),
    () => false,
  );
}

export const recogniser: Recogniser = {
  async placeFor(locale) {
    if (isNewAndroid && (await hasAndroidPack(locale))) return 'onDevice';
    if (!Native.isRecognitionAvailable()) return 'nowhere';
    // iOS lists every locale as installed, and uses Apple's servers for those that are not.
    return Platform.OS === 'ios' ? 'either' : 'elsewhere';
  },
  async install(locale) {
    if (isNewAndroid && Native.supportsOnDeviceRecognition())
      await Native.androidTriggerOfflineModelDownload({ locale: androidPackOf(locale) });
  },
  async listen(listening) {
    const { granted } = await Native.requestPermissionsAsync();
    if (granted && !listening.stop.aborted) return hear(listening);
    return { text: '', fault: granted ? null : 'denied' };
  },
};
