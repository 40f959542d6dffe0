import { PALETTES } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

test.each(Object.entries(PALETTES))(
  '%s text has a contrast of 4.5 on every ground',
  (_, palette) => {
    const pairs = ['ink', 'muted', 'link', 'correct', 'wrong', 'hint'].flatMap((text) =>
      ['page', 'card', 'well', 'tint'].map((ground) => [text, ground]),
    );
    const weak = [...pairs, ['on-accent', 'accent']].filter((pair) => {
      const values = pair.map((name) => luminance(palette[name]));
      return Math.max(...values) / Math.min(...values) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
