import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { PALETTES } from './lib/theme/palette';

export default {
  content: ['./lib/**/*.{ts,tsx}'],
  presets: [nativewind],
  // Icon builds its colour's class from the name.
  safelist: Object.keys(PALETTES.light).map((name) => `text-${name}`),
  darkMode: 'class',
  theme: {
    fontSize: {
      xs: ['12px', '17px'],
      sm: ['14px', '21px'],
      base: ['16px', '25px'],
      lg: ['18px', '26px'],
      xl: ['20px', '28px'],
      '2xl': ['24px', '32px'],
      '3xl': ['30px', '38px'],
    },
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]),
      ),
      borderRadius: { chip: '5px', card: '8px', sheet: '16px' },
      fontFamily: { ipa: ['NotoSans'] },
      maxWidth: { reading: '760px', wide: '1100px' },
    },
  },
} satisfies Config;
