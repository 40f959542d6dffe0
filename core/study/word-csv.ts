// The browser build brings its own Buffer, which Hermes lacks too.
import { stringify } from 'csv-stringify/browser/esm/sync';

import type { Fields } from '../protocol/records/kinds';

/** Anki reads these lines as settings. Without them, a ; or a < in a meaning misleads its guesses. */
const ANKI_HEADER = ['#separator:Comma', '#html:false'];
/** Without this mark, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** The columns are what Anki takes by default as front, back and tags. */
export function wordsToCsv(words: Fields<'word'>[]): string {
  const rows = stringify(
    words.map(({ word, mark, gloss, folder }) => [word, `${mark} ${gloss}`.trim(), folder]),
    { quoted: true, escape_formulas: true, record_delimiter: 'windows' },
  );
  return BYTE_ORDER_MARK + [...ANKI_HEADER, rows].join('\r\n');
}
