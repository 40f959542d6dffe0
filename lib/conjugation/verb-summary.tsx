import type { ReactElement, ReactNode } from 'react';

import type { Lemma } from '@/core/dictionary/model';
import { cellsOf, isDefective, reasonsIn } from '@/core/spanish/conjugation/table';
import type { ConjugationTable } from '@/core/spanish/conjugation/table';

import { Icon } from '../components/icon';
import { Card } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { TextLink } from '../platform/tab-stops';
import { openArticle, openEntry } from '../shell/links';
import { useFittingSize } from '../theme/large-text';
import { Gloss } from '../words/word-row';
import { FormCell } from './form-cell';
import { ReasonLines } from './reasons';

interface VerbSummaryProps {
  lemma: Lemma;
  table: ConjugationTable;
  current: readonly string[];
  isCramped: boolean;
  children: ReactNode;
}

export function VerbSummary({
  lemma,
  table,
  current,
  isCramped,
  children,
}: VerbSummaryProps): ReactElement {
  const t = useText();
  const size = useFittingSize(table.infinitive, 'text-2xl', 84);
  const reasons = reasonsIn(cellsOf(table));
  const hasTwoStems = table.tenses['indicative.present'][2].length > 1;
  return (
    <Card className="pb-1">
      <Touchable
        role="link"
        className="flex-row items-center gap-2 px-4 py-3"
        onPress={() => {
          openEntry(lemma.headword);
        }}
      >
        <View className="flex-1">
          <Text className={`font-bold text-ink ${size}`}>{table.infinitive}</Text>
          <Gloss lemma={lemma} lines={2} />
        </View>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      <View className={`border-y border-rule py-1 ${isCramped ? '' : 'flex-row px-2'}`}>
        {(['gerund', 'participle'] as const).map((slot) => (
          <FormCell
            key={slot}
            label={t(`slots.${slot}`)}
            cell={table[slot]}
            layout={isCramped ? 'list' : 'stack'}
            isCurrent={current.some((each) => each.startsWith(slot))}
          />
        ))}
      </View>
      <View className="gap-1 px-4 pt-3">
        {reasons.length === 0 && (
          <Text className="text-sm text-correct">{t('conjugation.regular')}</Text>
        )}
        <ReasonLines reasons={reasons} />
        {table.participle.length > 1 && (
          <Text className="text-sm text-muted">{t('conjugation.twoParticiples')}</Text>
        )}
        {hasTwoStems && <Text className="text-sm text-muted">{t('conjugation.twoStems')}</Text>}
        {isDefective(table) && (
          <TextLink
            className="text-sm text-muted underline"
            onPress={() => {
              openArticle('defective-verbs');
            }}
          >
            {t('conjugation.defective')}
          </TextLink>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>
      </View>
    </Card>
  );
}
