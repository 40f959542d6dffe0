import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Card, Heading, Row } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { linkTo } from '../shell/links';
import { deckName } from './deck-name';
import { dueToday } from './decks';
import type { Deck } from './decks';
import { Figures } from './figures';
import { NewCardCapRow } from './new-card-cap-row';
import { NextDue } from './next-due';
import { useDecks } from './use-decks';

function openDeck({ id }: Deck): void {
  router.push({ pathname: '/cards/[deck]', params: { deck: id } });
}

function Today({ deck }: { deck: Deck }): ReactElement {
  const t = useText();
  if (deck.size === 0)
    return (
      <Notice icon="star-plus-outline" title={t('wordBook.empty')} detail={t('review.emptyHint')} />
    );
  const number = dueToday(deck).length;
  return (
    <View className="gap-3 p-4">
      <Text className="text-center text-lg font-semibold text-ink">
        {number === 0 ? t('review.doneToday') : t('review.dueToday', { number })}
      </Text>
      <Figures
        figures={[
          { label: t('review.fresh'), value: deck.fresh.length },
          { label: t('review.reviews'), value: deck.reviews.length },
          { label: t('review.started'), value: deck.started },
        ]}
      />
      {number === 0 ? (
        <NextDue day={deck.nextDue} />
      ) : (
        <Button label={t('review.start')} onPress={() => openDeck(deck)} />
      )}
    </View>
  );
}

function DeckList({ title, decks }: { title: string; decks: Deck[] }): ReactElement {
  const t = useText();
  return (
    <>
      <Heading>{title}</Heading>
      <Card>
        {decks.map((deck) => (
          <Row
            key={deck.id}
            icon={'folder' in deck.source ? 'folder-outline' : 'book-outline'}
            title={deckName(deck.source)}
            detail={t('review.progress', { started: deck.started, size: deck.size })}
            value={
              deck.reviews.length > 0 ? t('review.due', { number: deck.reviews.length }) : undefined
            }
            onPress={() => openDeck(deck)}
          />
        ))}
      </Card>
    </>
  );
}

function Decks(): ReactElement | null {
  const t = useText();
  const [wordBook, ...decks] = useDecks() ?? [];
  if (wordBook === undefined) return null;
  const folders = decks.filter(({ source }) => 'folder' in source);
  return (
    <Scroller>
      <Card>
        <Today deck={wordBook} />
        <Row
          icon="star-outline"
          title={t('wordBook.title')}
          value={String(wordBook.size)}
          onPress={linkTo('/word-book')}
        />
        <NewCardCapRow />
      </Card>
      {folders.length > 1 && <DeckList title={t('review.folders')} decks={folders} />}
      <DeckList title={t('review.books')} decks={decks.filter(({ source }) => 'pack' in source)} />
    </Scroller>
  );
}

export function ReviewScreen(): ReactElement {
  const t = useText();
  return (
    <Screen isTab title={t('tabBar.names.review')}>
      <Decks />
    </Screen>
  );
}
