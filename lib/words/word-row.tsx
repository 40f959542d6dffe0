import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lemma } from '@/core/dictionary/model';
import type { Analysis } from '@/core/dictionary/search/readings';

import { Touchable } from '../components/touchable';
import { Text, View } from '../platform/primitives';
import { describeForm } from './describe-form';
import { citationForm, classMark, feminineMark } from './notation';

/** A headword with its feminine and its class. */
export function WordTitle({ lemma }: { lemma: Lemma }): ReactElement {
  return (
    <Text className="text-lg font-semibold text-ink">
      {citationForm(lemma)}
      <Text className="font-normal text-muted">
        {feminineMark(lemma)}
        <Text className="text-sm italic">{`  ${classMark(lemma)}`}</Text>
      </Text>
    </Text>
  );
}

export function FormLine({ lemma, via }: { lemma: Lemma; via: Analysis }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text className="text-sm text-link">{`${via.form} · ${describeForm(via, lemma, t)}`}</Text>
  );
}

export function Gloss({ lemma, lines }: { lemma: Lemma; lines?: number }): ReactElement {
  const { t } = useTranslation();
  const mark = lemma.glossMatched ? t('sources.matchedMark') : '';
  return (
    <Text numberOfLines={lines} className="text-sm text-muted">
      {lemma.gloss === '' ? t('search.noMeaning') : mark + lemma.gloss}
    </Text>
  );
}

export interface WordRowProps {
  lemma: Lemma;
  via?: Analysis | null;
  /** Shown in place of the headword. */
  collocation?: string | null;
  /** What led here: an English word, or a participle's verb. */
  aside?: string;
  onPress: () => void;
  /** A second way on, at the row's end. */
  action?: { label: string; onPress: () => void };
}

export const WordRow = memo(function WordRow({
  lemma,
  via = null,
  collocation = null,
  aside,
  onPress,
  action,
}: WordRowProps): ReactElement {
  return (
    <View className="-mt-px flex-row border-t border-rule">
      <Touchable
        role="link"
        className="flex-1 flex-row items-center gap-2 px-4 py-2"
        onPress={onPress}
      >
        <View className="flex-1">
          {collocation === null ? (
            <WordTitle lemma={lemma} />
          ) : (
            <Text className="text-lg text-ink">{collocation}</Text>
          )}
          <Gloss lemma={lemma} lines={1} />
          {via !== null && <FormLine lemma={lemma} via={via} />}
        </View>
        {aside !== undefined && <Text className="max-w-[35%] text-xs text-muted">{aside}</Text>}
      </Touchable>
      {action !== undefined && (
        <Touchable className="justify-center pr-3" onPress={action.onPress}>
          <Text className="overflow-hidden rounded-chip bg-tint px-2.5 py-1 text-sm text-link">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
});
