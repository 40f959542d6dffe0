/** A PDF's text, a page a section. `tools/web/pdf-bundle.ts` bundles this with pdf.js, apart from the app. */
import { getDocument, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Book, ContentsEntry } from '@/core/reader/book';
import { pageParagraphs } from '@/core/reader/pdf-text';
import type { DrawnText } from '@/core/reader/pdf-text';
import { plainSection } from '@/core/reader/section';
import type { Section } from '@/core/reader/section';

import { fromBase64 } from '../page/base64';

/** Put in by the bundler, since a page that a phone loads from a file can fetch nothing beside it. */
declare const WORKER_SOURCE: string;
declare const CHARACTER_MAPS: Partial<Record<string, string>>;

type Outline = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>;
type Bookmark = Pick<Outline[number], 'title' | 'dest'> & { depth: number };

class BundledCharacterMaps {
  fetch({ name }: { name: string }): Promise<object> {
    const map = CHARACTER_MAPS[name];
    return map === undefined
      ? Promise.reject(new Error(`No character map ${name}`))
      : Promise.resolve({ cMapData: fromBase64(map), isCompressed: true });
  }
}

function bookmarksOf(outline: Outline | null, depth = 0): Bookmark[] {
  return (outline ?? []).flatMap(({ title, dest, items }) => [
    ...(dest === null ? [] : [{ title: title.trim(), dest, depth }]),
    ...bookmarksOf(items as Outline, depth + 1),
  ]);
}

async function pageOf(pdf: PDFDocumentProxy, { dest }: Bookmark): Promise<number | null> {
  const target = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  const page = (target?.[0] ?? null) as Parameters<typeof pdf.getPageIndex>[0] | number | null;
  return page === null || typeof page === 'number' ? page : pdf.getPageIndex(page);
}

async function textOn(page: PDFPageProxy): Promise<DrawnText[]> {
  const { items } = await page.getTextContent();
  // The viewport turns a rotated page upright.
  const viewport = page.getViewport({ scale: 1 });
  return items.flatMap((item) => {
    if (!('str' in item)) return [];
    const [, , skew = 0, scale = 0, left = 0, base = 0] = item.transform as number[];
    const [x = 0, down = 0] = viewport.convertToViewportPoint(left, base) as number[];
    return [{ text: item.str, x, y: -down, width: item.width, size: Math.hypot(skew, scale) }];
  });
}

export async function pdfBook(data: Uint8Array, closing: AbortSignal): Promise<Book> {
  closing.throwIfAborted();
  const source = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
  const port = new Worker(source);
  closing.addEventListener('abort', () => {
    port.terminate();
    URL.revokeObjectURL(source);
  });
  // Its warnings quote the file.
  const verbosity = VerbosityLevel.ERRORS;
  const pdf = await getDocument({
    data,
    verbosity,
    worker: PDFWorker.create({ port, verbosity }),
    CMapReaderFactory: BundledCharacterMaps,
    isEvalSupported: false,
  }).promise;

  const section = async (index: number): Promise<Section> => ({
    ...plainSection(pageParagraphs(await textOn(await pdf.getPage(index + 1)))),
    page: index + 1,
  });
  const bookmarks = bookmarksOf(await pdf.getOutline());
  const locate: Book['locate'] = async (link) => {
    const bookmark = bookmarks[Number(link)];
    const index = bookmark === undefined ? null : await pageOf(pdf, bookmark);
    if (bookmark === undefined || index === null) return null;
    const { text } = await section(index);
    const heading = text.indexOf(`${bookmark.title}\n`);
    return { section: index, offset: Math.max(0, text.lastIndexOf('\n', heading)) };
  };
  const places = new Map<string, ReturnType<Book['locate']>>();
  return {
    section,
    sizes: Array<number>(pdf.numPages).fill(1),
    contents: bookmarks.map(({ title, depth }, i): ContentsEntry => ({
      title,
      depth,
      link: `${i}`,
    })),
    locate(link) {
      const place = places.get(link) ?? locate(link);
      places.set(link, place);
      return place;
    },
  };
}
