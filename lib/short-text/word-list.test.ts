import { parseWordList } from './word-list';

test('a list may be typed on a Chinese keyboard, with phrases and repeats', () => {
  expect(parseWordList(' ｃａｓａ，echar  de menos、Casa\r\nsí;si,,')).toEqual([
    'casa',
    'echar de menos',
    'sí',
    'si',
  ]);
});
