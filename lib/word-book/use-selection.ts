import { useCallback, useEffect, useState } from 'react';

import { useLatest } from '../hooks/use-latest';
import { reportFailedRead, userDatabase } from '../storage/user-database';
import { readWordsOf } from './word-book';
import type { Folder } from './word-book';

interface Selection {
  selected: ReadonlySet<string>;
  select: (lemmaIds: string[]) => void;
  toggle: (lemmaId: string) => void;
}

/** `folders` are read again whenever the book changes, as when a word is removed from its entry. */
export function useSelection(folders: Folder[] | undefined): Selection {
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const dropRemoved = useLatest(async (): Promise<void> => {
    const gone = new Set(selected);
    if (gone.size === 0) return;
    for (const { lemmaId } of await readWordsOf(userDatabase(), [...gone])) gone.delete(lemmaId);
    setSelected((latest) => new Set([...latest].filter((id) => !gone.has(id))));
  });
  useEffect(() => reportFailedRead(dropRemoved.current()), [folders, dropRemoved]);
  const toggle = useCallback((lemmaId: string) => {
    setSelected((before) => {
      const next = new Set(before);
      if (!next.delete(lemmaId)) next.add(lemmaId);
      return next;
    });
  }, []);
  return { selected, toggle, select: (lemmaIds) => setSelected(new Set(lemmaIds)) };
}
