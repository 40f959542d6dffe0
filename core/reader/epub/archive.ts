/** An EPUB's ZIP file, unpacked one member at a time. */
import { unzipSync } from 'fflate';

import { groupBy } from '../../collections';
import { CannotOpen, LIMITS, MEGABYTE } from '../limits';

export interface Archive {
  /** Real books name wrong folders, or are zipped inside one. A file's name is enough if no other has it. */
  mend: (link: Link) => Link;
  /** Undefined for a path that the archive lacks. */
  sizeOf: (path: string) => number | undefined;
  read: (path: string) => Uint8Array;
}

/** A target inside the book, as `path` or `path#id`. */
export type Link = string;

const fileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A name such as `100%.xhtml` was never escaped.
    return text;
  }
}

/** Books disagree with their own archives about case, composed accents and how often to escape. */
export function pathKey(path: string): string {
  return unescaped(unescaped(path)).normalize().toLowerCase().replaceAll('#', '%23');
}

/** Where an `href` of the file at `base` leads. Null for anything outside the book. */
export function resolveLink(base: string, href: string): Link | null {
  if (/^\s*(?:[a-z][a-z\d+.-]*:|\/\/)/i.test(href)) return null;
  const [path = '', id] = href.trim().split('#');
  const folders = path.startsWith('/') ? [] : base.split('/').slice(0, -1);
  for (const step of pathKey(path).split('/')) {
    if (step === '..') folders.pop();
    else if (step !== '.' && step !== '') folders.push(step);
  }
  return (path === '' ? base : folders.join('/')) + (id === undefined ? '' : `#${unescaped(id)}`);
}

export function openArchive(bytes: Uint8Array): Archive {
  // Names in an EPUB are UTF-8, whether or not the archive says so.
  const filenameDecoder = (name: Uint8Array): string => new TextDecoder().decode(name);
  const members = new Map<string, { size: number; place: number }>();
  let [total, count] = [0, 0];
  unzipSync(bytes, {
    filenameDecoder,
    filter({ name, originalSize: size }) {
      total += size;
      members.set(pathKey(name.replaceAll('\\', '/')), { size, place: count++ });
      return false;
    },
  });
  // fflate never writes past a member's stated size, so a false one gains nothing.
  if (total > LIMITS.unpacked * MEGABYTE) throw new CannotOpen('unpacksTooLarge');
  const hasPassword = ((bytes[6] ?? 0) & 1) === 1;
  if (hasPassword) throw new CannotOpen('encrypted');

  const sizeOf = (path: string): number | undefined => {
    const size = members.get(path)?.size;
    if (size !== undefined && size > LIMITS.text * MEGABYTE)
      throw new CannotOpen('unpacksTooLarge');
    return size;
  };
  const byName = groupBy(members.keys(), fileName);
  return {
    sizeOf,
    mend: (link) =>
      link.replace(/^[^#]+/, (path) => {
        const namesakes = members.has(path) ? undefined : byName.get(fileName(path));
        return namesakes?.length === 1 ? namesakes[0] : path;
      }),
    read(path) {
      const member = sizeOf(path) === undefined ? undefined : members.get(path);
      let place = 0;
      const [content] = Object.values(
        unzipSync(bytes, { filter: () => place++ === member?.place }),
      );
      if (content === undefined) throw new CannotOpen('corrupt');
      return content;
    },
  };
}
