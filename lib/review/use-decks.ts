import { usePacks } from '../packs/packs';
import { useSettings } from '../settings/settings';
import { useRecordsInFront } from '../storage/user-database';
import { readDecks } from './decks';
import type { Deck } from './decks';
import { useToday } from './use-today';

export function useDecks(): Deck[] | undefined {
  const newCardCap = useSettings((settings) => Number(settings.newCardCap));
  return useRecordsInFront(readDecks, usePacks(), useToday(), newCardCap);
}
