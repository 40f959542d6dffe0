import type { ReactElement } from 'react';

import type { Lemma } from '@/core/dictionary/model';
import type { Analysis } from '@/core/dictionary/search/readings';

import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';
import { describeForm } from './describe-form';
import { citationForm, classMark, feminineMark } from './notation';

/** A headword with its feminine and its class. */
export function WordTitle({ lemma, aside = '' }: { lemma: Lemma; aside?: string }): ReactElement {
  return (
    <Text className="shrink text-lg font-semibold text-ink">
      {citationForm(lemma)}
      {lemma.feminine !== null && (
        <Text className="font-normal text-muted">{feminineMark(lemma)}</Text>
      )}
      <Text className="text-sm font-normal italic text-muted">{`  ${classMark(lemma)}`}</Text>
      {aside !== '' && <Text className="text-xs font-normal text-muted">{`  ${aside}`}</Text>}
    </Text>
  );
}

export function FormLine({ lemma, via }: { lemma: Lemma; via: Analysis }): ReactElement {
  const t = useText();
  const line = `${via.form} · ${describeForm(via, lemma, t)}`;
  // A list of subjects may then break at a slash.
  return (
    <Text className="text-sm text-link">
      {useIsCramped() ? line.replaceAll('/', '/\u200b') : line}
    </Text>
  );
}

export function Gloss({ lemma, lines }: { lemma: Lemma; lines?: number }): ReactElement {
  const t = useText();
  const mark = lemma.glossMatched ? t('sources.matchedMark') : '';
  return (
    <Text numberOfLines={lines} className="text-sm text-muted">
      {lemma.gloss === '' ? t('search.noMeaning') : mark + lemma.gloss}
    </Text>
  );
}

interface WordRowProps {
  lemma: Lemma;
  via?: Analysis | null;
  /** Shown in place of the headword. */
  collocation?: string | null;
  /** A small note after the word's class. */
  aside?: string;
  isChosen?: boolean;
  onPress: () => void;
  onPressIn?: () => void;
  /** A second way on, at the row's end. */
  action?: { label: string; onPressIn: () => void; onPress: () => void };
}

export function WordRow({
  lemma,
  via = null,
  collocation = null,
  aside,
  isChosen = false,
  action,
  ...press
}: WordRowProps): ReactElement {
  return (
    <View
      className={`-mt-px flex-row items-center border-t border-rule ${isChosen ? 'bg-tint' : ''}`}
    >
      <Touchable role="link" className="flow flex-1 px-4 py-2" {...press}>
        {collocation === null ? (
          <WordTitle lemma={lemma} aside={aside} />
        ) : (
          <Text className="text-lg text-ink">{collocation}</Text>
        )}
        <Gloss lemma={lemma} lines={1} />
        {via !== null && <FormLine lemma={lemma} via={via} />}
      </Touchable>
      {action !== undefined && (
        <Touchable
          className="justify-center pr-3"
          onPressIn={action.onPressIn}
          onPress={action.onPress}
        >
          <Text
            className={`overflow-hidden rounded-chip px-2.5 py-1 text-sm text-link ${isChosen ? 'bg-card' : 'bg-tint'}`}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
