import { create } from 'zustand';

export interface BubbleTarget {
  word: string;
  /** Where it was tapped, on the screen. */
  x: number;
  y: number;
}

/** One bubble serves every word of every screen. */
export const useBubble = create<{ target: BubbleTarget | null }>(() => ({ target: null }));

export function openBubble(target: BubbleTarget): void {
  useBubble.setState({ target });
}

export function closeBubble(): void {
  useBubble.setState({ target: null });
}
