import { useLayoutEffect, useRef } from 'react';
import type { RefObject } from 'react';

/** For what an effect reads but must not depend on: in a web view, each message renews every prop. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
