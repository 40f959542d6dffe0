import { AI_OUTPUTS } from './ai-outputs';
import { DOCUMENTS } from './documents';
import { EDITIONS } from './editions';
import { FEEDBACK } from './feedback';
import { JOINING } from './joining';
import { RECORDS } from './records';
import { STUDY } from './study';

/** Forward only: a released step is never edited, and a new one goes last. */
export const MIGRATIONS: readonly string[] = [
  RECORDS,
  STUDY,
  DOCUMENTS,
  AI_OUTPUTS,
  FEEDBACK,
  EDITIONS,
  JOINING,
];
