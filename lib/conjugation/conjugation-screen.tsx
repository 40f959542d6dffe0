import { useLocalSearchParams } from 'expo-router';
import { Fragment, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { readVerb } from '@/core/dictionary/verbs';
import type { Verb } from '@/core/dictionary/verbs';
import { TENSE_GROUPS, TENSES } from '@/core/spanish/slots';
import type { Tense, TenseGroup } from '@/core/spanish/slots';

import { Chip } from '../components/buttons';
import { ReadError } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { Heading } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { MissingWord } from '../entry/missing-word';
import { useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { Text, View } from '../platform/primitives';
import { useSetting } from '../settings/setting-controls';
import { TenseCard } from './tense-card';
import { VerbSummary } from './verb-summary';

const GRID_WIDTH = 720;
const GROUPS = Object.keys(TENSE_GROUPS) as TenseGroup[];
/** Tenses to draw at once past the one that the screen opens at. */
const FIRST_TENSES = 3;

function Conjugation({ verb, slots }: { verb: Verb; slots: string }): ReactElement {
  const { t } = useTranslation();
  const { lemma } = verb;
  const current = useMemo(() => slots.split(','), [slots]);
  const [address, setAddress] = useSetting('address');
  // A searched form of tú or vos must be on show, whatever the setting.
  const [showsVos, setShowsVos] = useState(
    slots.includes('/vos') || (address === 'vos' && !slots.includes('/2')),
  );
  const [pronominal, setPronominal] = useState(verb.askedPronominal || lemma.pronominal === 'only');
  const table = useMemo(() => verb.table(pronominal), [verb, pronominal]);
  const isGrid = useWindowDimensions().width >= GRID_WIDTH;

  const searchedTense = TENSES.find((tense) => current[0]?.startsWith(`${tense}/`));
  const drawn = useGradualCount(
    lemma.headword,
    (searchedTense === undefined ? 0 : TENSES.indexOf(searchedTense)) + FIRST_TENSES,
  );
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Tense | TenseGroup, number>());
  const track =
    (name: Tense | TenseGroup) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
      if (name === searchedTense && !offsets.current.has(name))
        scroller.current?.scrollTo({ y: layout.y, animated: false });
      offsets.current.set(name, layout.y);
    };
  const switchAddress = (): void => {
    setAddress(showsVos ? 'tú' : 'vos');
    setShowsVos(!showsVos);
  };

  return (
    <>
      <Scroller ref={scroller} width="wide">
        <VerbSummary lemma={lemma} table={table} current={current}>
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
        {GROUPS.filter((group) => TENSES.indexOf(TENSE_GROUPS[group][0]) < drawn).map((group) => (
          <Fragment key={group}>
            <View onLayout={track(group)}>
              <Heading>{t(`conjugation.groups.${group}`)}</Heading>
            </View>
            {TENSE_GROUPS[group]
              .filter((tense) => TENSES.indexOf(tense) < drawn)
              .map((tense) => (
                <View key={tense} onLayout={track(tense)}>
                  <TenseCard
                    tense={tense}
                    cells={table.tenses[tense]}
                    showsVos={showsVos}
                    current={current}
                    isGrid={isGrid}
                  />
                </View>
              ))}
          </Fragment>
        ))}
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

export function ConjugationScreen(): ReactElement {
  const { t } = useTranslation();
  const { verb: infinitive, slots = '' } = useLocalSearchParams<{ verb: string; slots?: string }>();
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
}
