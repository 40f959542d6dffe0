/** The phone's adapters against stand-ins written from the libraries' types. */
import { ExpoSpeechRecognitionModule as native } from 'expo-speech-recognition';
import { onPrepareTranslation } from 'expo-translate-text';

import { deviceTranslator } from './device-translator';
import { recogniser } from './recogniser';

jest.mock('expo-translate-text', () => ({ onPrepareTranslation: jest.fn() }));
jest.mock('expo-speech-recognition', () => {
  const events = new (require('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      events,
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
      isRecognitionAvailable: () => true,
      requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
      getSupportedLocales: async () => ({ installedLocales: ['cmn-Hans-CN'] }),
      start: jest.fn(() => events.emit('end')),
      stop: jest.fn(() => events.emit('end')),
    },
  };
});

function listenTo(...events) {
  native.start.mockReset().mockImplementation(() => {
    for (const event of [...events, ['end']]) native.events.emit(...event);
  });
  return recogniser.listen({
    locale: 'es-ES',
    stop: new AbortController().signal,
    onHeard: jest.fn(),
  });
}

const result = (transcript, isFinal) => ['result', { isFinal, results: [{ transcript }] }];

test('iOS is never taken to keep speech on the device', async () => {
  expect(await recogniser.placeFor('es-ES')).toBe('either');
});

test('finished stretches are joined, and guesses are replaced', async () => {
  const heard = await listenTo(
    result('ola', false),
    result('Hola', true),
    result(' qué tal', false),
  );
  expect(heard).toEqual({ text: 'Hola qué tal', fault: null });
  expect(native.events.eventNames()).toEqual([]);
});

test('silence is no fault, and a refused microphone is never started', async () => {
  expect((await listenTo(['error', { error: 'no-speech' }])).fault).toBeNull();
  native.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect((await listenTo()).fault).toBe('denied');
  expect(native.start).not.toHaveBeenCalled();
});

test('a release before the recogniser has started stops it once it has', async () => {
  const release = new AbortController();
  native.start.mockImplementation(() => {
    release.abort();
    expect(native.stop).not.toHaveBeenCalled();
    native.events.emit('start');
  });
  await recogniser.listen({ locale: 'es-ES', stop: release.signal });
  expect(native.stop).toHaveBeenCalledTimes(1);
});

test('a failure to start ends the listening, though no end is reported', async () => {
  native.start.mockImplementation(() => native.events.emit('error', { error: 'not-allowed' }));
  const { signal: stop } = new AbortController();
  expect((await recogniser.listen({ locale: 'es-ES', stop })).fault).toBe('denied');
});

test("Android recognises Chinese on the device with Mandarin's pack", async () => {
  let android, module;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }));
    android = require('./recogniser').recogniser;
    module = require('expo-speech-recognition').ExpoSpeechRecognitionModule;
    jest.dontMock('react-native');
  });
  expect(await android.placeFor('zh-CN')).toBe('onDevice');
  await android.listen({ locale: 'zh-CN', stop: new AbortController().signal });
  expect(module.start).toHaveBeenLastCalledWith(expect.objectContaining({ lang: 'cmn-Hans-CN' }));
});

test('a translation pack is ready, both ways, only after a download that was not cancelled', async () => {
  for (const [status, state] of [
    ['cancelled', 'downloadable'],
    ['prepared', 'ready'],
  ]) {
    onPrepareTranslation.mockResolvedValue({ status });
    await deviceTranslator.download({ from: 'zh', to: 'es' });
    expect(await deviceTranslator.stateOf({ from: 'es', to: 'zh' })).toBe(state);
  }
});
