import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { lemmaId } from '@/core/dictionary/model';
import { lookUp } from '@/core/dictionary/search/search';

import { Overlay } from '../components/overlay';
import { Touchable } from '../components/touchable';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { SpeakButton } from '../speech/speak-button';
import { WordBookButton } from '../word-book/word-book-button';
import { FormLine, Gloss, WordTitle } from '../words/word-row';
import { closeBubble, useBubble } from './bubble-store';
import type { BubbleTarget } from './bubble-store';

const WIDTH = 300;
const MARGIN = 8;
/** From the tap to the bubble's edge, so that the word's line stays readable. */
const GAP = 20;
const READINGS = 3;

function Bubble({ word, x, y }: BubbleTarget): ReactElement | null {
  const t = useText();
  const screen = useWindowDimensions();
  const { value: hits, error } = usePackQuery(lookUp, word);
  if (hits === undefined && error === undefined) return null;

  // Running text is spelled right, so words with other accents, and rare rivals, are left out.
  const [best] = hits ?? [];
  const shown = (hits ?? [])
    .filter(
      ({ match, lemma }) =>
        match === best?.match && (lemma.band === null) === (best.lemma.band === null),
    )
    .slice(0, READINGS);
  const width = Math.min(WIDTH, screen.width - 2 * MARGIN);
  const left = Math.max(MARGIN, Math.min(x - width / 2, screen.width - width - MARGIN));
  const isBelow = y < screen.height / 2;
  const place = isBelow ? { top: y + GAP } : { bottom: screen.height - y + GAP };
  const maxHeight = (isBelow ? screen.height - y : y) - 3 * GAP;
  return (
    <Overlay label={word} onClose={closeBubble}>
      <View
        className="absolute rounded-card border border-rule bg-card shadow-lg"
        style={{ left, width, maxHeight, ...place }}
      >
        <View className="flex-row items-center justify-between pl-3">
          <Text className="shrink text-sm text-muted">{word}</Text>
          <SpeakButton text={word} />
        </View>
        <ScrollView>
          {shown.length === 0 && (
            <Text className="px-3 pb-3 text-sm text-ink">
              {t(error === undefined ? 'entry.notFound' : 'common.readFailed')}
            </Text>
          )}
          {shown.map(({ lemma, via }) => (
            <View key={lemmaId(lemma)} className="flex-row items-center border-t border-rule">
              <Touchable
                role="link"
                className="flex-1 py-2 pl-3"
                onPress={() => {
                  closeBubble();
                  openEntry(lemma.headword, via?.form);
                }}
              >
                <WordTitle lemma={lemma} />
                <Gloss lemma={lemma} />
                {via !== null && <FormLine lemma={lemma} via={via} />}
              </Touchable>
              <WordBookButton lemmas={[lemma]} />
            </View>
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

export function WordBubble(): ReactElement | null {
  const { target } = useBubble();
  return target === null ? null : <Bubble key={target.word} {...target} />;
}
