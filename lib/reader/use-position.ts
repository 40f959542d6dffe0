import { useEffect, useState } from 'react';

import { refreshRecords, reportFailedSave, userDatabase } from '../storage/user-database';
import { savePosition } from './documents';
import type { LibraryDocument } from './documents';
import type { Destination, Jump, Position } from './page/page-props';

export interface Navigation {
  position: Position;
  jump: Jump | null;
  onMove: (position: Position) => void;
  goTo: (destination: Destination) => void;
  /** Returns to where the last jump began. */
  goBack: (() => void) | null;
}

/** Where the reader is, saved at every pause. `start` opens somewhere other than the saved place. */
export function usePosition(document: LibraryDocument, start: string | undefined): Navigation {
  const [position, setPosition] = useState<Position>({
    place: start ?? document.position,
    progress: document.progress,
  });
  const [jump, setJump] = useState<Jump | null>(null);
  const [origin, setOrigin] = useState(start === undefined ? null : document.position);
  // Other screens learn of the progress on leaving, and not at every scroll.
  useEffect(() => refreshRecords, []);

  const jumpTo = (destination: Destination, from: string | null): void => {
    setOrigin(from);
    setJump({ ...destination, count: (jump?.count ?? 0) + 1 });
  };
  return {
    position,
    jump,
    onMove(moved) {
      setPosition(moved);
      const saved = { id: document.id, position: moved.place, progress: moved.progress };
      reportFailedSave(savePosition(userDatabase(), saved));
    },
    goTo: (destination) => jumpTo(destination, position.place),
    goBack: origin === null ? null : () => jumpTo({ place: origin }, null),
  };
}
