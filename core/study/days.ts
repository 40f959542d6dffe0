import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/**
 * A date on the calendar, as 2027-01-31. Reviews are kept by these and not by instants, so that
 * a day starts at midnight wherever the user is, and whatever the clocks have done meanwhile.
 */
export type Day = string;

export function dayOf(moment: Date): Day {
  return formatISO(moment, { representation: 'date' });
}

export function daysAfter(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}
