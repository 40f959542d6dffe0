import { useState } from 'react';
import type { ReactElement } from 'react';

import { groupBy } from '@/core/collections';
import { readSections, relationsOf } from '@/core/dictionary/entry';
import type { Entry } from '@/core/dictionary/entry';
import type { Sense } from '@/core/dictionary/model';
import type { Pack } from '@/core/dictionary/pack';

import { Button } from '../components/buttons';
import { Heading } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { openEntry } from '../shell/links';
import type { SenseLanguage } from './sense-view';

const FIRST_PHRASES = 8;

async function readPhrases(
  packs: Pack[],
  entry: Entry,
): Promise<{ phrase: string; senses: Sense[] }[]> {
  const phrases = relationsOf(entry).flatMap(({ kind, word }) => (kind === 'phrase' ? word : []));
  const pages = groupBy(await readSections(packs, phrases), ({ lemma }) => lemma.headword);
  return phrases.map((phrase) => ({
    phrase,
    senses: pages.get(phrase)?.flatMap(({ senses }) => senses) ?? [],
  }));
}

/** The fixed phrases that hold the word, each with its first meaning in the tab's language. */
export function PhraseList({
  entry,
  language,
}: {
  entry: Entry;
  language: SenseLanguage;
}): ReactElement | null {
  const t = useText();
  const [showsAll, setShowsAll] = useState(false);
  const { value: found = [] } = usePackQuery(readPhrases, entry);
  const phrases = found.flatMap(({ phrase, senses }) => {
    const meaning = senses.find(
      (sense) => sense[language] !== undefined && sense.source !== 'matched',
    )?.[language];
    return meaning === undefined ? [] : [{ phrase, meaning }];
  });
  if (phrases.length === 0) return null;
  return (
    <>
      <Heading>{t('relations.phrase')}</Heading>
      {phrases.slice(0, showsAll ? Infinity : FIRST_PHRASES).map(({ phrase, meaning }) => (
        <Touchable
          key={phrase}
          role="link"
          className="justify-center border-t border-rule py-1.5"
          onPress={() => {
            openEntry(phrase);
          }}
        >
          <Text numberOfLines={2} className="text-base font-semibold text-ink">
            {phrase}
            <Text className="text-sm font-normal text-muted">{`   ${meaning}`}</Text>
          </Text>
        </Touchable>
      ))}
      {!showsAll && phrases.length > FIRST_PHRASES && (
        <Button
          quiet
          label={t('entry.allPhrases', { number: phrases.length })}
          onPress={() => {
            setShowsAll(true);
          }}
        />
      )}
    </>
  );
}
