import type { ReactElement } from 'react';

import { lemmaId } from '@/core/dictionary/model';
import type { GlossedSegment } from '@/core/dictionary/search/word-by-word';

import { Card, Heading } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { describeForm } from '../words/describe-form';
import { citationForm, classMark } from '../words/notation';
import { Gloss } from '../words/word-row';

export function WordByWord({ segments }: { segments: GlossedSegment[] }): ReactElement {
  const t = useText();
  return (
    <>
      <Heading>{t('search.wordByWord')}</Heading>
      <Card className="flow mb-2">
        {segments.map(({ text, readings }, place) => (
          <View key={place} className="-mt-px flex-row flex-wrap gap-x-3 border-t border-rule px-4">
            <Text className="min-w-[30%] max-w-full py-2 text-base font-semibold text-link">
              {text}
            </Text>
            <View className="flow grow basis-1/2">
              {readings.length === 0 && (
                <Text className="py-2.5 text-sm text-muted">{t('search.unknownWord')}</Text>
              )}
              {readings.map(({ lemma, via, collocation = null }) => (
                <Touchable
                  key={collocation ?? lemmaId(lemma)}
                  role="link"
                  className="flow py-2"
                  onPress={() => {
                    openEntry(lemma.headword, via?.form);
                  }}
                >
                  <Text className="text-base text-ink">
                    {collocation ?? citationForm(lemma)}
                    {collocation === null && (
                      <Text className="text-xs text-muted">{`  ${classMark(lemma)} ${via === null ? '' : describeForm(via, lemma, t)}`}</Text>
                    )}
                  </Text>
                  <Gloss lemma={lemma} lines={1} />
                </Touchable>
              ))}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
