import type { ReactElement } from 'react';

import { tallyMistakes } from '@/core/practice/mistakes';
import type { Attempt, MistakeTally } from '@/core/practice/mistakes';

import { Icon } from '../components/icon';
import { Card, Heading } from '../components/surfaces';
import { ArticleLink } from '../corrections/article-link';
import { ChangeText } from '../corrections/inline-corrections';
import { useKindName } from '../corrections/kind-name';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';

const KINDS_SHOWN = 5;

function MistakeRow({ count, example: { sentence, correction } }: MistakeTally): ReactElement {
  const t = useText();
  const kindName = useKindName();
  const before = /\S+\s*$/.exec(sentence.slice(0, correction.start))?.[0];
  const after = /^\s*\S+/.exec(sentence.slice(correction.end))?.[0];
  return (
    <ArticleLink article={correction.article} className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text className="text-base text-ink">{kindName(correction.kind)}</Text>
        <Text numberOfLines={1} className="text-sm text-muted">
          {before}
          <ChangeText text={sentence} correction={correction} />
          {after}
        </Text>
      </View>
      <Text className="text-sm text-muted">{t('practice.times', { number: count })}</Text>
      {correction.article !== null && <Icon name="chevron-right" size={20} />}
    </ArticleLink>
  );
}

/** The commonest kinds of mistake, each leading to the article that teaches it. */
export function MistakeList({
  title,
  attempts,
}: {
  title: string;
  attempts: Attempt[];
}): ReactElement | null {
  const tallies = tallyMistakes(attempts).slice(0, KINDS_SHOWN);
  if (tallies.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Heading>{title}</Heading>
      <Card>
        {tallies.map((tally) => (
          <MistakeRow key={tally.example.correction.kind} {...tally} />
        ))}
      </Card>
    </View>
  );
}
