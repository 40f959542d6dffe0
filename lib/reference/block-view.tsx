import { memo } from 'react';
import type { ReactElement } from 'react';

import { plainText } from '@/core/reference/model';
import type { Block, RichText } from '@/core/reference/model';

import { Icon } from '../components/icon';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { saveRecords } from '../storage/user-database';
import { ExampleLine } from '../words/example';
import { markArticle } from './progress';
import { QuestionCard } from './question-card';
import { Rich } from './rich-text';
import { TextTable } from './text-table';
import { VerbTable } from './verb-table';

function SectionTitle({ text }: { text: RichText | string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} className="mt-3 text-lg font-bold text-ink">
      {typeof text === 'string' ? text : <Rich text={text} />}
    </Text>
  );
}

/** IPA and other notation beside an example is not read aloud. */
const spokenText = (text: RichText): string =>
  plainText(text.filter(({ style }) => style !== 'notation' && style !== 'wrong'));

function Mistake({
  wrong,
  right,
  why,
}: Extract<Block, { type: 'mistakes' }>['rows'][number]): ReactElement {
  const t = useText();
  return (
    <View className="gap-1 rounded-card bg-well p-3">
      <View className="flex-row gap-2">
        <View role="img" aria-label={t('reference.wrong')}>
          <Icon name="close" size={22} color="wrong" />
        </View>
        <Text className="flex-1 text-base text-wrong">{plainText(wrong)}</Text>
      </View>
      <View className="flex-row gap-2">
        <View role="img" aria-label={t('reference.right')}>
          <Icon name="check" size={22} color="correct" />
        </View>
        <Text className="flex-1 text-base text-correct">
          <Rich text={right} />
        </Text>
      </View>
      <Text className="text-sm text-ink">
        <Rich text={why} />
      </Text>
    </View>
  );
}

export const BlockView = memo(function BlockView({
  block,
  article,
}: {
  block: Block;
  article: string;
}): ReactElement {
  const t = useText();
  switch (block.type) {
    case 'heading':
      return <SectionTitle text={block.text} />;
    case 'paragraph':
      return (
        <Text className="text-base leading-7 text-ink">
          <Rich text={block.text} />
        </Text>
      );
    case 'list':
      return (
        <View role="list" className="gap-1">
          {block.items.map((item, place) => (
            <View key={place} role="listitem" className="flex-row">
              <Text className="min-w-5 pr-1 text-base leading-7 text-link">
                {block.ordered ? `${place + 1}.` : '•'}
              </Text>
              <Text className="flex-1 text-base leading-7 text-ink">
                <Rich text={item} />
              </Text>
            </View>
          ))}
        </View>
      );
    case 'table':
      return <TextTable header={block.header} rows={block.rows} />;
    case 'conjugation':
      return <VerbTable verbs={block.verbs} tense={block.tense} />;
    case 'examples':
      return (
        <View className="border-l-2 border-link pl-3">
          {block.rows.map(({ es, zh }, place) => (
            <ExampleLine key={place} es={spokenText(es)} translation={<Rich text={zh} />}>
              <Rich text={es} bold="text-link" />
            </ExampleLine>
          ))}
        </View>
      );
    case 'mistakes':
      return (
        <>
          <SectionTitle text={t('reference.mistakes')} />
          {block.rows.map((row, place) => (
            <Mistake key={place} {...row} />
          ))}
        </>
      );
    case 'quiz':
      return (
        <>
          <SectionTitle text={t('quiz.title')} />
          {block.questions.map((question, place) => (
            <QuestionCard
              key={place}
              article={article}
              question={question}
              number={place + 1}
              // Whoever answers the last question has read the article.
              onAnswered={
                place === block.questions.length - 1
                  ? () => {
                      saveRecords((db) => markArticle(db, article, true));
                    }
                  : undefined
              }
            />
          ))}
        </>
      );
  }
});
