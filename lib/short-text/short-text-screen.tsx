import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { MOST_WORDS, shortText, TEXT_LEVELS, TEXT_STYLES } from '@/core/protocol/ai/short-text';
import type { ShortTextInput } from '@/core/protocol/ai/short-text';
import { LONGEST_WORD } from '@/core/protocol/ai/text';

import { useAi } from '../ai/use-ai';
import { AssistantScreen } from '../assistant/assistant-screen';
import { Choices } from '../assistant/choices';
import { Submit } from '../assistant/submit';
import { Banner } from '../components/banner';
import { Chip } from '../components/buttons';
import { Scroller } from '../components/screen';
import { TextBox } from '../components/text-area';
import { showToast } from '../components/toast';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { shelve } from './shelve';
import { ShortTextView } from './short-text-view';
import { WordBookSheet } from './word-book-sheet';
import { formatWordList, parseWordList } from './word-list';

export function ShortTextScreen(): ReactElement {
  const t = useText();
  const given = String(useLocalSearchParams().words ?? '');
  const [typed, setTyped] = useState(formatWordList(parseWordList(given)));
  const [style, setStyle] = useState<ShortTextInput['style']>('story');
  const [level, setLevel] = useState<ShortTextInput['level']>('A2');
  const [isPicking, setPicking] = useState(false);
  const ai = useAi(shortText);
  const words = parseWordList(typed);
  const isTooMany = words.length > MOST_WORDS;
  const isTooLong = words.some(({ length }) => length > LONGEST_WORD);
  return (
    <AssistantScreen kind="shortText">
      <Scroller>
        <TextBox
          label={t('shortText.words')}
          placeholder={t('shortText.wordsHint')}
          className="min-h-24"
          isWrong={isTooMany || isTooLong}
          value={typed}
          onChangeText={setTyped}
        >
          <View className="flex-row flex-wrap items-center justify-between px-3">
            <Chip
              icon="star-outline"
              label={t('shortText.fromWordBook')}
              onPress={() => setPicking(true)}
            />
            <Text className="text-xs text-muted">
              {t('shortText.wordCount', { count: words.length, most: MOST_WORDS })}
            </Text>
          </View>
        </TextBox>
        {isTooMany && (
          <Banner
            tone="wrong"
            icon="alert-circle-outline"
            text={t('shortText.tooMany', { most: MOST_WORDS })}
          />
        )}
        {isTooLong && (
          <Banner tone="wrong" icon="alert-circle-outline" text={t('shortText.tooLong')} />
        )}
        <Choices
          title={t('shortText.style')}
          choices={TEXT_STYLES}
          labelOf={(value) => t(`shortText.styles.${value}`)}
          selected={style}
          onSelect={setStyle}
        />
        <Choices
          title={t('shortText.level')}
          choices={TEXT_LEVELS}
          labelOf={String}
          selected={level}
          onSelect={setLevel}
        />
        <Submit
          label={t('shortText.submit')}
          kind={shortText}
          ai={ai}
          input={{ words, style, level }}
          onAnswer={({ output }) => shelve(output, () => showToast(t('shortText.saved')))}
        />
        {ai.answer !== null && <ShortTextView output={ai.answer.output} />}
      </Scroller>
      {isPicking && (
        <WordBookSheet
          chosen={words}
          onChange={(next) => setTyped(formatWordList(next))}
          onClose={() => setPicking(false)}
        />
      )}
    </AssistantScreen>
  );
}
