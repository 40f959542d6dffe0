/** An EPUB 2 or 3's title, reading order and contents. */
import { DomUtils, parseDocument } from 'htmlparser2';

import { unique } from '../../collections';
import { decodeText } from '../../files/decode-text';
import type { ContentsEntry } from '../book';
import { CannotOpen } from '../limits';
import { pathKey, resolveLink } from './archive';
import type { Archive } from './archive';

export interface EpubPackage {
  title: string;
  /** The paths of the chapters. */
  spine: string[];
  contents: ContentsEntry[];
}

type Tag = ReturnType<typeof DomUtils.findAll>[number];
type Parent = Pick<Tag, 'children'>;

const CONTAINER = 'meta-inf/container.xml';
const ENCRYPTION = 'meta-inf/encryption.xml';

const isNamed = (tag: Tag, name: string): boolean => tag.name.replace(/^.*:/, '') === name;
const tagsIn = ({ children }: Parent, name: string): Tag[] =>
  DomUtils.findAll((tag) => isNamed(tag, name), children);
const textOf = (tag: Tag | undefined): string =>
  tag === undefined ? '' : DomUtils.textContent(tag).replace(/\s+/g, ' ').trim();
const hasToken = (list: string | undefined, token: string): boolean =>
  list?.split(/\s+/).includes(token) === true;

async function parse(archive: Archive, path: string, xmlMode = true): Promise<Parent> {
  const text = await decodeText(archive.read(path));
  return parseDocument(text, { xmlMode, recognizeSelfClosing: true });
}

function entryOf(item: Tag, title: string, base: string, href?: string): ContentsEntry[] {
  let depth = 0;
  for (let above = item.parent; above !== null; above = above.parent)
    if (DomUtils.isTag(above) && above.name === item.name) depth++;
  const link = href === undefined ? null : resolveLink(base, href);
  return link === null || title === '' ? [] : [{ title, depth, link }];
}

async function readNav(archive: Archive, path: string): Promise<ContentsEntry[]> {
  const navs = tagsIn(await parse(archive, path, false), 'nav');
  const nav = navs.find(({ attribs }) => hasToken(attribs['epub:type'], 'toc')) ?? navs[0];
  return (nav === undefined ? [] : tagsIn(nav, 'li')).flatMap((item) =>
    // A heading without a link leads to the first chapter under it.
    entryOf(
      item,
      textOf(item.children.find(DomUtils.isTag)),
      path,
      tagsIn(item, 'a')[0]?.attribs.href,
    ),
  );
}

async function readNcx(archive: Archive, path: string): Promise<ContentsEntry[]> {
  return tagsIn(await parse(archive, path), 'navPoint').flatMap((point) =>
    entryOf(
      point,
      textOf(tagsIn(point, 'text')[0]),
      path,
      tagsIn(point, 'content')[0]?.attribs.src,
    ),
  );
}

/** Many books without DRM list their fonts here, so only the chapters count. */
async function isEncrypted(archive: Archive, spine: string[]): Promise<boolean> {
  const path = archive.mend(ENCRYPTION);
  if (archive.sizeOf(path) === undefined) return false;
  return tagsIn(await parse(archive, path), 'CipherReference').some(({ attribs }) =>
    spine.includes(archive.mend(pathKey(attribs.URI ?? ''))),
  );
}

export async function readPackage(archive: Archive): Promise<EpubPackage> {
  const [rootFile] = tagsIn(await parse(archive, archive.mend(CONTAINER)), 'rootfile');
  const base = archive.mend(pathKey(rootFile?.attribs['full-path'] ?? ''));
  const root = await parse(archive, base);
  const items = tagsIn(root, 'item').flatMap(({ attribs }) => {
    const path = resolveLink(base, attribs.href ?? '')?.split('#')[0];
    const { id, properties, 'media-type': type = '' } = attribs;
    return path === undefined ? [] : [{ id, path, type, properties }];
  });
  const isPresent = ({ path }: { path: string }): boolean => archive.sizeOf(path) !== undefined;
  const byId = new Map(items.map((item) => [item.id, item]));
  const chapters = tagsIn(root, 'itemref')
    .flatMap(({ attribs }) => byId.get(attribs.idref) ?? [])
    .filter((item) => /html|xml|^$/.test(item.type) && isPresent(item));
  const spine = unique(chapters.map(({ path }) => path));
  if (spine.length === 0) throw new CannotOpen('corrupt');
  if (await isEncrypted(archive, spine)) throw new CannotOpen('encrypted');

  const nav = items.find((item) => hasToken(item.properties, 'nav') && isPresent(item));
  const ncx = items.find((item) => item.type === 'application/x-dtbncx+xml' && isPresent(item));
  let contents = nav === undefined ? [] : await readNav(archive, nav.path);
  if (contents.length === 0 && ncx !== undefined) contents = await readNcx(archive, ncx.path);
  const paths = new Set(spine);
  return {
    title: textOf(tagsIn(root, 'title')[0]),
    spine,
    contents: contents.filter(({ link }) => paths.has(archive.mend(link).split('#')[0] ?? '')),
  };
}
