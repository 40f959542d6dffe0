/** What an entry shows of its highlights. */
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { LemmaName } from '@/core/dictionary/model';

import { IconButton } from '../components/buttons';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { reportFailedRead, userDatabase, useRecords } from '../storage/user-database';
import { markerGround } from './colors';
import { hasNote, newLemmaHighlight, readEntryHighlights } from './highlights';
import type { Highlight } from './highlights';
import { NoteCard } from './note-card';
import { NoteEditor } from './note-editor';

export function HighlightButton({ lemma }: { lemma: LemmaName }): ReactElement {
  const t = useText();
  const [draft, setDraft] = useState<Highlight>();
  // A word can have many notes, but a second bare highlight would add nothing.
  const open = async (): Promise<void> => {
    const saved = await readEntryHighlights(userDatabase(), lemma.headword);
    setDraft(saved.find((highlight) => !hasNote(highlight)) ?? newLemmaHighlight(lemma));
  };
  return (
    <>
      <IconButton
        icon="marker"
        color="ink"
        label={t('notes.add')}
        onPress={() => reportFailedRead(open())}
      />
      {draft !== undefined && <NoteEditor highlight={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}

export function useEntryHighlights(headword: string): Highlight[] {
  return useRecords(readEntryHighlights, headword) ?? [];
}

/** The headword, on the colour of its latest highlight. */
export function MarkedWord({
  highlights: [latest],
  children,
}: {
  highlights: Highlight[];
  children: string;
}): ReactElement {
  if (latest === undefined) return <>{children}</>;
  return <Text style={{ backgroundColor: markerGround(latest.color) }}>{children}</Text>;
}

export function NoteCards({ highlights }: { highlights: Highlight[] }): ReactElement {
  const [opened, setOpened] = useState<Highlight>();
  return (
    <>
      {highlights.map((highlight) => (
        <NoteCard key={highlight.id} highlight={highlight} onPress={() => setOpened(highlight)} />
      ))}
      {opened !== undefined && (
        <NoteEditor highlight={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
