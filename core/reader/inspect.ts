import { decodeText } from '../files/decode-text';
import { openEpub } from './epub/epub';
import { CannotOpen, causeOf } from './limits';
import type { DocumentType } from './limits';
import { checkText } from './text-book';

const TEXT_SAMPLE_BYTES = 64 * 1024;
const PDF_HEADER_BYTES = 1024;

/** Refuses a file that is plainly not what its name says. Gives its own title, if it has one. */
export async function inspectFile(type: DocumentType, bytes: Uint8Array): Promise<string> {
  if (type === 'epub') {
    const epub = await openEpub(bytes).catch((error: unknown) => {
      throw new CannotOpen(causeOf(error));
    });
    return epub.title;
  }
  if (type === 'txt') checkText(await decodeText(bytes.subarray(0, TEXT_SAMPLE_BYTES)));
  else if (!String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTES)).includes('%PDF-'))
    throw new CannotOpen('corrupt');
  return '';
}
