export interface Point {
  x: number;
  y: number;
}

export interface Box {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

/** Pages scroll only up and down, so that is all that can hide a box. */
export const showsWithin = (sight: Box, { top, bottom }: Box): boolean =>
  bottom > sight.top && top < sight.bottom;
