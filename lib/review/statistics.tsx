import type { ReactElement } from 'react';

import type { SqlDatabase } from '@/core/sql';
import type { Day } from '@/core/study/days';
import { MASTERED_STAGE } from '@/core/study/schedule';

import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { useRecordsInFront } from '../storage/user-database';
import { Figures } from './figures';
import { useToday } from './use-today';

const ROWS = [
  ['saved', 'started', 'mastered'],
  ['reviewedToday', 'lookups', 'articles'],
] as const;
type Counts = Record<(typeof ROWS)[number][number], number>;

async function readCounts(db: SqlDatabase, today: Day): Promise<Counts | undefined> {
  const [counts] = await db.all<Counts>(
    `SELECT count(*) AS started, total(stage >= ${MASTERED_STAGE}) AS mastered,
       total(lastDay = :today) AS reviewedToday, (SELECT count(*) FROM word) AS saved,
       (SELECT count(*) FROM history) AS lookups, (SELECT count(*) FROM read_article) AS articles
     FROM card`,
    { today },
  );
  return counts;
}

export function Statistics(): ReactElement {
  const t = useText();
  const counts = useRecordsInFront(readCounts, useToday());
  return (
    <Card className="gap-3 py-3">
      {ROWS.map((names) => (
        <Figures
          key={names[0]}
          figures={names.map((name) => ({
            label: t(`statistics.${name}`),
            value: counts?.[name] ?? 0,
          }))}
        />
      ))}
    </Card>
  );
}
