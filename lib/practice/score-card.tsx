import type { ReactElement } from 'react';

import type { Attempt } from '@/core/practice/mistakes';
import type { ScorePart } from '@/core/protocol/ai/sentence';

import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';
import { gradeOf, scoreLook } from './score-look';

function PartBar({ name, points, outOf }: ScorePart): ReactElement {
  const t = useText();
  const percent = (100 * points) / outOf;
  const isCramped = useIsCramped();
  return (
    <View
      role="listitem"
      className={`shrink grow justify-end gap-1 ${isCramped ? 'basis-[40%]' : 'basis-[28%] sm:basis-0'}`}
    >
      <Text className="text-xs text-muted">{t(`practice.parts.${name}`)}</Text>
      <View className="h-1 overflow-hidden rounded-full bg-rule">
        <View className={`h-full ${scoreLook(percent).fill}`} style={{ width: `${percent}%` }} />
      </View>
      <Text className="text-sm font-semibold text-ink">
        {points}
        <Text className="text-xs font-normal text-muted">{` / ${outOf}`}</Text>
      </Text>
    </View>
  );
}

/** The score and its parts, and what it leaves unjudged. */
export function ScoreCard({ input, output }: Attempt): ReactElement {
  const t = useText();
  const { score, parts, review, usedAs, challengeMet, modelFailed } = output;
  const isCramped = useIsCramped();
  const flawless = review === null ? 'noErrors' : 'perfect';
  const caveats = [
    review === null && t(modelFailed ? 'practice.modelFailed' : 'practice.noModel'),
    review === null && t('practice.meaningUnjudged'),
    input.challenge !== undefined && challengeMet === null && t('practice.translationUnjudged'),
  ].filter((caveat) => caveat !== false);
  return (
    <Card>
      <View role="status" className={`gap-4 px-4 pt-3 ${isCramped ? '' : 'flex-row items-center'}`}>
        <View className="items-center">
          <Text className={`text-[48px] font-bold leading-[54px] ${scoreLook(score).text}`}>
            {score}
          </Text>
          <Text className="text-xs text-muted">
            {t(review === null ? 'practice.grammarScore' : 'practice.score')}
          </Text>
        </View>
        <View className={isCramped ? '' : 'flex-1'}>
          <Text className="text-xl font-semibold text-ink">
            {t(`practice.verdicts.${score === 100 ? flawless : gradeOf(score)}`)}
          </Text>
          <Text className="text-sm text-muted">
            {input.word}
            {usedAs !== null && usedAs.toLowerCase() !== input.word.toLowerCase() && ` → ${usedAs}`}
            {typeof review?.sense === 'string' && ` · ${review.sense}`}
          </Text>
        </View>
      </View>
      <View
        role="list"
        className={`flex-row gap-3 px-4 py-3 ${isCramped || parts.length > 4 ? 'flex-wrap' : ''}`}
      >
        {parts.map((part) => (
          <PartBar key={part.name} {...part} />
        ))}
      </View>
      {caveats.length > 0 && (
        <Text className="border-t border-rule px-4 py-2 text-xs text-muted">
          {caveats.join('\n')}
        </Text>
      )}
    </Card>
  );
}
