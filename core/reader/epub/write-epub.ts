/** Saves a text that the app made as an EPUB, which unlike plain text keeps its bold words. */
import { strToU8, zipSync } from 'fflate';

import type { Span } from '../place';
import { escapeMarkup } from './chapter';

export interface OwnText {
  title: string;
  /** A paragraph a line. */
  text: string;
  bold: Span[];
}

function paragraphsOf({ text, bold }: OwnText): string {
  return text
    .replace(/[\p{L}\p{M}]+|./gu, (piece, at: number) =>
      bold.some(({ start, end }) => start <= at && at < end)
        ? `<b>${escapeMarkup(piece)}</b>`
        : escapeMarkup(piece),
    )
    .replaceAll('</b><b>', '')
    .replace(/\S.*/g, '<p>$&</p>');
}

export function writeEpub(own: OwnText): Uint8Array {
  const title = escapeMarkup(own.title);
  const files = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
      <rootfiles><rootfile full-path="book.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
    'book.opf': `<package version="3.0" xmlns="http://www.idpf.org/2007/opf">
      <metadata xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${title}</dc:title></metadata>
      <manifest><item id="text" href="text.xhtml" media-type="application/xhtml+xml"/></manifest>
      <spine><itemref idref="text"/></spine></package>`,
    'text.xhtml': `<html xmlns="http://www.w3.org/1999/xhtml"><body><h1>${title}</h1>${paragraphsOf(own)}</body></html>`,
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
    // The same text gives the same bytes, and so the same id, on every device.
    { level: 0, mtime: new Date(2000, 0, 1) },
  );
}
