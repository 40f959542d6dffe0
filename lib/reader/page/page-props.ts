/** What passes between the app and the page. On phones it crosses into a web view, as JSON. */
import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import type { Ref } from 'react';

import type { Point } from '@/core/geometry';
import type { ContentsEntry } from '@/core/reader/book';
import type { GlossedWord } from '@/core/reader/gloss';
import type { Cause, DocumentType } from '@/core/reader/limits';
import type { BookRange, Passage } from '@/core/reader/place';

import type { Palette } from '../../theme/palette';

export interface Mark extends BookRange {
  id: string;
  color: string;
  hasNote: boolean;
}

export interface Translation extends BookRange {
  /** The engine's answer. */
  text?: string;
  language?: string;
  inPlace?: boolean;
  /** The dictionary's, where there is no other. */
  gloss?: GlossedWord[];
  remark?: string;
  /** The label of what the user can do about the remark. */
  remedy?: string;
}

export interface Position {
  place: string;
  progress: number;
}

export type Destination = { link: string } | { place: string };

/** The page moves whenever `count` changes. */
export type Jump = Destination & { count: number };

export interface ReadingProps {
  /** Gains `runShortcut(name, place)` once the book is open. */
  ref: Ref<DOMImperativeFactory>;
  /** Where to start, also when the system has restarted the web view. */
  place: string;
  jump: Jump | null;
  palette: Palette;
  textSize: number;
  labels: Record<'title' | 'damaged' | 'noText', string>;
  marks: Mark[];
  selection: BookRange | null;
  translations: Translation[];
  onMove: (position: Position) => void;
  /** An index into the contents, or -1. */
  onChapter: (chapter: number) => void;
  onLink: (link: string) => void;
  /** The point is from the page's top left corner. */
  onWord: (word: string, point: Point) => void;
  onSelect: (passage: Passage | null) => void;
  onTranslate: (passage: Passage) => void;
  onDismiss: (range: BookRange) => void;
  onRemedy: (range: BookRange) => void;
  onMark: (id: string) => void;
  onNote: (passage: Passage) => void;
}

export interface FileProps {
  type: DocumentType;
  size: number;
  /** Bytes, or on phones their base 64. */
  readPiece: (start: number, length: number) => Promise<Uint8Array | string>;
  onOpen: (contents: ContentsEntry[]) => void;
  onFail: (cause: Cause) => void;
}

export type PageProps = FileProps & ReadingProps & { dom?: DOMProps };
