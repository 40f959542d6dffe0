/**
 * Rewrites a chapter's XHTML as HTML, cut into parts that are quick to draw. This is no defence:
 * each part goes through the sanitiser afterwards.
 */
import { Parser } from 'htmlparser2';

import { BLOCK_TAGS, INLINE_TAGS } from '../section';
import { resolveLink } from './archive';

export interface Chapter {
  parts: string[];
  /** The part that holds each id. */
  anchors: Map<string, number>;
}

type Attributes = Partial<Record<string, string>>;

const UNSHOWN = ['head', 'title', 'script', 'style', 'template', 'rp', 'desc', 'select'];
const OTHER_BLOCKS =
  /^(?:body|section|article|aside|header|footer|nav|main|center|address|summary)$/;
const EMPTY_TAGS = ['br', 'hr', 'img'];
/** A cut would restart their numbers or shift their columns. */
const KEPT_WHOLE = ['ol', 'table', 'pre', 'li', 'dl'];
const COUNTS = ['start', 'colspan', 'rowspan'];
const TEXT_PIECES = /[^]{1,2000}(?:\s|$)|[^]{1,2000}/gu;
/** Deeper elements lose their tags and keep their text, so that no walk of the tree overflows. */
const DEEPEST = 40;

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

function tagFor(name: string): string {
  if (name === 'image') return 'img';
  if (BLOCK_TAGS.includes(name) || INLINE_TAGS.includes(name)) return name;
  return OTHER_BLOCKS.test(name) ? 'div' : 'span';
}

/** Addresses become `data-` attributes, which a browser neither loads nor follows. */
function attributesFor(tag: string, given: Attributes, path: string): string {
  const target = given.src ?? given.href ?? given['xlink:href'];
  const link = target === undefined ? null : resolveLink(path, target);
  const kept = {
    ...Object.fromEntries(COUNTS.map((name) => [name, given[name]])),
    ...(tag === 'a' && { 'data-link': link }),
    ...(tag === 'img' && { 'data-picture': link, alt: given.alt }),
  };
  return Object.entries<string | null | undefined>(kept)
    .map(([name, value]) => (typeof value === 'string' ? ` ${name}="${escapeMarkup(value)}"` : ''))
    .join('');
}

/** Always gives `count` parts, of which the last may be empty. */
export function splitChapter(source: string, path: string, count: number): Chapter {
  const chapter: Chapter = { parts: [], anchors: new Map() };
  const share = source.length / count;
  const open: { tag: string; opening: string }[] = [];
  let [html, unshown, tooDeep] = ['', 0, 0];

  /** `patience` is how many shares a part may overrun by before it is cut at such a point. */
  const cutIfDue = (position: number, patience: number): void => {
    const made = chapter.parts.length + 1;
    if (made === count || position < (made + patience) * share) return;
    chapter.parts.push(open.reduceRight((closed, { tag }) => `${closed}</${tag}>`, html));
    html = open.map(({ opening }) => opening).join('');
  };

  const openTag = (name: string, given: Attributes, position: number): void => {
    const tag = tagFor(name);
    if (BLOCK_TAGS.includes(tag) || tag === 'br') {
      const isAwkward = tag === 'br' || open.some((each) => KEPT_WHOLE.includes(each.tag));
      const isInRow = open.some((each) => each.tag === 'tr');
      cutIfDue(position, Number(isAwkward) + Number(isInRow));
    }
    const id = given.id ?? given.name;
    if (id !== undefined && !chapter.anchors.has(id)) chapter.anchors.set(id, chapter.parts.length);
    const start = `<${tag}${attributesFor(tag, given, path)}`;
    html += id === undefined ? `${start}>` : `${start} data-anchor="${escapeMarkup(id)}">`;
    if (!EMPTY_TAGS.includes(tag)) open.push({ tag, opening: `${start}>` });
  };

  const parser: Parser = new Parser(
    {
      onopentag(name, given) {
        if (unshown > 0 || UNSHOWN.includes(name) || 'hidden' in given) unshown++;
        else if (open.length >= DEEPEST) tooDeep++;
        else openTag(name, given, parser.startIndex);
      },
      ontext(text) {
        if (unshown > 0) return;
        for (const piece of text.matchAll(TEXT_PIECES)) {
          cutIfDue(parser.startIndex + piece.index, 2);
          html += escapeMarkup(piece[0]);
        }
      },
      onclosetag(name) {
        if (unshown > 0) unshown--;
        else if (tooDeep > 0) tooDeep--;
        else if (!EMPTY_TAGS.includes(tagFor(name))) html += `</${open.pop()?.tag ?? 'span'}>`;
      },
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  );
  parser.end(source);
  chapter.parts.push(html, ...Array<string>(count - chapter.parts.length - 1).fill(''));
  return chapter;
}
