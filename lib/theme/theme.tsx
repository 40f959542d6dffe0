import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useSettings } from '../settings/settings';
import { PALETTES } from './palette';
import type { Palette, Scheme } from './palette';

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSettings(({ theme }) => theme);
  return chosen === 'system' ? system : chosen;
}

/** For the few props that take a colour and not a class. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Gives the classes below it their colours. On the web a modal is outside the root, and needs its own. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
