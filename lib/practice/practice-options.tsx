import type { ReactElement } from 'react';

import { PickerChip } from '../components/pickers';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { useSetting } from '../settings/setting-controls';
import { CHOICES } from '../settings/settings';
import { setWord, useRound } from './round';

/** Where the words come from, and the challenge. */
export function PracticeOptions(): ReactElement {
  const t = useText();
  const [source, setSource] = useSetting('practiceSource');
  const [challenge, setChallenge] = useSetting('practiceChallenge');
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <PickerChip
        title={t('practice.source')}
        choices={CHOICES.practiceSource}
        labelOf={(each) => t(`practice.sources.${each}`)}
        selected={source}
        onSelect={(next) => {
          setSource(next);
          // A sentence under way keeps its word.
          if (useRound.getState().draft.trim() === '') setWord(null);
        }}
      />
      <PickerChip
        title={t('practice.challenge')}
        choices={CHOICES.practiceChallenge}
        labelOf={(each) => t(`practice.challenges.${each}`)}
        selected={challenge}
        onSelect={setChallenge}
      />
    </View>
  );
}
