/** A section as plain data: a tree to draw, and its text to count places in. */

export interface Run {
  text: string;
  start: number;
}

export interface Picture {
  /** A `data:` address. */
  src: string;
  alt: string;
  width: number;
  height: number;
}

interface Details {
  link?: string;
  picture?: Picture;
  /** Of lists and table cells: `start`, `colSpan` and `rowSpan`. */
  counts?: Record<string, number>;
}

export interface Branch extends Details {
  tag: string;
  children: SectionNode[];
}

export type SectionNode = Run | Branch;

export interface Section {
  nodes: SectionNode[];
  /** A paragraph a line. */
  text: string;
  /** The offset of each id that a link may lead to. */
  anchors: Map<string, number>;
  /** A PDF's page number. */
  page?: number;
}

const words = (list: string): string[] => list.split(' ');

export const BLOCK_TAGS = words(
  'p div h1 h2 h3 h4 h5 h6 blockquote pre hr ul ol li dl dt dd figure figcaption table caption thead tbody tfoot tr th td',
);
export const INLINE_TAGS = words(
  'a span b strong i em cite u s sub sup small code q ruby rt br img',
);

/** Stands in the text for a line break inside a paragraph. */
const LINE_BREAK = '\u2028';

export class SectionBuilder {
  readonly section: Section = { nodes: [], text: '', anchors: new Map() };
  private siblings = this.section.nodes;

  addText(text: string): void {
    this.siblings.push({ text, start: this.section.text.length });
    this.section.text += text.replaceAll('\n', LINE_BREAK);
  }

  addAnchor(id: string): void {
    if (!this.section.anchors.has(id)) this.section.anchors.set(id, this.section.text.length);
  }

  /** Whatever `fill` adds goes inside the element. */
  addElement(tag: string, fill: () => void, details: Details = {}): void {
    const [outer, children]: [SectionNode[], SectionNode[]] = [this.siblings, []];
    const boundary = BLOCK_TAGS.includes(tag) ? '\n' : '';
    outer.push({ tag, children, ...details });
    this.section.text += boundary;
    this.siblings = children;
    fill();
    this.siblings = outer;
    this.section.text += tag === 'br' ? LINE_BREAK : boundary;
  }
}

export interface Paragraph {
  text: string;
  isHeading: boolean;
}

export function plainSection(paragraphs: Paragraph[]): Section {
  const builder = new SectionBuilder();
  for (const { text, isHeading } of paragraphs)
    builder.addElement(isHeading ? 'h2' : 'p', () => builder.addText(text));
  return builder.section;
}
