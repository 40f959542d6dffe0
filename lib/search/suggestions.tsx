import type { ReactElement } from 'react';

import type { SearchResult } from '@/core/dictionary/search/search';

import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { setQuery, useLiveSearch } from './live-search';

const DOCKED = 3;

function Suggestions({ words }: { words: string[] }): ReactElement | null {
  const t = useText();
  if (words.length === 0) return null;
  return (
    <View className="mb-2 flex-row flex-wrap items-center rounded-card bg-card pl-4 pr-2">
      <Text className="pr-1 text-sm text-muted">{t('search.didYouMean')}</Text>
      {words.map((word, place) => (
        <Touchable
          key={place}
          className="min-w-11 justify-center px-2"
          onPress={() => setQuery(word)}
        >
          <Text className="text-base font-semibold text-link">{word}</Text>
        </Touchable>
      ))}
    </View>
  );
}

/** A word that lacks only its accents, or is English, was no slip. */
function offered({ hits: [best], suggestions }: SearchResult): string[] {
  return best?.match === 'accentBlind' || best?.match === 'equivalent' ? [] : suggestions;
}

export function LeadingSuggestions({ result }: { result: SearchResult }): ReactElement {
  return <Suggestions words={offered(result)} />;
}

/** When words were found, suggestions come later and above the field, where they move no row. */
export function DockedSuggestions(): ReactElement | null {
  const settled = useLiveSearch((state) => state.settled);
  if (settled === null || !settled.wordsLead) return null;
  const [best] = settled.hits;
  // Most likely the word is still being typed.
  if (best?.match === 'prefix' && best.lemma.headword === settled.suggestions[0]) return null;
  return <Suggestions words={offered(settled).slice(0, DOCKED)} />;
}
