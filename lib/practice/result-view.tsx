import type { ReactElement } from 'react';

import type { Attempt } from '@/core/practice/mistakes';
import { correctedText, errorsOf } from '@/core/protocol/ai/corrections';

import { CorrectionsCard } from '../assistant/corrections-card';
import { Points } from '../assistant/points';
import { TextCard } from '../assistant/text-card';
import { SpanishText } from '../bubble/spanish-text';
import { Banner } from '../components/banner';
import { Heading } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { challengeText } from './challenge-text';
import { DictionaryExamples } from './dictionary-examples';
import { ScoreCard } from './score-card';

function Cautions({ input: { word, challenge }, output }: Attempt): ReactElement {
  const t = useText();
  const { faults, challengeMet, unknownWords } = output;
  return (
    <View className="pt-1">
      {faults.map((fault) => (
        <Banner
          key={fault}
          icon="alert-circle-outline"
          tone={fault === 'oddOrder' ? 'hint' : 'wrong'}
          text={t(`practice.faults.${fault}`, { word })}
        />
      ))}
      {challenge !== undefined && challengeMet === false && (
        <Banner
          icon="flag-outline"
          text={t(`practice.missed.${challenge.type}`, { task: challengeText(challenge, t) })}
        />
      )}
      {unknownWords.length > 0 && (
        <Banner
          icon="help-circle-outline"
          text={t('practice.unknownWords', { words: unknownWords.join(', ') })}
        />
      )}
    </View>
  );
}

interface WordingProps {
  title: string;
  text: string;
  chinese?: string;
}

/** A sentence to hear and copy. */
function Wording({ title, text, chinese }: WordingProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <Heading>{title}</Heading>
      <TextCard text={text} language="es">
        <SpanishText text={text} />
        {chinese !== undefined && <Text className="text-sm text-muted">{`\n${chinese}`}</Text>}
      </TextCard>
    </View>
  );
}

/** Everything said of one sentence, just now or in the history. */
export function ResultView(attempt: Attempt): ReactElement {
  const t = useText();
  const { sentence, corrections, faults, review } = attempt.output;
  // Mending a word or two does not make a jumble a sentence worth hearing.
  const isSound = faults.every(
    (fault) => fault === 'missingWord' || fault === 'wrongSense' || fault === 'oddOrder',
  );
  const marked = t(corrections.length > 0 ? 'practice.marked' : 'practice.yourSentence');
  const isAsWritten = isSound && corrections.length === 0;
  return (
    <>
      <ScoreCard {...attempt} />
      <Cautions {...attempt} />
      {!isAsWritten && (
        <View role="group" aria-label={marked}>
          <Heading>{marked}</Heading>
          <CorrectionsCard text={sentence} corrections={corrections} />
        </View>
      )}
      {isSound && (
        <Wording
          title={t(
            errorsOf(corrections).length > 0 ? 'practice.corrected' : 'practice.yourSentence',
          )}
          text={correctedText(sentence, corrections)}
          chinese={review?.chinese}
        />
      )}
      {typeof review?.natural === 'string' && (
        <Wording title={t('practice.natural')} text={review.natural} />
      )}
      {review !== null && review.explanation !== '' && (
        <Points title={t('practice.comment')} points={[review.explanation]} />
      )}
      <DictionaryExamples {...attempt} />
    </>
  );
}
