import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { uniqueBy } from '@/core/collections';

import { IconButton } from '../components/buttons';
import { Dock, Screen } from '../components/screen';
import { ProgressBar } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { CardTurn } from './card-turn';
import { deckName } from './deck-name';
import { dueToday } from './decks';
import type { Deck } from './decks';
import { Summary } from './summary';
import { useDecks } from './use-decks';
import { useTurns } from './use-turns';

function Session({ deck }: { deck: Deck }): ReactElement {
  const t = useText();
  const cards = dueToday(deck);
  const { queue, turns, grade, undo } = useTurns(cards);
  const [lemmaId] = queue;
  const done = cards.length - queue.length;
  const actions = (
    <>
      <Text className="px-2 text-base text-muted">{`${done} / ${cards.length}`}</Text>
      <IconButton
        icon="undo-variant"
        color="ink"
        label={t('review.undo')}
        disabled={turns.length === 0}
        onPress={undo}
      />
    </>
  );
  return (
    <Screen title={deckName(deck.source)} actions={cards.length > 0 && actions}>
      {lemmaId === undefined ? (
        <Summary
          deckId={deck.id}
          grades={uniqueBy(turns, (turn) => turn.lemmaId).map((turn) => turn.grade)}
        />
      ) : (
        <>
          <Dock>
            <ProgressBar fraction={done / cards.length} label={t('tabBar.names.review')} />
          </Dock>
          <CardTurn key={turns.length} lemmaId={lemmaId} onGrade={grade} />
        </>
      )}
    </Screen>
  );
}

function DeckFinder({ onFound }: { onFound: (deck: Deck) => void }): ReactElement | null {
  const { deck: deckId } = useLocalSearchParams<{ deck: string }>();
  const decks = useDecks();
  const deck = decks?.find(({ id }) => id === deckId);
  useEffect(() => {
    if (deck !== undefined) onFound(deck);
  }, [deck, onFound]);
  return decks !== undefined && deck === undefined ? <Redirect href="/review" /> : null;
}

/** The deck is read once, so that its own grades do not deal the session again. */
export function SessionScreen(): ReactElement {
  const [deck, setDeck] = useState<Deck>();
  return deck === undefined ? <DeckFinder onFound={setDeck} /> : <Session deck={deck} />;
}
