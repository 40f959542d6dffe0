import { useState } from 'react';
import type { ReactElement } from 'react';

import { groupBy } from '@/core/collections';
import type { Pack } from '@/core/dictionary/pack';
import { readArticle } from '@/core/reference/articles';
import { plainText } from '@/core/reference/model';
import type { Article, Question } from '@/core/reference/model';

import { IconButton } from '../components/buttons';
import { Notice, ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Heading } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { openArticle } from '../shell/links';
import { useRecords } from '../storage/user-database';
import { readMissed } from './progress';
import type { QuestionKey } from './progress';
import { QuestionCard } from './question-card';

async function readQuestions(
  packs: Pack[],
  missed: QuestionKey[],
): Promise<{ article: Article; questions: Question[] }[]> {
  const groups = await Promise.all(
    Array.from(
      groupBy(missed, ({ article }) => article),
      async ([id, keys]) => {
        const article = await readArticle(packs, id);
        const questions = (article?.blocks ?? [])
          .flatMap((block) => (block.type === 'quiz' ? block.questions : []))
          .filter(({ prompt }) => keys.some((key) => key.prompt === plainText(prompt)));
        return article === null || questions.length === 0 ? [] : [{ article, questions }];
      },
    ),
  );
  return groups.flat();
}

function MissedList({ missed }: { missed: QuestionKey[] }): ReactElement {
  const t = useText();
  const language = useLanguage();
  // A question answered rightly stays until the next visit, so that its explanation can be read.
  const [atOpening] = useState(missed);
  const { value: groups, error } = usePackQuery(readQuestions, atOpening);
  return (
    <Scroller>
      <ReadError error={error} />
      {groups?.length === 0 && (
        <Notice
          icon="check-circle-outline"
          title={t('quiz.noneMissed')}
          detail={t('quiz.noneMissedHint')}
        />
      )}
      {groups?.map(({ article, questions }) => (
        <View key={article.id}>
          <Heading
            action={
              <IconButton
                icon="book-open-variant"
                size={20}
                label={t('quiz.reread')}
                onPress={() => {
                  openArticle(article.id);
                }}
              />
            }
          >
            {article.title[language]}
          </Heading>
          <View className="gap-2">
            {questions.map((question, place) => (
              <QuestionCard
                key={place}
                article={article.id}
                question={question}
                number={place + 1}
              />
            ))}
          </View>
        </View>
      ))}
    </Scroller>
  );
}

export function MissedScreen(): ReactElement {
  const t = useText();
  const missed = useRecords(readMissed);
  return (
    <Screen title={t('quiz.missed')}>
      {missed !== undefined && <MissedList missed={missed} />}
    </Screen>
  );
}
