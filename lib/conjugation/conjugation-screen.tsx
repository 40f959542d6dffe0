import { useLocalSearchParams } from 'expo-router';
import { Fragment, memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { View as NativeView, ScrollView } from 'react-native';

import { readVerb } from '@/core/dictionary/verbs';
import type { Verb } from '@/core/dictionary/verbs';
import { TENSE_GROUPS, TENSES } from '@/core/spanish/slots';
import type { TenseGroup } from '@/core/spanish/slots';

import { Chip } from '../components/buttons';
import { ReadError } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { Heading } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { MissingWord } from '../entry/missing-word';
import { useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { useSetting } from '../settings/setting-controls';
import { useIsCramped } from '../theme/large-text';
import { TenseCard } from './tense-card';
import { VerbSummary } from './verb-summary';

const GROUPS = Object.keys(TENSE_GROUPS) as TenseGroup[];
/** The tenses that fill the first screen, as cards and as rows of the grid. */
const FIRST_TENSES = { cards: 2, grid: 5 };
/** A phone scrolls a frame after it is told to, so it holds the place by itself. */
const HOLD_PLACE = { minIndexForVisible: 0 };

/** Six columns of the verb's longer forms, which would otherwise break in the middle. */
const gridWidthFor = (infinitive: string): number => Math.max(720, 340 + 51 * infinitive.length);
/** A subject beside one such form. */
const rowWidthFor = (infinitive: string): number => Math.max(340, 160 + 15 * infinitive.length);

function Conjugation({ verb, slots }: { verb: Verb; slots: string }): ReactElement {
  const t = useText();
  const { lemma } = verb;
  const current = useMemo(() => slots.split(','), [slots]);
  const [address, setAddress] = useSetting('address');
  // A searched form of tú or vos must be on show, whatever the setting.
  const [showsVos, setShowsVos] = useState(
    slots.includes('/vos') || (address === 'vos' && !slots.includes('/2')),
  );
  const [pronominal, setPronominal] = useState(verb.askedPronominal || lemma.pronominal === 'only');
  const table = useMemo(() => verb.table(pronominal), [verb, pronominal]);
  const isGrid = !useIsCramped(gridWidthFor(lemma.headword));
  const isCramped = useIsCramped(rowWidthFor(lemma.headword));

  const searchedTense = TENSES.find((tense) => current[0]?.startsWith(`${tense}/`));
  const count = useGradualCount(lemma.headword, FIRST_TENSES[isGrid ? 'grid' : 'cards']);
  const isWhole = count === Infinity;
  // The first screenful starts at the searched tense, or else at the summary, which is a card too.
  const start = isWhole || searchedTense === undefined ? -1 : TENSES.indexOf(searchedTense);
  const drawn = TENSES.slice(Math.max(0, start), start + count);
  const scroller = useRef<ScrollView>(null);
  const searchedCard = useRef<NativeView & { offsetTop: number }>(null);
  // Before the paint, so that the card stays still when those above it arrive.
  useLayoutEffect(() => {
    if (isWhole && searchedCard.current !== null)
      scroller.current?.scrollTo({ y: searchedCard.current.offsetTop, animated: false });
  }, [isWhole]);
  const offsets = useRef(new Map<TenseGroup, number>());
  const switchAddress = (): void => {
    setAddress(showsVos ? 'tú' : 'vos');
    setShowsVos(!showsVos);
  };

  return (
    <>
      <Scroller ref={scroller} width="wide" maintainVisibleContentPosition={HOLD_PLACE}>
        {start < 0 && (
          <VerbSummary lemma={lemma} table={table} current={current} isCramped={isCramped}>
            {lemma.pronominal !== 'only' && (
              <Chip
                label={t('conjugation.pronominal')}
                checked={pronominal}
                onPress={() => {
                  setPronominal(!pronominal);
                }}
              />
            )}
            <Chip label="vos" checked={showsVos} onPress={switchAddress} />
            <Text className="text-xs text-muted">{t('conjugation.hint')}</Text>
          </VerbSummary>
        )}
        {GROUPS.map((group) =>
          TENSE_GROUPS[group].map(
            (tense, place) =>
              drawn.includes(tense) && (
                <Fragment key={tense}>
                  {place === 0 && tense !== TENSES[start] && (
                    // The web reports no layout for a view that only moved, so each arrangement has its own.
                    <View
                      key={[start, pronominal, showsVos].join()}
                      onLayout={({ nativeEvent }) =>
                        offsets.current.set(group, nativeEvent.layout.y)
                      }
                    >
                      <Heading>{t(`conjugation.groups.${group}`)}</Heading>
                    </View>
                  )}
                  <View {...(tense === searchedTense && { ref: searchedCard, collapsable: false })}>
                    <TenseCard
                      tense={tense}
                      cells={table.tenses[tense]}
                      showsVos={showsVos}
                      current={current}
                      layout={isGrid ? 'stack' : isCramped ? 'list' : 'row'}
                    />
                  </View>
                </Fragment>
              ),
          ),
        )}
      </Scroller>
      <Dock>
        <View className="flex-row flex-wrap rounded-3xl border border-rule bg-card px-2">
          {GROUPS.map((group) => (
            <Touchable
              key={group}
              className="grow items-center justify-center"
              onPress={() => scroller.current?.scrollTo({ y: offsets.current.get(group) })}
            >
              <Text className="text-sm text-link">{t(`conjugation.jumps.${group}`)}</Text>
            </Touchable>
          ))}
        </View>
      </Dock>
    </>
  );
}

// The router renders a screen again when it comes to the front, and when another opens above it.
const FramedConjugation = memo(function FramedConjugation({
  infinitive,
  slots,
}: Record<'infinitive' | 'slots', string>): ReactElement {
  const t = useText();
  const { value: verb, error } = usePackQuery(readVerb, infinitive);
  return (
    <Screen title={t('conjugation.titleOf', { verb: infinitive })} width="wide">
      <ReadError error={error} />
      {verb === null ? (
        <MissingWord word={infinitive} title={t('conjugation.notFound')} />
      ) : (
        verb !== undefined && <Conjugation verb={verb} slots={slots} />
      )}
    </Screen>
  );
});

export function ConjugationScreen(): ReactElement {
  const { verb, slots = '' } = useLocalSearchParams<{ verb: string; slots?: string }>();
  return <FramedConjugation key={`${verb} ${slots}`} infinitive={verb} slots={slots} />;
}
