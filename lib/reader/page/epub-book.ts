/** Where a book's markup is made harmless: it leaves here as text and a few plain tags. */
import DOMPurify from 'dompurify';

import type { Book } from '@/core/reader/book';
import type { Archive } from '@/core/reader/epub/archive';
import { openEpub } from '@/core/reader/epub/epub';
import { BLOCK_TAGS, INLINE_TAGS, SectionBuilder } from '@/core/reader/section';
import type { Picture, Section } from '@/core/reader/section';

const COUNTS = ['start', 'colSpan', 'rowSpan'];

/** No attribute that is left holds a script, a style or an address that a browser would load. */
function sanitise(html: string): DocumentFragment {
  const clean = DOMPurify.sanitize(html, {
    ALLOWED_TAGS: [...BLOCK_TAGS, ...INLINE_TAGS],
    ALLOWED_ATTR: [...COUNTS, 'alt', 'data-anchor', 'data-link', 'data-picture'],
    ALLOW_DATA_ATTR: false,
    ALLOW_ARIA_ATTR: false,
    ADD_URI_SAFE_ATTR: ['data-anchor', 'data-link', 'data-picture'],
    RETURN_DOM_FRAGMENT: true,
  });
  return clean ?? new DocumentFragment();
}

/** Measured first, so that nothing moves when it is drawn. As an image, an SVG runs and loads nothing. */
async function readPicture(archive: Archive, { alt, dataset }: HTMLImageElement): Promise<Picture> {
  const path = archive.mend(dataset.picture ?? '');
  // Browsers tell the other formats apart themselves.
  const type = path.endsWith('.svg') ? 'image/svg+xml' : 'image/png';
  const reader = new FileReader();
  reader.readAsDataURL(new Blob([archive.read(path) as BlobPart], { type }));
  await new Promise((settle) => (reader.onloadend = settle));
  const image = Object.assign(new Image(), { src: reader.result as string });
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror }));
  return { alt, src: image.src, width: image.naturalWidth, height: image.naturalHeight };
}

function sectionFrom(root: DocumentFragment, pictures?: Map<Element, Picture>): Section {
  const builder = new SectionBuilder();
  const add = (node: Node, isPreformatted: boolean): void => {
    if (!(node instanceof HTMLElement)) {
      const given = node.textContent ?? '';
      const spaced = given.replace(/[ \t\n]+/g, ' ');
      const text = /\S/.test(builder.section.text.slice(-1)) ? spaced : spaced.trimStart();
      if (isPreformatted || text !== '') builder.addText(isPreformatted ? given : text);
      return;
    }
    const { localName: tag, dataset, childNodes } = node;
    if (dataset.anchor !== undefined) builder.addAnchor(dataset.anchor);
    const counts = COUNTS.filter((name) => node.hasAttribute(name)).map(
      (name) => [name, Number(node.getAttribute(name))] as const,
    );
    builder.addElement(
      tag,
      () => childNodes.forEach((child) => add(child, isPreformatted || tag === 'pre')),
      { link: dataset.link, picture: pictures?.get(node), counts: Object.fromEntries(counts) },
    );
  };
  root.childNodes.forEach((node) => add(node, false));
  return builder.section;
}

export async function epubBook(bytes: Uint8Array): Promise<Book> {
  const { archive, contents, sizes, markup, sectionOf } = await openEpub(bytes);
  const anchors = new Map<number, Section['anchors']>();
  return {
    contents,
    sizes,
    async section(index) {
      const root = sanitise(await markup(index));
      const pictures = new Map<Element, Picture>();
      // A picture that is remote, missing or damaged is left out.
      await Promise.allSettled(
        Array.from(root.querySelectorAll('img'), async (image) =>
          pictures.set(image, await readPicture(archive, image)),
        ),
      );
      return sectionFrom(root, pictures);
    },
    async locate(link) {
      const section = await sectionOf(link);
      const [, id] = link.split('#');
      if (section === null) return null;
      if (id === undefined) return { section, offset: 0 };
      if (!anchors.has(section))
        anchors.set(section, sectionFrom(sanitise(await markup(section))).anchors);
      return { section, offset: anchors.get(section)?.get(id) ?? 0 };
    },
  };
}
