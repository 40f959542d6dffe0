import type { ReactElement } from 'react';

import type { Entry } from '@/core/dictionary/entry';
import { readAlternatives } from '@/core/dictionary/foreign-entry';
import { lemmaId } from '@/core/dictionary/model';

import { Icon } from '../components/icon';
import { Notice, ReadError } from '../components/notice';
import { Card } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry, openTranslation } from '../shell/links';
import { WordRow } from '../words/word-row';

/** The ZH–ES tab: the other Spanish words for each of this word's Chinese glosses. */
export function ChineseTab({ entry }: { entry: Entry }): ReactElement {
  const t = useText();
  const { value: groups, error } = usePackQuery(readAlternatives, entry);
  const shown = useGradualCount(groups, 2);
  return (
    <>
      <ReadError error={error} />
      {groups?.length === 0 && (
        <Notice icon="book-remove-outline" title={t('entry.empty.alternatives')} />
      )}
      {groups?.slice(0, shown).map(({ chinese, pinyin, words }) => (
        <View key={chinese} className="pt-2">
          <Touchable
            role="link"
            className="flex-row items-center"
            onPress={() => {
              openTranslation(chinese);
            }}
          >
            <Text className="shrink text-lg font-semibold text-link">
              {chinese}
              <Text className="text-sm font-normal text-muted">{`  ${pinyin ?? ''}`}</Text>
            </Text>
            <Icon name="chevron-right" size={20} />
          </Touchable>
          <Card className="border border-rule">
            {words.map((lemma) => (
              <WordRow
                key={lemmaId(lemma)}
                lemma={lemma}
                onPress={() => {
                  openEntry(lemma.headword);
                }}
              />
            ))}
          </Card>
        </View>
      ))}
    </>
  );
}
