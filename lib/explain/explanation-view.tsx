import { memo } from 'react';
import type { ReactElement } from 'react';

import type { ExplainOutput, Glossed } from '@/core/protocol/ai/explain';

import { Points } from '../assistant/points';
import { Banner } from '../components/banner';
import { Card, Heading, Row } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { SpeakButton } from '../speech/speak-button';
import { useFittingSize } from '../theme/large-text';
import { ExampleLine } from '../words/example';

function Roots({ parts, account }: { parts: Glossed[]; account: string }): ReactElement | null {
  const t = useText();
  if (parts.length === 0 && account === '') return null;
  return (
    <>
      <Heading>{t('explain.roots')}</Heading>
      <Card className="gap-2 px-4 py-3">
        {parts.map(({ text, meaning }, place) => (
          <View key={place} className="flex-row flex-wrap gap-x-3">
            <Text className="min-w-[30%] text-base font-semibold text-link">{text}</Text>
            <Text className="grow basis-1/2 text-base text-ink">{meaning}</Text>
          </View>
        ))}
        {parts.length > 0 && <Text className="text-xs text-muted">{t('explain.byRule')}</Text>}
        {account !== '' && <Text className="text-base text-ink">{account}</Text>}
      </Card>
    </>
  );
}

function Words({ title, words }: { title: string; words: Glossed[] }): ReactElement | null {
  if (words.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      <Card>
        {words.map(({ text, meaning }) => (
          <Row key={text} title={text} detail={meaning} onPress={() => openEntry(text)} />
        ))}
      </Card>
    </>
  );
}

export const ExplanationView = memo(function ExplanationView({
  output,
}: {
  output: ExplainOutput;
}): ReactElement {
  const t = useText();
  const { headword, parts, family, synonyms, commentary } = output;
  const { memoryAids = [], roots = '', alternatives = [] } = commentary ?? {};
  const hasFacts = [parts, family, synonyms].some(({ length }) => length > 0);
  const size = useFittingSize(headword, 'text-2xl', 72);
  return (
    <>
      <View className="flex-row items-center justify-between pl-1">
        <Text className={`shrink font-bold text-ink ${size}`}>{headword}</Text>
        <SpeakButton large text={headword} />
      </View>
      {commentary === null && (
        <Banner
          icon="book-outline"
          text={t(hasFacts ? 'explain.dictionaryOnly' : 'explain.nothing')}
        />
      )}
      <Points title={t('explain.memoryAids')} points={memoryAids} />
      <Roots parts={parts} account={roots} />
      {alternatives.length > 0 && (
        <>
          <Heading>{t('explain.alternatives')}</Heading>
          <Card className="gap-1 px-4 py-2">
            {alternatives.map(({ es, note }, place) => (
              <ExampleLine key={place} es={es} translation={note} />
            ))}
          </Card>
        </>
      )}
      <Words title={t('explain.family')} words={family} />
      <Words title={t('explain.synonyms')} words={synonyms} />
    </>
  );
});
