import { chooseVoice } from './voices';

const voices = (...languages) => languages.map((language) => ({ identifier: language, language }));

test('a region gets its own voice, or the nearest and is told so', () => {
  expect(chooseVoice(voices('es-ES', 'es_MX'), 'es', 'MX')).toMatchObject({
    voice: { language: 'es_MX' },
    isOfRegion: true,
  });
  expect(chooseVoice(voices('es-ES', 'es-US'), 'es', 'CO')).toMatchObject({
    voice: { language: 'es-US' },
    isOfRegion: false,
  });
});

test.each([
  ['com.apple.eloquence.es-ES.Grandma', 'com.apple.voice.compact.es-ES.Monica'],
  ['es-es-x-eed-network', 'es-es-x-eed-local'],
])('%s gives way to %s', (...identifiers) => {
  const [worse, better] = identifiers.map((identifier) => ({ identifier, language: 'es-ES' }));
  expect(chooseVoice([worse, better], 'es').voice).toBe(better);
  expect(chooseVoice([worse], 'es').voice).toBe(worse);
});

test('another language never stands in for Spanish', () => {
  expect(chooseVoice(voices('zh-CN', 'ca-ES', 'est-EE'), 'es', 'ES')).toBeNull();
});

test.each([
  ['zh', ['zh-HK', 'zh-TW', 'es-ES'], 'zh-TW'],
  ['zh', ['zh-TW', 'zh-Hans-CN'], 'zh-Hans-CN'],
  ['fr', ['fr-CA', 'fr-FR'], 'fr-FR'],
  ['de', ['en-US', 'deu-DEU'], 'deu-DEU'],
])('%s takes its usual voice of %j', (language, tags, expected) => {
  expect(chooseVoice(voices(...tags), language).voice.language).toBe(expected);
});
