/** Sentence pairs from two files that are aligned line by line. */
import type { Sentence } from '@/core/dictionary/sentences';
import { hasChinese } from '@/core/spanish/text';

import { toSimplified } from '../chinese';
import { InputError } from '../input-error';
import { readLines } from './lines';

/** A longer line is a paragraph, and no use as an example. */
const LONGEST_SENTENCE = 600;

export interface ParallelFiles {
  spanish: string;
  chinese: string;
  /** A third aligned file of language tags. Only Mandarin lines in Han script are kept. */
  languages?: string;
}

export async function* readParallelText(
  files: ParallelFiles,
  source: string,
): AsyncGenerator<Sentence> {
  const [spanish, chinese] = [readLines(files.spanish), readLines(files.chinese)];
  const languages = files.languages === undefined ? null : readLines(files.languages);
  let kept = 0;
  for (let line = 1; ; line++) {
    const [first, second, tag] = [
      await spanish.next(),
      await chinese.next(),
      await languages?.next(),
    ];
    if (first.done === true && second.done === true) break;
    const es = first.done === true ? null : first.value.text.trim().normalize('NFC');
    const zh = second.done === true ? null : second.value.text.trim();
    if (es === null || zh === null) {
      if ((es ?? zh) === '') continue;
      const [longer, shorter] =
        es === null ? [files.chinese, files.spanish] : [files.spanish, files.chinese];
      throw new InputError(longer, line, `has no partner in ${shorter}: the files are not aligned`);
    }
    const isMandarin = tag?.done !== false || tag.value.text.startsWith('cmn_Han');
    if (
      isMandarin &&
      es !== '' &&
      es.length <= LONGEST_SENTENCE &&
      !hasChinese(es) &&
      hasChinese(zh)
    ) {
      kept++;
      yield { es, zh: toSimplified(zh), source };
    }
  }
  if (kept === 0) {
    throw new InputError(
      files.chinese,
      null,
      'no line pairs Chinese with Spanish: are the two files swapped?',
    );
  }
}
