import { analyse } from 'chardet';
import { decode } from 'iconv-lite';

import { sortBy } from '../collections';

const WESTERN = 'windows-1252';
/** What Spanish and Chinese are saved in. Of equally likely ones, the first is taken. */
const ENCODINGS = ['GB18030', 'Big5', 'UTF-16LE', 'UTF-16BE', 'UTF-32LE', 'UTF-32BE'];
const SIGN_RUNS = /\P{ASCII}+/gu;
/** An accented letter or two, or quotes and dashes with at most one: `ñí`, `—¿É`, `ó»`. */
const WESTERN_RUN = /^(?:.|[¿¡«“‘–—…\u00a0]*(?:[ÁÉÍÓÚÑ]|[áéíóúüñ]{0,3})[»”’–—…\u00a0]*)$/u;

/**
 * chardet judges by the plain letters, so it takes Spanish that Chinese Windows saved for Western.
 * The other signs tell them apart: each double-byte character becomes a pair such as `¨®`.
 */
function readsAsWestern(sample: Uint8Array): boolean {
  const runs = decode(sample, WESTERN).match(SIGN_RUNS) ?? [];
  const western = runs.filter((run) => WESTERN_RUN.test(run));
  return !sample.includes(0) && western.length > runs.length * 0.8;
}

export function decodeDetected(bytes: Uint8Array, sample: Uint8Array): string {
  const matches = readsAsWestern(sample) ? [] : analyse(sample);
  const [best] = sortBy(
    ENCODINGS.flatMap((encoding) => matches.filter(({ name }) => name === encoding)),
    ({ confidence }) => -confidence,
  );
  return decode(bytes, best?.name ?? WESTERN);
}
