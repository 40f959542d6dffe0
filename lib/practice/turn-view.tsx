import type { ReactElement } from 'react';

import { readEntry } from '@/core/dictionary/entry';
import type { Entry } from '@/core/dictionary/entry';
import type { Pack } from '@/core/dictionary/pack';

import { Button } from '../components/buttons';
import { Notice, ReadError } from '../components/notice';
import { Scroller } from '../components/screen';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { useSetting } from '../settings/setting-controls';
import { PracticeOptions } from './practice-options';
import { setWord, useRound } from './round';
import { useDrawing } from './use-drawing';
import { WritingView } from './writing-view';

async function readTarget(
  packs: Pack[],
  word: string | null,
): Promise<{ word: string; entry: Entry | null } | null> {
  return word === null || packs.length === 0 ? null : { word, entry: await readEntry(packs, word) };
}

/** The word to write about, or why there is none. */
export function TurnView(): ReactElement {
  const t = useText();
  const [, setSource] = useSetting('practiceSource');
  const word = useRound((round) => round.word);
  const drawing = useDrawing();
  const { value, error } = usePackQuery(readTarget, word);
  const target = value?.word === word ? value : null;
  return (
    // The field lies where the keyboard opens, and iOS scrolls to it only when asked.
    <Scroller automaticallyAdjustKeyboardInsets>
      <PracticeOptions />
      <ReadError error={error ?? drawing.error} />
      {word === null && drawing.isBookEmpty && (
        <Notice
          icon="star-outline"
          title={t('practice.emptyBook')}
          detail={t('practice.emptyBookHint')}
        >
          <Button label={t('practice.useCommonWords')} onPress={() => setSource('1')} />
        </Notice>
      )}
      {target !== null &&
        (target.entry === null ? (
          <Notice icon="book-search-outline" title={t('practice.noEntry', { word })}>
            <Button label={t('practice.anotherWord')} onPress={() => setWord(null)} />
          </Notice>
        ) : (
          <WritingView key={target.word} word={target.word} entry={target.entry} />
        ))}
    </Scroller>
  );
}
