import { useLayoutEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Pack } from '@/core/dictionary/pack';

import { packManager, usePacks } from '../packs/packs';
import { runRead } from '../platform/run-read';

export interface Query<Value> {
  /** Undefined until the first answer. */
  value: Value | undefined;
  error: Error | undefined;
}

type Read<Args extends unknown[], Value> = (packs: Pack[], ...args: Args) => Promise<Value>;

/** A tap is answered by then, even if the packs are busy. */
const LONGEST_WAIT_MS = 100;

let asked: { question: unknown[]; ready: Promise<unknown> } | undefined;
let ahead: { question: unknown[]; value: unknown } | undefined;

/**
 * Reads for a screen that is about to open, so that it is drawn once and is never blank.
 * Asking twice reads once, so a link may ask as soon as a finger is on it.
 */
export function readAhead<Args extends unknown[]>(
  read: Read<Args, unknown>,
  ...args: Args
): Promise<unknown> {
  const { packs } = packManager.store.getState();
  const question = [read, packs, ...args];
  if (asked !== undefined && shallow(question, asked.question)) return asked.ready;
  const reading = runRead(read, packs, ...args).then((value) => {
    ahead = { question, value };
  });
  const waiting = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS));
  // After a failure the screen reads for itself, and shows the error.
  asked = { question, ready: Promise.race([Promise.allSettled([reading]), waiting]) };
  return asked.ready;
}

/**
 * Reads from the packs, again whenever they or the arguments change. The last answer stays
 * until the next arrives, so that a list does not blink between keystrokes.
 */
export function usePackQuery<Args extends unknown[], Value>(
  read: Read<Args, Value>,
  ...args: Args
): Query<Value> {
  const packs = usePacks();
  const question = [read, packs, ...args];
  const [known] = useState(shallow(question, ahead?.question) ? ahead : undefined);
  const [first] = useState({ value: known?.value as Value | undefined, error: undefined });
  const [query, setQuery] = useState<Query<Value>>(first);
  // Before the paint, so that the database works while the screen draws.
  useLayoutEffect(() => {
    if (shallow(question, known?.question)) {
      setQuery(first);
      return;
    }
    let isCurrent = true;
    runRead(read, packs, ...args).then(
      (value) => {
        if (isCurrent) setQuery({ value, error: undefined });
      },
      (error: unknown) => {
        if (isCurrent) setQuery({ value: undefined, error: error as Error });
      },
    );
    return () => {
      isCurrent = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- each argument is a dependency
  }, question);
  return query;
}
