import type { ReactElement } from 'react';

import { STRESS_ARTICLES } from '@/core/reference/links';
import { pronounce } from '@/core/spanish/pronunciation';

import { Chip } from '../components/buttons';
import { Sheet } from '../components/sheet';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { IpaLine, Syllables } from '../pronunciation/word-sound';
import { SlowSwitch } from '../settings/setting-controls';
import { openArticle, openSpeaking } from '../shell/links';
import { AccentList } from '../speech/accent-list';

export function PronunciationSheet({
  word,
  onClose,
}: {
  word: string;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const pronunciation = pronounce(word);
  const leaveFor = (open: (target: string) => void, target: string) => (): void => {
    onClose();
    open(target);
  };
  return (
    <Sheet title={t('speech.title')} onClose={onClose}>
      <View className="gap-1 px-4 pb-2">
        {pronunciation !== null && !word.includes(' ') && (
          <>
            <Syllables pronunciation={pronunciation} />
            <IpaLine pronunciation={pronunciation} />
            <Text className="text-sm text-ink">{t(`stressRules.${pronunciation.rule}`)}</Text>
          </>
        )}
        <View className="flex-row flex-wrap gap-x-2">
          <SlowSwitch />
          <Chip
            icon="microphone"
            label={t('speaking.title')}
            onPress={leaveFor(openSpeaking, word)}
          />
          {pronunciation !== null && (
            <Chip
              icon="book-open-variant"
              label={t('speech.stressRules')}
              onPress={leaveFor(openArticle, STRESS_ARTICLES[pronunciation.rule])}
            />
          )}
        </View>
      </View>
      <AccentList text={word} />
    </Sheet>
  );
}
