import { usePacks } from '../packs/packs';
import { useSettings } from '../settings/settings';
import { useRecords } from '../storage/user-database';
import { readDecks } from './decks';
import type { Deck } from './decks';
import { useToday } from './use-today';

export function useDecks(): Deck[] | undefined {
  const newCardCap = useSettings((settings) => Number(settings.newCardCap));
  return useRecords(readDecks, usePacks(), useToday(), newCardCap);
}
