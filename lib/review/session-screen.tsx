import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { uniqueBy } from '@/core/collections';
import { queueAfter } from '@/core/study/schedule';
import type { Grade } from '@/core/study/schedule';

import { Dock, Screen } from '../components/screen';
import { ProgressBar } from '../components/surfaces';
import { Text } from '../platform/primitives';
import { CardTurn } from './card-turn';
import { deckName } from './deck-name';
import { dueToday } from './decks';
import type { Deck } from './decks';
import { Summary } from './summary';
import { useDecks } from './use-decks';

function Session({ deck }: { deck: Deck }): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState(() => dueToday(deck));
  const [turns, setTurns] = useState<{ lemmaId: string; grade: Grade }[]>([]);
  const title = deckName(deck.source);
  const [lemmaId] = queue;
  if (lemmaId === undefined) {
    const grades = uniqueBy(turns, (turn) => turn.lemmaId).map(({ grade }) => grade);
    return (
      <Screen title={title}>
        <Summary deckId={deck.id} grades={grades} />
      </Screen>
    );
  }
  const total = dueToday(deck).length;
  const done = total - queue.length;
  return (
    <Screen
      title={title}
      actions={<Text className="px-3 text-base text-muted">{`${done} / ${total}`}</Text>}
    >
      <Dock>
        <ProgressBar fraction={done / total} label={t('tabBar.names.review')} />
      </Dock>
      <CardTurn
        key={turns.length}
        lemmaId={lemmaId}
        onGraded={(grade) => {
          setQueue(queueAfter(queue, grade));
          setTurns([...turns, { lemmaId, grade }]);
        }}
      />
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
