import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { wordOfDay } from '@/core/dictionary/browse';

import { usePackQuery } from '../hooks/use-query';

export function useDailyWord(): Awaited<ReturnType<typeof wordOfDay>> | undefined {
  const now = new Date();
  const localTime = now.getTime() - now.getTimezoneOffset() * millisecondsInMinute;
  return usePackQuery(wordOfDay, Math.floor(localTime / millisecondsInDay)).value;
}
