import { useEffect, useState } from 'react';

import type { AiKindName } from '@/core/protocol/ai/kind';

import { useSession } from '../account/session';

const unsent = new Map<string, string>();

interface DraftOptions {
  /** The text that the screen was opened with. */
  given?: string;
  /** The text of the latest answer, which the history has. */
  answered: string | undefined;
}

/** A field's text. Until it is answered it outlives its screen, so that going back loses nothing. */
export function useDraft(
  kind: AiKindName,
  { given, answered }: DraftOptions,
): [string, (text: string) => void] {
  const key = `${useSession(({ account }) => account?.id) ?? ''} ${kind}`;
  const [text, setText] = useState(given ?? unsent.get(key) ?? '');
  useEffect(() => {
    if (text !== given) unsent.set(key, text.trim() === answered ? '' : text);
  }, [key, text, given, answered]);
  return [text, setText];
}
