/** The translations on the page. Whenever no engine answers, the dictionary does. */
import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';

import { DAILY_AI_REQUESTS } from '@/core/protocol/ai/kind';
import type { AiReply } from '@/core/protocol/ai/kind';
import { LONGEST_TEXT } from '@/core/protocol/ai/text';
import { translate as translateKind } from '@/core/protocol/ai/translate';
import type { TranslateInput, TranslateOutput } from '@/core/protocol/ai/translate';
import { hasAccess } from '@/core/protocol/membership';
import { glossPassage } from '@/core/reader/gloss';
import type { GlossedWord } from '@/core/reader/gloss';
import { overlaps } from '@/core/reader/place';
import type { BookRange, Passage } from '@/core/reader/place';

import { callAi } from '../ai/call-ai';
import { Failure, failureOf } from '../api/failure';
import type { FailureCode } from '../api/failure';
import { useText } from '../i18n/text-context';
import { useMembership } from '../membership/membership';
import { usePacks } from '../packs/packs';
import { useSettings } from '../settings/settings';
import { linkTo } from '../shell/links';
import type { Translation } from './page/page-props';

type Outcome =
  | { reply: AiReply<TranslateOutput>; language: string; gloss?: GlossedWord[] }
  | { failure: FailureCode; gloss: GlossedWord[] };

interface Request {
  passage: Passage;
  outcome?: Outcome;
}

export interface Translations {
  translations: Translation[];
  translate: (passage: Passage) => void;
  dismiss: (range: BookRange) => void;
  /** Does what the remark under a gloss offers. */
  remedy: (range: BookRange) => void;
}

function remarkOn(failure: FailureCode, t: TFunction): Pick<Translation, 'remark' | 'remedy'> {
  if (failure === 'notMember') return { remark: t('reader.forMembers'), remedy: t('reader.join') };
  if (failure === 'tooLarge') return { remark: t('reader.tooLong', { most: LONGEST_TEXT }) };
  const isFinal = failure === 'dailyLimit' || failure === 'noEngine';
  return {
    remark:
      failure === 'timeout' || failure === 'offline'
        ? t(`reader.${failure}`)
        : t(`failures.${failure}`, { limit: DAILY_AI_REQUESTS }),
    remedy: isFinal ? undefined : t('ai.tryAgain'),
  };
}

function present({ passage, outcome }: Request, inPlace: boolean, t: TFunction): Translation {
  const range = { section: passage.section, start: passage.start, end: passage.end };
  if (outcome === undefined) return { ...range, remark: t('reader.translating') };
  if ('failure' in outcome)
    return { ...range, gloss: outcome.gloss, ...remarkOn(outcome.failure, t) };
  const { reply, language, gloss } = outcome;
  const remark = reply.engine === 'standIn' ? t('reader.sampleReply') : undefined;
  return { ...range, text: reply.output.translation, language, inPlace, gloss, remark };
}

export function useTranslations(): Translations {
  const t = useText();
  const packs = usePacks();
  const isMember = hasAccess(useMembership());
  const inPlace = useSettings(({ readerDisplay }) => readerDisplay === 'inPlace');
  const [requests, setRequests] = useState<Request[]>([]);
  // Opening a translation again must not spend another of the day's requests.
  const [replies] = useState(() => new Map<string, Promise<AiReply<TranslateOutput>>>());

  const outcomeFor = async (text: string): Promise<Outcome> => {
    const {
      readerLanguage: to,
      readerStyle: style,
      translationEngine: engine,
    } = useSettings.getState();
    const input: TranslateInput = { text, from: 'auto', to, style, engine };
    const key = JSON.stringify(input);
    const gloss = (): Promise<GlossedWord[]> =>
      glossPassage(packs, text.slice(0, LONGEST_TEXT)).catch(() => []);
    try {
      if (text.length > LONGEST_TEXT) throw new Failure('tooLarge');
      if (!isMember) throw new Failure('notMember');
      const asking = replies.get(key) ?? callAi(translateKind, input);
      replies.set(key, asking);
      const reply = await asking;
      return { reply, language: to, ...(reply.engine === 'standIn' && { gloss: await gloss() }) };
    } catch (error) {
      replies.delete(key);
      return { failure: failureOf(error), gloss: await gloss() };
    }
  };

  const dismiss = (range: BookRange): void =>
    setRequests((all) => all.filter(({ passage }) => !overlaps(passage, range)));
  const translate = (passage: Passage): void => {
    const request = { passage };
    dismiss(passage);
    setRequests((all) => [...all, request]);
    void outcomeFor(passage.text).then((outcome) =>
      setRequests((all) => all.map((each) => (each === request ? { passage, outcome } : each))),
    );
  };

  return {
    translations: useMemo(
      () => requests.map((each) => present(each, inPlace, t)),
      [requests, inPlace, t],
    ),
    translate,
    dismiss,
    remedy(range) {
      const request = requests.find(({ passage }) => overlaps(passage, range));
      if (!isMember) linkTo('/paywall')();
      else if (request !== undefined) translate(request.passage);
    },
  };
}
