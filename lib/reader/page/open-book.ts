/** Books are parsed in the page, since a web view is many times faster at it than Hermes. */
import { decodeText } from '@/core/files/decode-text';
import type { Book } from '@/core/reader/book';
import { CannotOpen, MEGABYTE } from '@/core/reader/limits';
import { textBook } from '@/core/reader/text-book';

import type * as PdfReader from '../pdf/pdf-book';
import { fromBase64 } from './base64';
import { epubBook } from './epub-book';
import type { FileProps } from './page-props';

declare global {
  interface Window {
    pdfReader?: typeof PdfReader;
  }
}

const PIECE_BYTES = 4 * MEGABYTE;

async function readFile({ size, readPiece }: FileProps): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += PIECE_BYTES) {
    const piece = await readPiece(start, Math.min(PIECE_BYTES, size - start));
    bytes.set(typeof piece === 'string' ? fromBase64(piece) : piece, start);
  }
  return bytes;
}

/** A plain script from `public/`: a page that a phone loads from a file cannot import modules. */
async function loadPdfReader(): Promise<typeof PdfReader> {
  if (window.pdfReader === undefined) {
    const script = document.createElement('script');
    script.src = `${location.protocol === 'file:' ? '.' : ''}/pdf/pdf-book.js`;
    await new Promise((settle) => {
      script.onload = script.onerror = settle;
      document.head.append(script);
    });
  }
  if (window.pdfReader === undefined) throw new CannotOpen('unreadable');
  return window.pdfReader;
}

export async function openBook(file: FileProps, closing: AbortSignal): Promise<Book> {
  const bytes = await readFile(file).catch(() => {
    throw new CannotOpen('unreadable');
  });
  if (file.type === 'txt') return textBook(await decodeText(bytes));
  if (file.type === 'epub') return epubBook(bytes);
  return (await loadPdfReader()).pdfBook(bytes, closing).catch((error: unknown) => {
    throw new CannotOpen((error as Error).name === 'PasswordException' ? 'encrypted' : 'corrupt');
  });
}
