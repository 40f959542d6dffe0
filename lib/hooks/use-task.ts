import { useRef, useState } from 'react';

import { failureOf } from '../api/failure';
import type { FailureCode } from '../api/failure';
import { logError } from '../diagnostics/error-log';

export interface Task {
  isBusy: boolean;
  failure: FailureCode | null;
  /** Does nothing while the last work is still running. */
  run: (work: () => Promise<unknown>) => void;
}

/** The state of what a button asks of the backend. */
export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, failure: null });
  const isRunning = useRef(false);
  const run: Task['run'] = (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, failure: null });
    void work()
      .then(
        () => null,
        (error: unknown) => {
          const failure = failureOf(error);
          if (failure === 'internal') logError(error);
          return failure;
        },
      )
      .then((failure) => {
        isRunning.current = false;
        setState({ isBusy: false, failure });
      });
  };
  return { ...state, run };
}
