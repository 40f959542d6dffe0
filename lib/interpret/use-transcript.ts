import { useRef, useState } from 'react';

import { EARLIER_UTTERANCES, interpret } from '@/core/protocol/ai/interpret';
import type { AiReply } from '@/core/protocol/ai/kind';
import { LONGEST_MESSAGE } from '@/core/protocol/ai/text';
import type { LanguagePair } from '@/core/protocol/ai/text';
import type { TranslateOutput } from '@/core/protocol/ai/translate';

import { callAi } from '../ai/call-ai';
import { failureOf } from '../api/failure';
import type { FailureCode } from '../api/failure';
import { useSpokenReplies } from '../conversation/spoken-replies';
import { engineOf, useThreadSaver } from '../conversation/use-thread-saver';
import { deviceTranslator } from '../platform/device-translator';
import { splitToFit } from '../speech/passages';

/** With neither a reply nor a failure, it is being translated. */
export interface Utterance extends LanguagePair {
  text: string;
  reply: AiReply<TranslateOutput> | null;
  failure: FailureCode | null;
}

interface Transcript {
  utterances: Utterance[];
  /** Resolves once the translation has been spoken, with whether there was one. */
  add: (text: string, pair: LanguagePair) => Promise<boolean>;
  retry: (place: number) => void;
}

/** Translates and speaks utterances one after another, in the order that they were said. */
export function useTranscript(offline: boolean, isListening: () => boolean): Transcript {
  const [utterances, setUtterances] = useState<Utterance[]>([]);
  // Listening outlasts renders, so it works on the list through a ref.
  const latest = useRef(utterances);
  const queue = useRef(Promise.resolve(true));
  const say = useSpokenReplies();
  const save = useThreadSaver('interpret');

  const put = (place: number, utterance: Utterance): void => {
    const all = Object.assign([...latest.current], { [place]: utterance });
    latest.current = all;
    setUtterances(all);
    const engine = engineOf(all.flatMap(({ reply }) => reply ?? []));
    save({ engine, input: { text: all[0]?.text }, output: all });
  };

  const translate = async (
    { text, from, to }: Utterance,
    place: number,
  ): Promise<AiReply<TranslateOutput>> => {
    if (offline)
      return {
        engine: 'device',
        output: { translation: await deviceTranslator.translate(text, { from, to }) },
      };
    // What was said in offline mode stays on the device.
    const earlier = latest.current
      .slice(0, place)
      .flatMap((each) => (each.reply === null || each.reply.engine === 'device' ? [] : each.text))
      .slice(-EARLIER_UTTERANCES);
    return callAi(interpret, { text, from, to, earlier });
  };

  const enqueue = (place: number, { text, from, to }: LanguagePair & { text: string }): void => {
    const waiting: Utterance = { text, from, to, reply: null, failure: null };
    put(place, waiting);
    queue.current = queue.current.then(async () => {
      try {
        const reply = await translate(waiting, place);
        put(place, { ...waiting, reply });
        // An open microphone would hear the voice, and interpret it in turn.
        if (!isListening()) await say([{ text: reply.output.translation, language: to }]);
        return true;
      } catch (error) {
        put(place, { ...waiting, failure: failureOf(error) });
        return false;
      }
    });
  };

  return {
    utterances,
    add(text, pair) {
      for (const piece of splitToFit(text, LONGEST_MESSAGE))
        enqueue(latest.current.length, { text: piece.trim(), ...pair });
      return queue.current;
    },
    retry(place) {
      const failed = utterances[place];
      if (failed !== undefined) enqueue(place, failed);
    },
  };
}
