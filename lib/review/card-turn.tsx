import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { lazy, Suspense, useState } from 'react';
import type { ReactElement } from 'react';

import { GRADES, intervalAfter } from '@/core/study/schedule';
import type { Grade } from '@/core/study/schedule';

import { Dock, Scroller } from '../components/screen';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { useShortcuts } from '../keyboard/use-shortcuts';
import { usePacks } from '../packs/packs';
import { Text, View } from '../platform/primitives';
import { useRecords } from '../storage/user-database';
import { readFace } from './cards';
import { waitName } from './next-due';

// Reanimated is large, and nothing at start-up needs it.
const FlashCard = lazy(async () => ({
  default: (await import('../shell/animated-parts')).FlashCard,
}));

const LOOKS: Record<Grade, { color: string; impact: ImpactFeedbackStyle }> = {
  forgot: { color: 'text-wrong', impact: ImpactFeedbackStyle.Heavy },
  hard: { color: 'text-hint', impact: ImpactFeedbackStyle.Medium },
  known: { color: 'text-correct', impact: ImpactFeedbackStyle.Light },
};
const KEY = 'min-h-16 min-w-[30%] grow items-center justify-center rounded-card px-1';

interface CardTurnProps {
  lemmaId: string;
  onGrade: (grade: Grade) => void;
}

/** One showing of a card: its front, then its back and the three grades. */
export function CardTurn({ lemmaId, onGrade }: CardTurnProps): ReactElement {
  const t = useText();
  const face = useRecords(readFace, usePacks(), lemmaId);
  const [isRevealed, setRevealed] = useState(false);
  const give = (grade: Grade): void => {
    void impactAsync(LOOKS[grade].impact);
    onGrade(grade);
  };
  useShortcuts({
    turnCard: () => setRevealed(true),
    gradeCard(place) {
      const grade = GRADES[place];
      if (isRevealed && grade !== undefined) give(grade);
    },
  });
  return (
    <>
      <Scroller>
        <Suspense>
          {face !== undefined && <FlashCard face={face} isRevealed={isRevealed} />}
        </Suspense>
      </Scroller>
      <Dock>
        <View className="flex-row flex-wrap gap-2">
          {isRevealed ? (
            GRADES.map((grade) => (
              <Touchable key={grade} className={`${KEY} bg-card`} onPress={() => give(grade)}>
                <Text className={`text-base font-semibold ${LOOKS[grade].color}`}>
                  {t(`review.grades.${grade}`)}
                </Text>
                <Text className="text-center text-xs text-muted">
                  {waitName(intervalAfter(face?.stage ?? 0, grade), t)}
                </Text>
              </Touchable>
            ))
          ) : (
            <Touchable className={`${KEY} bg-accent`} onPress={() => setRevealed(true)}>
              <Text className="text-base font-semibold text-on-accent">{t('review.reveal')}</Text>
            </Touchable>
          )}
        </View>
      </Dock>
    </>
  );
}
