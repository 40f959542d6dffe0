/** How each assistant's saved outputs are listed and shown. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { castOf } from '@/core/chat/cast';
import type { CastIds } from '@/core/protocol/ai/chat';
import type { ExplainInput } from '@/core/protocol/ai/explain';
import type { ShortTextInput } from '@/core/protocol/ai/short-text';
import type { Language } from '@/core/protocol/languages';

import type { SavedOutput } from '../ai/saved-outputs';
import { AnswersView } from '../ask/answers-view';
import type { AssistantKind } from '../assistant/assistant-screen';
import { ChatRecordView } from '../chat/chat-record-view';
import { ExplanationView } from '../explain/explanation-view';
import { UtterancesView } from '../interpret/utterances-view';
import { ShortTextView } from '../short-text/short-text-view';
import { formatWordList } from '../short-text/word-list';
import { TranslationView } from '../translate/translation-view';
import { WritingView } from '../write/writing-view';

/** Only its own kind's view knows what a saved output holds. */
type AnySaved = SavedOutput<never, never>;

interface SavedKind {
  titleOf: (input: never, language: Language) => string;
  View: (saved: AnySaved) => ReactNode;
  /** Whether the view leaves out what was asked, since on its own screen that is in the form. */
  needsInput?: boolean;
}

const textOf = ({ text }: { text: string }): string => text;

function castTitle(ids: CastIds, language: Language): string {
  const { scenario, partner } = castOf(ids);
  return `${scenario.title[language]} · ${partner.home[language]}`;
}

export const SAVED_KINDS: Record<AssistantKind, SavedKind> = {
  translate: { titleOf: textOf, View: TranslationView, needsInput: true },
  write: { titleOf: textOf, View: WritingView, needsInput: true },
  explain: { titleOf: ({ word }: ExplainInput) => word, View: ExplanationView },
  shortText: { titleOf: ({ words }: ShortTextInput) => formatWordList(words), View: ShortTextView },
  ask: { titleOf: textOf, View: AnswersView },
  chat: { titleOf: castTitle, View: ChatRecordView },
  interpret: { titleOf: textOf, View: UtterancesView },
};

export function useKindParam(): AssistantKind | undefined {
  const { kind } = useLocalSearchParams();
  return (Object.keys(SAVED_KINDS) as AssistantKind[]).find((name) => name === kind);
}
