import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { Day } from '@/core/study/days';

import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';

export function waitName(days: number, t: TFunction): string {
  if (days === 0) return t('review.shortly');
  return days === 1 ? t('review.tomorrow') : t('review.inDays', { number: days });
}

export function NextDue({ day }: { day: Day | null }): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  if (day === null) return null;
  const due = parseISO(day);
  const date = due.toLocaleDateString(language, { month: 'long', day: 'numeric' });
  const when = waitName(differenceInCalendarDays(due, new Date()), t);
  return (
    <Text className="text-center text-sm text-muted">{t('review.nextDue', { date, when })}</Text>
  );
}
