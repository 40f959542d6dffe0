import { useSyncExternalStore } from 'react';

import { dayOf } from '@/core/study/days';
import type { Day } from '@/core/study/days';

/** A timer set for midnight would miss a change of clock or time zone, so the date is polled. */
const POLL_MS = 5000;

function poll(check: () => void): () => void {
  const timer = setInterval(check, POLL_MS);
  return () => clearInterval(timer);
}

export function useToday(): Day {
  return useSyncExternalStore(poll, () => dayOf(new Date()));
}
