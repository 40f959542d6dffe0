import type { ReactElement } from 'react';

import { Tiles } from '../components/tiles';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { linkTo, openEntry } from '../shell/links';
import { useFittingSize } from '../theme/large-text';
import { FeminineEnding } from '../words/feminine-ending';
import { classMark } from '../words/notation';
import { HistoryList } from './history-list';
import { useDailyWord } from './use-daily-word';

function DailyWord(): ReactElement | null {
  const t = useText();
  const daily = useDailyWord();
  const size = useFittingSize(daily?.lemma.headword ?? '', 'text-3xl', 56);
  if (daily === null) return null;
  if (daily === undefined) return <View className="min-h-44 rounded-card bg-accent" />;
  const { lemma, sense } = daily;
  const [example] = sense.examples ?? [];
  return (
    <Touchable
      role="link"
      className="min-h-44 justify-center rounded-card bg-accent p-4"
      onPress={() => {
        openEntry(lemma.headword);
      }}
    >
      <Text className="text-xs font-semibold text-on-accent">{t('search.wordOfDay')}</Text>
      <Text className={`font-bold text-on-accent ${size}`}>
        {lemma.headword}
        <FeminineEnding lemma={lemma} wordSize={size} color="text-on-accent" />
      </Text>
      <Text className="text-base text-on-accent">
        <Text className="italic">{classMark(lemma)}</Text> {sense.zh}
      </Text>
      <Text className="mt-3 text-sm text-on-accent">{`${example?.es ?? ''}\n${example?.zh ?? ''}`}</Text>
    </Touchable>
  );
}

export function Home({ onPick }: { onPick: (query: string) => void }): ReactElement {
  const t = useText();
  return (
    <>
      <View className="gap-2">
        <DailyWord />
        <Tiles
          tiles={[
            {
              label: t('search.tiles.conjugation'),
              icon: 'table-large',
              onPress: linkTo('/conjugation'),
            },
            {
              label: t('search.tiles.grammar'),
              icon: 'book-open-page-variant-outline',
              onPress: linkTo('/reference', { part: 'grammar' }),
            },
            {
              label: t('search.tiles.pronunciation'),
              icon: 'account-voice',
              onPress: linkTo('/reference', { part: 'pronunciation' }),
            },
          ]}
        />
        <Tiles
          tiles={[
            { label: t('wordBook.title'), icon: 'star-outline', onPress: linkTo('/word-book') },
            { label: t('encyclopedia.title'), icon: 'fire', onPress: linkTo('/encyclopedia') },
            {
              label: t('papers.title'),
              icon: 'file-document-edit-outline',
              onPress: linkTo('/papers'),
            },
          ]}
        />
      </View>
      <HistoryList onPick={onPick} />
    </>
  );
}
