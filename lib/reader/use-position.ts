import { useEffect, useRef, useState } from 'react';

import { readPlace } from '@/core/reader/place';

import { refreshRecords, reportFailedSave, userDatabase } from '../storage/user-database';
import { savePosition } from './documents';
import type { LibraryDocument } from './documents';
import type { Destination, Jump, Position } from './page/page-props';

/** What the reader chose in order to go somewhere. */
export type Way = 'chapter' | 'note' | 'link';

export interface Navigation {
  position: Position;
  jump: Jump | null;
  onMove: (position: Position) => void;
  goTo: (destination: Destination, way: Way) => void;
  /** Returns to where the last jump began. */
  goBack: (() => void) | null;
}

/** Whoever has passed a whole section since the note is reading, and no longer looking. */
const SECTIONS_OF_A_LOOK = 1;

/**
 * Where the reader is, saved at every pause but not while they only look at a note. `start` is the
 * place of a note to open at.
 */
export function usePosition(document: LibraryDocument, start: string | undefined): Navigation {
  const [position, setPosition] = useState<Position>({
    place: start ?? document.position,
    progress: document.progress,
  });
  const [jump, setJump] = useState<Jump | null>(null);
  const [origin, setOrigin] = useState(start === undefined ? null : document.position);
  // A look learns its section on arriving, since a link's target is known only to the page.
  const look = useRef<{ section?: number }>(start === undefined ? null : {});
  // Other screens learn of the progress on leaving, and not at every scroll.
  useEffect(() => refreshRecords, []);

  const jumpTo = (destination: Destination, from: string | null, isLook: boolean): void => {
    look.current = isLook ? {} : null;
    setOrigin(from);
    setJump({ ...destination, count: (jump?.count ?? 0) + 1 });
  };
  return {
    position,
    jump,
    onMove(moved) {
      setPosition(moved);
      if (look.current !== null) {
        const { section } = readPlace(moved.place);
        look.current.section ??= section;
        if (section <= look.current.section + SECTIONS_OF_A_LOOK) return;
        look.current = null;
      }
      const saved = { id: document.id, position: moved.place, progress: moved.progress };
      reportFailedSave(savePosition(userDatabase(), saved));
    },
    goTo(destination, way) {
      const isLooking = look.current !== null;
      const from = isLooking ? origin : position.place;
      jumpTo(destination, from, way === 'note' || (way === 'link' && isLooking));
    },
    goBack: origin === null ? null : () => jumpTo({ place: origin }, null, false),
  };
}
