/** The colours of LOOK.md. Classes such as `bg-card` read them through CSS variables. */

const light = {
  accent: '#9d26f2',
  'on-accent': '#ffffff',
  link: '#8a1fe0',
  tint: '#f5e8ff',
  page: '#eeeef2',
  card: '#ffffff',
  well: '#f5f5f7',
  ink: '#111114',
  muted: '#66666e',
  rule: '#dcdce1',
  correct: '#0b7a33',
  wrong: '#bb1144',
  hint: '#995200',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  accent: '#9d26f2',
  'on-accent': '#ffffff',
  link: '#c27aff',
  tint: '#2e1745',
  page: '#09090b',
  card: '#1a1a1f',
  well: '#25252b',
  ink: '#e4e4e8',
  muted: '#9a9aa3',
  rule: '#303035',
  correct: '#5fd38a',
  wrong: '#ff8099',
  hint: '#f0b04a',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;
