/** What the Reader takes, and why it refuses the rest. */

export const DOCUMENT_TYPES = ['txt', 'pdf', 'epub'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const MEGABYTE = 1024 * 1024;
/** In megabytes: a file, all that an EPUB unpacks to, and a text file or one file inside an EPUB. */
export const LIMITS = { file: 200, unpacked: 500, text: 50 };

export type Cause =
  | 'unknownType'
  | 'tooLarge'
  | 'unpacksTooLarge'
  | 'empty'
  | 'notText'
  | 'corrupt'
  | 'encrypted'
  | 'unreadable';

export class CannotOpen extends Error {
  constructor(readonly reason: Cause) {
    super(`Cannot open file: ${reason}`);
  }
}

/** A parser that throws anything else has met something that the format does not allow. */
export function causeOf(error: unknown): Cause {
  return error instanceof CannotOpen ? error.reason : 'corrupt';
}

/** Refuses what can be refused without reading the file. */
export function documentTypeOf({ name, size }: { name: string; size: number }): DocumentType {
  const type = DOCUMENT_TYPES.find((each) => name.toLowerCase().endsWith(`.${each}`));
  if (type === undefined) throw new CannotOpen('unknownType');
  if (size === 0) throw new CannotOpen('empty');
  if (size > (type === 'txt' ? LIMITS.text : LIMITS.file) * MEGABYTE)
    throw new CannotOpen('tooLarge');
  return type;
}
