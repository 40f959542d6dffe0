import { memo } from 'react';
import type { ReactElement } from 'react';

import { articlesAbout } from '@/core/reference/articles';
import type { TenseCells } from '@/core/spanish/conjugation/table';
import { finiteSlot, SIX_PERSONS } from '@/core/spanish/slots';
import type { Person, Tense } from '@/core/spanish/slots';

import { Icon } from '../components/icon';
import { Card } from '../components/surfaces';
import { showToast } from '../components/toast';
import { Touchable } from '../components/touchable';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { packManager } from '../packs/packs';
import { Text, View } from '../platform/primitives';
import { openArticle } from '../shell/links';
import { subjectOf } from '../words/describe-form';
import { FormCell } from './form-cell';

/** The six persons, with vos in the place of tú on request. */
function personsFor(showsVos: boolean): Person[] {
  return SIX_PERSONS.map((person) => (person === 2 && showsVos ? 'vos' : person));
}

interface TenseCardProps {
  tense: Tense;
  cells: TenseCells;
  showsVos: boolean;
  /** The slots of the searched form. */
  current: readonly string[];
  /** Of its cells. On a tablet they are stacks, and the tense is one row of the grid. */
  layout: 'row' | 'list' | 'stack';
}

export const TenseCard = memo(function TenseCard({
  tense,
  cells,
  showsVos,
  current,
  layout,
}: TenseCardProps): ReactElement {
  const isGrid = layout === 'stack';
  const t = useText();
  const language = useLanguage();
  const explain = async (): Promise<void> => {
    const [article] = await articlesAbout(
      packManager.store.getState().packs,
      `tense:${tense}`,
    ).catch(() => []);
    if (article === undefined) showToast(t('common.readFailed'));
    else openArticle(article.id);
  };
  const persons = personsFor(showsVos).filter(
    (person) => isGrid || person !== 1 || !tense.startsWith('imperative'),
  );
  return (
    <Card className="mb-2 pb-1">
      <Touchable
        role="link"
        className="mb-1 flex-row items-center gap-2 border-b border-rule px-4 py-2"
        onPress={() => void explain()}
      >
        <View className={`flex-1 ${isGrid ? 'flex-row items-baseline gap-3' : ''}`}>
          <Text className="text-base font-semibold text-ink">{t(`tenses.${tense}`)}</Text>
          {language !== 'es' && (
            <Text className="text-xs text-muted">{t(`tenses.${tense}`, { lng: 'es' })}</Text>
          )}
        </View>
        <Icon name="help-circle-outline" size={20} />
      </Touchable>
      <View className={isGrid ? 'flex-row px-2' : ''}>
        {persons.map((person) => (
          <FormCell
            key={person}
            label={subjectOf(tense, person)}
            cell={cells[person]}
            layout={layout}
            isCurrent={current.includes(finiteSlot(tense, person))}
          />
        ))}
      </View>
    </Card>
  );
});
