import { guessDirection, reversed } from './direction';

test.each([
  ['我在 Madrid 学习', 'zh', 'es'],
  ['Mi amiga 小王 vive aquí', 'zh', 'zh'],
  ['Hola', 'en', 'en'],
  ['Hola', 'es', 'zh'],
])('"%s" in the %s interface goes into %s', (text, language, to) => {
  expect(guessDirection(text, language).to).toBe(to);
});

test('a swap never makes "auto" the target', () => {
  expect(reversed({ from: 'auto', to: 'es' }, 'zh')).toEqual({ from: 'es', to: 'zh' });
  expect(reversed({ from: 'auto', to: 'zh' }, 'zh')).toEqual({ from: 'zh', to: 'es' });
  expect(reversed({ from: 'fr', to: 'ru' }, 'zh')).toEqual({ from: 'ru', to: 'fr' });
});
