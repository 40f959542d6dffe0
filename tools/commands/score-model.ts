import { parseArgs } from 'node:util';

import { z } from 'zod';

import { readSettings } from '@/server/settings';

import { scoreModel } from '../bench/model-score';
import type { LearnerRow } from '../bench/model-score';
import { readEvalLines } from '../bench/practice';
import { report } from '../bench/report';
import { openPacks } from '../packs/open-packs';
import { runCommand } from './run-command';

const USAGE =
  'Usage: MODEL_URL=… MODEL_NAME=… npm run score-model -- [--sentences 200] [--parallel 1]';
const count = z.coerce.number().int().positive();

/** Evenly spaced, so that a small sample has every group of writers in it. */
function spread<Row>(rows: Row[], size: number): Row[] {
  const step = Math.max(1, rows.length / size);
  return rows.filter((_, place) => place % step < 1).slice(0, size);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      sentences: { type: 'string', default: '200' },
      parallel: { type: 'string', default: '1' },
    },
  });
  const { data: options } = z.object({ sentences: count, parallel: count }).safeParse(values);
  const settings = readSettings(process.env);
  if (options === undefined || settings.MODEL_URL === undefined) throw new Error(USAGE);
  const read = (name: string): LearnerRow[] =>
    spread(readEvalLines<LearnerRow>(name), options.sentences);
  const sets = { learners: read('learner.jsonl'), correct: read('clean.jsonl') };
  const figures = await scoreModel(
    { packs: await openPacks('core'), settings },
    sets,
    options.parallel,
  );
  for (const [name, value] of Object.entries(figures)) report(name, value);
});
