import fc from 'fast-check';

import { explanationPassages, splitToFit } from './passages';

test('Spanish quoted in Chinese is given to a Spanish voice', () => {
  expect(explanationPassages('“ser”表示本质，如 ¿Quién eres?。', 'zh')).toEqual([
    { text: 'ser', language: 'es' },
    { text: '”表示本质，如', language: 'zh' },
    { text: '¿Quién eres?', language: 'es' },
  ]);
});

test('a long text is cut between sentences', () => {
  expect(splitToFit('Uno. Dos y tres. Fin.', 14)).toEqual(['Uno.', ' Dos y tres.', ' Fin.']);
});

test('cutting loses nothing, and every piece fits', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 80 }), fc.integer({ min: 1, max: 9 }), (text, longest) => {
      const pieces = splitToFit(text, longest);
      return pieces.join('') === text && pieces.every(({ length }) => length <= longest);
    }),
    { seed: 8 },
  );
});
