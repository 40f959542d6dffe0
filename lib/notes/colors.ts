import type { HighlightColor } from '@/core/protocol/records/highlight';

/** The markers at full strength, for swatches and bars. */
export const MARKERS: Record<HighlightColor, string> = {
  yellow: '#facc15',
  green: '#4ade80',
  blue: '#60a5fa',
  pink: '#f472b6',
};

/** Translucent, so that text on it stays readable in both themes. */
export function markerGround(color: HighlightColor): string {
  return `${MARKERS[color]}59`;
}
