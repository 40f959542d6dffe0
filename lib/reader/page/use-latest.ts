import { useLayoutEffect, useRef } from 'react';
import type { RefObject } from 'react';

/** In a web view every prop is a new object after each message, so no effect can depend on one. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
