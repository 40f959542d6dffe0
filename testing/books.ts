/** Small books in each format, for tests and the benchmark. */
import { strToU8, zipSync } from 'fflate';

export interface TestChapter {
  title: string;
  body: string;
  /** In the archive. */
  name?: string;
  /** As the package refers to it. */
  href?: string;
}

interface EpubOptions {
  version?: 2 | 3;
  /** More members of the archive, or replacements. */
  files?: Record<string, string | Uint8Array>;
}

export function makeEpub(given: TestChapter[], { version = 3, files }: EpubOptions = {}): Buffer {
  const chapters = given.map(({ name, ...chapter }, i) => ({
    name: name ?? `c${i}.xhtml`,
    href: name ?? `c${i}.xhtml`,
    ...chapter,
  }));
  const each = (write: (chapter: (typeof chapters)[number], i: number) => string): string =>
    chapters.map(write).join('\n');
  const contents =
    version === 3
      ? `<html><body><nav epub:type="landmarks"><ol><li><a href="text/c0.xhtml">Inicio</a></li></ol></nav>
         <nav epub:type="toc"><ol>${each(({ href, title }) => `<li><a href="text/${href}">${title}</a></li>`)}</ol></nav></body></html>`
      : `<ncx><navMap>${each(({ href, title }) => `<navPoint><navLabel><text>${title}</text></navLabel><content src="text/${href}"/></navPoint>`)}</navMap></ncx>`;
  const members = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml':
      '<container><rootfiles><rootfile full-path="OEBPS/book.opf"/></rootfiles></container>',
    'OEBPS/book.opf': `<package version="${version}.0"><metadata><dc:title>Libro de prueba</dc:title></metadata>
      <manifest><item id="toc" href="toc.xml" ${version === 3 ? 'properties="nav" media-type="application/xhtml+xml"' : 'media-type="application/x-dtbncx+xml"'}/>
      ${each(({ href }, i) => `<item id="c${i}" href="text/${href}" media-type="application/xhtml+xml"/>`)}</manifest>
      <spine>${each((_, i) => `<itemref idref="c${i}"/>`)}</spine></package>`,
    'OEBPS/toc.xml': contents,
    ...Object.fromEntries(
      chapters.map(({ name, title, body }) => [
        `OEBPS/text/${name}`,
        `<?xml version="1.0"?><html><head><title/></head><body><h1>${title}</h1>${body}</body></html>`,
      ]),
    ),
    ...files,
  };
  const entries = Object.entries<string | Uint8Array>(members).map(
    ([name, content]) => [name, typeof content === 'string' ? strToU8(content) : content] as const,
  );
  return Buffer.from(zipSync(Object.fromEntries(entries), { mtime: new Date(2020, 0, 1) }));
}

/** Each page is its lines, and has a bookmark. A locked one asks for a password that nobody has. */
export function makePdf(pages: string[][], { locked = false } = {}): Buffer {
  const pageAt = (i: number): number => 5 + 3 * i;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R /Outlines 4 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, i) => `${pageAt(i)} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    `<< /First ${pageAt(0) + 2} 0 R >>`,
    ...pages.flatMap((lines, i) => {
      const drawing = `BT /F 12 Tf 15 TL 50 780 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
      const next = i + 1 < pages.length ? `/Next ${pageAt(i + 1) + 2} 0 R` : '';
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> /Contents ${pageAt(i) + 1} 0 R >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
        `<< /Title (Hoja ${i + 1}) /Parent 4 0 R /Dest [${pageAt(i)} 0 R /Fit] ${next} >>`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  const index = objects.map((object, i) => {
    const offset = file.length;
    file += `${i + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const key = `<${'5a'.repeat(32)}>`;
  const lock = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >> /ID [${key} ${key}]`;
  file += `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n${index.join('')}trailer
<< /Size ${objects.length + 1} /Root 1 0 R ${locked ? lock : ''} >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file, 'latin1');
}
