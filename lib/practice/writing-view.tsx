import { useMemo } from 'react';
import type { ReactElement } from 'react';

import type { Entry } from '@/core/dictionary/entry';
import { challengesFor } from '@/core/practice/exercise';
import { sentence } from '@/core/protocol/ai/sentence';

import { AiStatus } from '../ai/ai-status';
import { useAi } from '../ai/use-ai';
import { RoundButton } from '../components/buttons';
import { Card, Heading } from '../components/surfaces';
import { showToast } from '../components/toast';
import { CorrectionList } from '../corrections/correction-list';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { useSettings } from '../settings/settings';
import { recordAnswer, setDraft, skipWord, useRound } from './round';
import { SentenceField } from './sentence-field';
import { WordCard } from './word-card';

export function WritingView({ word, entry }: { word: string; entry: Entry }): ReactElement {
  const t = useText();
  const ai = useAi(sentence);
  const { draft, roll, answers } = useRound();
  const earlier = answers.filter(({ input }) => input.word === word).at(-1)?.output;
  const type = useSettings(({ practiceChallenge }) => practiceChallenge);
  const challenges = useMemo(() => challengesFor(entry, type), [entry, type]);
  const challenge = challenges[Math.floor(roll * challenges.length)];
  const { data: input } = sentence.input.safeParse({ word, sentence: draft, challenge });

  const submit = (): void => {
    if (input !== undefined) ai.ask(input, recordAnswer);
  };
  const offerUndo = (message: string, onPress: () => void): void => {
    if (draft.trim() !== '') showToast(message, { label: t('practice.undo'), onPress });
  };
  const clear = (): void => {
    setDraft('');
    offerUndo(t('practice.cleared'), () => setDraft(draft));
  };

  return (
    <View className="gap-2">
      <WordCard entry={entry} challenge={challenge} />
      {type !== 'none' && challenge === undefined && (
        <Text className="text-center text-sm text-muted">{t('practice.noChallenge')}</Text>
      )}
      <SentenceField
        text={draft}
        placeholder={t('practice.placeholder')}
        onChange={setDraft}
        onSubmit={submit}
      />
      <AiStatus task={ai} onRetry={submit} />
      <View className="flex-row flex-wrap justify-evenly pt-2">
        <RoundButton
          quiet
          icon="close"
          label={t('common.clear')}
          disabled={draft === '' || ai.isBusy}
          onPress={clear}
        />
        <RoundButton
          icon="check"
          label={t('practice.submit')}
          disabled={input === undefined || ai.isBusy}
          onPress={submit}
        />
        <RoundButton
          quiet
          icon="skip-next"
          label={t('practice.skip')}
          disabled={ai.isBusy}
          onPress={() => offerUndo(t('practice.skipped', { word }), skipWord())}
        />
      </View>
      {earlier !== undefined && earlier.corrections.length > 0 && (
        <View>
          <Heading>{t('practice.lastMarked')}</Heading>
          <Card>
            <CorrectionList text={earlier.sentence} corrections={earlier.corrections} />
          </Card>
        </View>
      )}
    </View>
  );
}
