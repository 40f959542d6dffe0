import { memo } from 'react';
import type { ReactElement } from 'react';

import type { Entry } from '@/core/dictionary/entry';
import { everydaySenses, meaningIn } from '@/core/practice/exercise';
import type { Challenge } from '@/core/protocol/ai/sentence';

import { IconButton } from '../components/buttons';
import { Card } from '../components/surfaces';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { SpeakButton } from '../speech/speak-button';
import { useFittingSize } from '../theme/large-text';
import { FeminineEnding } from '../words/feminine-ending';
import { citationForm, classMark } from '../words/notation';
import { challengeText } from './challenge-text';

const CLASSES_SHOWN = 2;
/** Spanish definitions are whole sentences. */
const SENSES_SHOWN = { zh: 3, en: 3, es: 1 };

interface WordCardProps {
  entry: Entry;
  challenge: Challenge | undefined;
}

function ChallengeStrip({ entry, challenge }: WordCardProps): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  if (challenge === undefined) return null;
  const text = challengeText(challenge, t);
  const phrase = everydaySenses(entry)
    .flatMap(({ collocations = [] }) => collocations)
    .find(({ es }) => es === text);
  return (
    <View role="note" className="items-center bg-tint px-4 py-2.5">
      <Text className="text-center text-xs text-link">{t(`practice.tasks.${challenge.type}`)}</Text>
      <Text className="text-center text-lg font-semibold text-ink">{text}</Text>
      {phrase !== undefined && language !== 'es' && (
        <Text className="text-center text-sm text-ink">{phrase[language]}</Text>
      )}
    </View>
  );
}

/** The target word with its meanings, and what else the sentence must do. */
export const WordCard = memo(function WordCard({ entry, challenge }: WordCardProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const lead = entry.sections[0]?.lemma;
  const word = lead === undefined ? entry.headword : citationForm(lead);
  const size = useFittingSize(word, 'text-3xl', 136);
  const sections = entry.sections.filter(({ senses }) => senses.length > 0).slice(0, CLASSES_SHOWN);
  return (
    <Card>
      <View className="min-h-36 justify-center gap-1 px-2 py-4">
        <View className="flex-row items-center justify-center gap-1">
          <IconButton
            icon="book-open-outline"
            label={t('practice.openEntry')}
            onPress={() => openEntry(entry.headword)}
          />
          <Text
            role="heading"
            aria-level={2}
            className={`shrink text-center font-bold text-ink ${size}`}
          >
            {word}
            {lead !== undefined && <FeminineEnding lemma={lead} wordSize={size} />}
          </Text>
          <SpeakButton large text={word} />
        </View>
        {sections.map(({ lemma, senses }, place) => (
          <Text key={place} className="px-2 text-center text-base text-ink">
            <Text className="text-sm italic text-muted">{`${classMark(lemma)}  `}</Text>
            {senses
              .slice(0, SENSES_SHOWN[language])
              .map((sense) => meaningIn(sense, language))
              .join(t('common.listSeparator'))}
          </Text>
        ))}
      </View>
      <ChallengeStrip entry={entry} challenge={challenge} />
    </Card>
  );
});
