/** An EPUB as numbered sections of markup. Only the chapter that is asked for is unpacked. */
import { decodeText } from '../../files/decode-text';
import type { Book } from '../book';
import { openArchive } from './archive';
import type { Archive, Link } from './archive';
import { splitChapter } from './chapter';
import type { Chapter } from './chapter';
import { readPackage } from './package';

export interface Epub extends Pick<Book, 'contents' | 'sizes'> {
  title: string;
  archive: Archive;
  /** Not yet sanitised. */
  markup: (section: number) => Promise<string>;
  sectionOf: (link: Link) => Promise<number | null>;
}

/** In bytes of XHTML. Saved places count sections, so they move if this does. */
const SECTION_SIZE = 16_000;
const CHAPTERS_KEPT = 8;

export async function openEpub(bytes: Uint8Array): Promise<Epub> {
  const archive = openArchive(bytes);
  const { title, spine, contents } = await readPackage(archive);
  const sections = spine.flatMap((path) => {
    const size = archive.sizeOf(path) ?? 0;
    const count = Math.max(1, Math.round(size / SECTION_SIZE));
    return Array.from({ length: count }, (_, part) => ({ path, part, count, size: size / count }));
  });

  const recent = new Map<string, Chapter>();
  const chapterOf = async ({ path, count }: { path: string; count: number }): Promise<Chapter> => {
    const chapter =
      recent.get(path) ?? splitChapter(await decodeText(archive.read(path)), path, count);
    recent.delete(path);
    recent.set(path, chapter);
    for (const stale of [...recent.keys()].slice(0, -CHAPTERS_KEPT)) recent.delete(stale);
    return chapter;
  };

  return {
    title,
    archive,
    contents,
    sizes: sections.map(({ size }) => size),
    async markup(index) {
      const section = sections[index];
      return section === undefined ? '' : ((await chapterOf(section)).parts[section.part] ?? '');
    },
    async sectionOf(link) {
      const [path, id] = archive.mend(link).split('#');
      const first = sections.findIndex((each) => each.path === path);
      const section = sections[first];
      if (section === undefined) return null;
      return id === undefined ? first : first + ((await chapterOf(section)).anchors.get(id) ?? 0);
    },
  };
}
