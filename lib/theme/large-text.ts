/** Room for text, which a large font setting takes away just as a narrow window or a zoom does. */
import { useSyncExternalStore } from 'react';
import { Dimensions, Platform } from 'react-native';
import type { ScaledSize } from 'react-native';

/** Below this width at the usual text size, two columns of Spanish words do not fit. */
const TWO_COLUMNS = 300;

const PIXELS = {
  'text-3xl': 30,
  'text-2xl': 24,
  'text-xl': 20,
  'text-lg': 18,
  'text-base': 16,
  'text-sm': 14,
  'text-xs': 12,
};
export type TextSize = keyof typeof PIXELS;
const SIZES = Object.keys(PIXELS) as TextSize[];

/** A bold letter's average width, in ems. */
const LETTER_WIDTH = 0.58;

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Unlike `useWindowDimensions`, this draws its caller again only when the answer changes. */
function useWindow<Answer>(ask: (window: ScaledSize) => Answer): Answer {
  return useSyncExternalStore(onResize, () => ask(Dimensions.get('window')));
}

/** Whether what usually stands side by side must be stacked. `needed` is for wider content. */
export function useIsCramped(needed = 0): boolean {
  return useWindow(({ width, fontScale }) => width / fontScale < Math.max(TWO_COLUMNS, needed));
}

/** What text in a web view is multiplied by. Android's applies the font setting by itself. */
export function useWebViewTextScale(): number {
  return useWindow(({ fontScale }) => (Platform.OS === 'android' ? 1 : fontScale));
}

/**
 * The class of the largest size at which no word of a heading breaks, in the window less `margins`.
 * It is never drawn smaller than ordinary body text.
 */
export function useFittingSize(text: string, largest: TextSize, margins: number): TextSize {
  const letters = text
    .split(/\P{Script=Latin}/u)
    .reduce((most, { length }) => Math.max(most, length), 0);
  return useWindow(({ width, fontScale }) => {
    const drawn = (size: TextSize): number => PIXELS[size] * fontScale;
    const legible = SIZES.slice(SIZES.indexOf(largest)).filter(
      (size) => drawn(size) >= PIXELS['text-base'],
    );
    const fitting = legible.find((size) => letters * LETTER_WIDTH * drawn(size) <= width - margins);
    return fitting ?? legible.at(-1) ?? largest;
  });
}
