import { Fragment } from 'react';
import type { ReactElement } from 'react';

import { groupBy } from '@/core/collections';
import type { Entry } from '@/core/dictionary/entry';
import type { RelationKind } from '@/core/dictionary/model';
import { readRelated } from '@/core/dictionary/related';

import { Chip } from '../components/buttons';
import { Notice, ReadError } from '../components/notice';
import { Heading } from '../components/surfaces';
import { useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { SourceLine } from '../words/source-line';

const KINDS: RelationKind[] = ['synonym', 'antonym', 'base', 'derivative', 'associated', 'phrase'];
const MOST_OF_A_KIND = 40;

export function RelatedTab({ entry }: { entry: Entry }): ReactElement {
  const t = useText();
  const { value: relations, error } = usePackQuery(readRelated, entry);
  const shown = useGradualCount(relations, 10);
  const byKind = groupBy(relations ?? [], ({ kind }) => kind);
  return (
    <>
      <ReadError error={error} />
      {relations?.length === 0 && (
        <Notice icon="book-remove-outline" title={t('entry.empty.related')} />
      )}
      {KINDS.map((kind) => {
        const group = byKind.get(kind)?.slice(0, Math.min(shown, MOST_OF_A_KIND));
        if (group === undefined) return null;
        return (
          <Fragment key={kind}>
            <Heading>{t(`relations.${kind}`)}</Heading>
            <View className="-mt-2 flex-row flex-wrap gap-x-2">
              {group.map(({ word, affix = '', meaning }) => (
                <Chip
                  key={word}
                  label={word}
                  detail={`${affix} ${meaning}`.trim()}
                  onPress={() => {
                    openEntry(word);
                  }}
                />
              ))}
            </View>
            <View className="items-end border-b border-rule pb-2">
              <SourceLine source={group.map(({ source }) => source)} />
            </View>
          </Fragment>
        );
      })}
    </>
  );
}
