import type { ReactElement } from 'react';

import { MOST_WORDS } from '@/core/protocol/ai/short-text';

import { Button, Chip } from '../components/buttons';
import { Notice } from '../components/notice';
import { Sheet } from '../components/sheet';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { useRecords } from '../storage/user-database';
import { ALL_WORDS, readWords } from '../word-book/word-book';

/** Older words are picked in the Word Book, which has search and folders. */
const NEWEST_SHOWN = 60;

interface WordBookSheetProps {
  chosen: string[];
  onChange: (words: string[]) => void;
  onClose: () => void;
}

export function WordBookSheet({ chosen, onChange, onClose }: WordBookSheetProps): ReactElement {
  const t = useText();
  const saved = useRecords(readWords, ALL_WORDS, NEWEST_SHOWN);
  return (
    <Sheet title={t('shortText.newestWords')} onClose={onClose}>
      {saved?.length === 0 && (
        <Notice
          icon="star-outline"
          title={t('shortText.emptyWordBook')}
          detail={t('shortText.emptyWordBookHint')}
        />
      )}
      <View className="flex-row flex-wrap gap-x-2 px-4">
        {saved?.map(({ id, word }) => {
          const isChosen = chosen.includes(word);
          return (
            <Chip
              key={id}
              label={word}
              checked={isChosen}
              disabled={!isChosen && chosen.length >= MOST_WORDS}
              onPress={() =>
                onChange(isChosen ? chosen.filter((each) => each !== word) : [...chosen, word])
              }
            />
          );
        })}
      </View>
      <View className="px-4 pt-3">
        <Button label={t('shortText.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
