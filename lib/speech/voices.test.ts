import { chooseVoice } from './voices';

const voices = (...languages) => languages.map((language) => ({ identifier: language, language }));

test('a region gets its own voice, or the nearest and is told so', () => {
  expect(chooseVoice(voices('es-ES', 'es_MX'), 'MX')).toMatchObject({
    voice: { language: 'es_MX' },
    isOfRegion: true,
  });
  expect(chooseVoice(voices('es-ES', 'es-US'), 'CO')).toMatchObject({
    voice: { language: 'es-US' },
    isOfRegion: false,
  });
});

test('another language never stands in for Spanish', () => {
  expect(chooseVoice(voices('zh-CN', 'ca-ES', 'est-EE'), 'ES')).toBeNull();
});
