import { readPage } from '@/core/dictionary/entry-page';
import type { Pack } from '@/core/dictionary/pack';
import { findListed } from '@/core/study/word-list';

import { beginAnswer, finishAnswer } from '../../search/answers';

/** These run beside the database while the page draws. Their arguments and answers are plain data. */
export const WORKER_READS: ((packs: Pack[], ...args: never[]) => Promise<unknown>)[] = [
  beginAnswer,
  finishAnswer,
  readPage,
  findListed,
];
