import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { readSpellings } from '@/core/dictionary/entry';
import { labelKind } from '@/core/dictionary/labels';
import { readTerm } from '@/core/encyclopedia/terms';
import type { Term } from '@/core/encyclopedia/terms';

import { SpanishText } from '../bubble/spanish-text';
import { Notice, ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Heading } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { SpeakButton } from '../speech/speak-button';
import { useFittingSize } from '../theme/large-text';
import { ExampleLine } from '../words/example';
import { labelMeaning } from '../words/notation';

function Facts({ term: { labels, topic } }: { term: Term }): ReactElement {
  const t = useText();
  const meanings = (kind: 'region' | 'register'): string[] =>
    labels.filter((label) => labelKind(label) === kind).map((label) => labelMeaning(label, t));
  const regions = meanings('region');
  const registers = meanings('register');
  const facts = [
    ['region', regions.length > 0 ? regions : [t('encyclopedia.everywhere')]],
    ['register', registers.length > 0 ? registers : [t('encyclopedia.neutral')]],
    ['topic', [t(`encyclopedia.topics.${topic}`)]],
  ] as const;
  return (
    <View className="my-3 gap-1 rounded-card bg-well p-3">
      {facts.map(([name, values]) => (
        <View key={name} className="flex-row gap-2">
          <Text className="min-w-16 text-sm text-muted">{t(`encyclopedia.${name}`)}</Text>
          <Text className="flex-1 text-sm text-ink">{values.join(t('common.listSeparator'))}</Text>
        </View>
      ))}
    </View>
  );
}

function TermPage({ term }: { term: Term }): ReactElement {
  const t = useText();
  const { value: forms = [] } = usePackQuery(readSpellings, term.term);
  const size = useFittingSize(term.term, 'text-3xl', 76);
  return (
    <Scroller padded={false}>
      <View role="article" className="px-4">
        <View className="flex-row items-center">
          <Text role="heading" className={`flex-1 font-bold text-ink ${size}`}>
            {term.term}
          </Text>
          <SpeakButton large text={term.term} />
        </View>
        <Text className="text-lg font-semibold text-ink">{term.gloss}</Text>
        <Facts term={term} />
        <Text className="text-base leading-7 text-ink">
          <SpanishText text={term.body} />
        </Text>
        <Heading>{t('entry.examples')}</Heading>
        <View className="border-l-2 border-rule pl-3">
          <ExampleLine
            es={term.example}
            translation={term.translation}
            bold={[term.term.toLowerCase(), ...forms]}
          />
        </View>
        <Text className="mt-4 text-right text-xs text-muted">{t('sources.modelWritten')}</Text>
      </View>
    </Scroller>
  );
}

export function TermScreen(): ReactElement {
  const t = useText();
  const { term: name } = useLocalSearchParams<{ term: string }>();
  const { value: term, error } = usePackQuery(readTerm, name);
  return (
    <Screen ground="card">
      <ReadError error={error} />
      {term === null ? (
        <Notice icon="link-off" title={t('common.noPage')} />
      ) : (
        term !== undefined && <TermPage term={term} />
      )}
    </Screen>
  );
}
