import { useState } from 'react';
import type { ReactElement } from 'react';

import { plainText } from '@/core/reference/model';
import type { Question } from '@/core/reference/model';
import { judge } from '@/core/reference/quiz';

import { Button } from '../components/buttons';
import { Option } from '../components/option';
import { SpanishKeys } from '../components/spanish-keys';
import { TextField } from '../components/text-field';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { saveRecords } from '../storage/user-database';
import { recordAnswer } from './progress';
import { Rich } from './rich-text';

function GapField({ onAnswer }: { onAnswer: (text: string) => void }): ReactElement {
  const t = useText();
  const [text, setText] = useState('');
  const submit = (): void => {
    if (text.trim() !== '') onAnswer(text);
  };
  return (
    <>
      <View className="flex-row gap-2">
        <TextField
          label={t('quiz.answerField')}
          className="rounded-card border border-rule bg-well px-3 text-[16px]"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
        <Button label={t('quiz.check')} disabled={text.trim() === ''} onPress={submit} />
      </View>
      <SpanishKeys onKey={(key) => setText(text + key)} />
    </>
  );
}

interface QuestionCardProps {
  article: string;
  question: Question;
  number: number;
  onAnswered?: () => void;
}

export function QuestionCard({
  article,
  question,
  number,
  onAnswered,
}: QuestionCardProps): ReactElement {
  const t = useText();
  const { prompt, options, answers, explanation } = question;
  const [given, setGiven] = useState<string | null>(null);
  const verdict = given === null ? null : judge(question, given);
  const answer = (text: string): void => {
    setGiven(text);
    saveRecords((db) =>
      recordAnswer(db, { article, prompt: plainText(prompt) }, judge(question, text) === 'right'),
    );
    onAnswered?.();
  };
  return (
    <View
      role="group"
      aria-label={t('quiz.question', { number })}
      className="gap-2 rounded-card border border-rule bg-card p-3"
    >
      <Text className="text-base text-ink">
        <Text className="font-semibold text-link">{`${number}  `}</Text>
        <Rich text={prompt} />
      </Text>
      {options.map((option) => (
        <Option
          key={option}
          label={option}
          given={given}
          isRight={answers.includes(option)}
          onPress={() => {
            answer(option);
          }}
        />
      ))}
      {options.length === 0 && given === null && <GapField onAnswer={answer} />}
      {verdict !== null && (
        <View role="status" className="gap-1">
          <Text
            className={`text-base font-semibold ${verdict === 'right' ? 'text-correct' : 'text-wrong'}`}
          >
            {t(`quiz.verdicts.${verdict}`)}
          </Text>
          {options.length === 0 && (
            <Text className="text-base text-ink">
              {verdict !== 'right' && <Text className="text-wrong line-through">{given}</Text>}
              {`${verdict === 'right' ? '' : '  →  '}${answers.join(' / ')}`}
            </Text>
          )}
          <Text className="text-sm text-ink">
            <Rich text={explanation} />
          </Text>
          {verdict !== 'right' && (
            <Button
              quiet
              label={t('quiz.tryAgain')}
              onPress={() => {
                setGiven(null);
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}
