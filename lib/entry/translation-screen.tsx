import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { readForeignEntry } from '@/core/dictionary/foreign-entry';
import type { ForeignLanguage, Translation } from '@/core/dictionary/foreign-entry';
import { hasChinese } from '@/core/spanish/text';
import { asUsed } from '@/core/dictionary/usage';

import { Icon } from '../components/icon';
import { ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Touchable } from '../components/touchable';
import { useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { ExampleLine } from '../words/example';
import { SourceLine } from '../words/source-line';
import { WordTitle } from '../words/word-row';
import { LabelMarks } from './marks';
import { MissingWord } from './missing-word';

/** What tells one meaning from the next: its glosses in both other languages. */
function meaningOf(
  { sense, collocation }: Translation,
  language: ForeignLanguage,
): [string, string] {
  const { zh = '', en = '' } = sense.collocations?.find(({ es }) => es === collocation) ?? sense;
  return language === 'zh' ? [zh, en] : [en, zh];
}

function TranslationView({
  translation: { lemma, sense, collocation },
}: {
  translation: Translation;
}): ReactElement {
  const example = collocation === null ? sense.examples?.[0] : undefined;
  return (
    <View className="pb-1">
      <Touchable
        role="link"
        className="flex-row items-center gap-2"
        onPress={() => {
          openEntry(lemma.headword);
        }}
      >
        <Text className="flex-1">
          {collocation === null ? (
            <WordTitle lemma={asUsed(lemma, sense)} aside={sense.pattern} />
          ) : (
            <Text className="text-lg text-ink">{collocation}</Text>
          )}
          {'  '}
          {collocation === null && (
            <LabelMarks labels={sense.labels?.filter((label) => label !== 'prnl.')} />
          )}
        </Text>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      {example !== undefined && (
        <View className="border-l-2 border-rule pl-3">
          <ExampleLine es={example.es} translation={example.zh ?? example.en} />
        </View>
      )}
      <View className="items-end">
        <SourceLine source={sense.source} />
      </View>
    </View>
  );
}

/** The page of a Chinese or English word. */
export function TranslationScreen(): ReactElement {
  const { word } = useLocalSearchParams<{ word: string }>();
  const language = hasChinese(word) ? 'zh' : 'en';
  const { value: entry, error } = usePackQuery(readForeignEntry, language, word);
  const shown = useGradualCount(word, 3);
  return (
    <Screen ground="card">
      <ReadError error={error} />
      {entry === null && <MissingWord word={word} />}
      <Scroller>
        <View className="px-1">
          <Text role="heading" className="text-3xl font-bold text-ink">
            {entry?.text}
          </Text>
          <Text className="pb-2 text-base text-muted">{entry?.pinyin}</Text>
          {entry?.meanings.slice(0, shown).map((group, place) => {
            const [own, other] = meaningOf(group[0], language);
            return (
              <View key={place} className="flex-row border-t border-rule py-2">
                <Text className="min-w-7 text-base font-semibold text-link">{place + 1}</Text>
                <View className="flex-1">
                  <Text className="text-base text-link">
                    {own}
                    <Text className="text-sm text-muted">{`  ${other}`}</Text>
                  </Text>
                  {group.map((translation, index) => (
                    <TranslationView key={index} translation={translation} />
                  ))}
                </View>
              </View>
            );
          })}
        </View>
      </Scroller>
    </Screen>
  );
}
