import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Pack } from '@/core/dictionary/pack';
import { readVerb } from '@/core/dictionary/verbs';
import type { ConjugationTable } from '@/core/spanish/conjugation/table';
import { SIX_PERSONS } from '@/core/spanish/slots';
import type { Tense } from '@/core/spanish/slots';

import { Touchable } from '../components/touchable';
import { FormCell } from '../conjugation/form-cell';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openConjugation } from '../shell/links';
import { subjectOf } from '../words/describe-form';

/** Widths in pixels, for telling how many verbs fit side by side. */
const MARGINS = 34;
const SUBJECT_WIDTH = 68;
const LETTER_WIDTH = 8.4;
const CELL_PADDING = 16;

async function readTables(packs: Pack[], infinitives: string[]): Promise<ConjugationTable[]> {
  const verbs = await Promise.all(infinitives.map((infinitive) => readVerb(packs, infinitive)));
  return verbs.flatMap((verb) => verb?.table(verb.askedPronominal) ?? []);
}

interface GridProps {
  tables: ConjugationTable[];
  tense: Tense;
  /** With none, each subject goes above its form. */
  subjectWidth: number;
}

function Grid({ tables, tense, subjectWidth }: GridProps): ReactElement {
  const persons = SIX_PERSONS.filter((person) => person !== 1 || !tense.startsWith('imperative'));
  return (
    <>
      <View className="flex-row bg-well" style={{ paddingLeft: subjectWidth }}>
        {tables.map(({ infinitive }) => (
          <Touchable
            key={infinitive}
            role="link"
            className="flex-1 justify-center px-2"
            onPress={() => {
              openConjugation(infinitive);
            }}
          >
            <Text className="text-base font-semibold text-link">{infinitive}</Text>
          </Touchable>
        ))}
      </View>
      {persons.map((person) => (
        <View key={person} className="flex-row items-center border-t border-rule">
          {subjectWidth > 0 && (
            <Text className="pl-2 text-xs text-muted" style={{ width: subjectWidth }}>
              {subjectOf(tense, person).replace(/\/.*\//, '/\u200b')}
            </Text>
          )}
          {tables.map(({ infinitive, tenses }) => (
            <FormCell
              key={infinitive}
              label={subjectOf(tense, person)}
              cell={tenses[tense][person]}
              layout={subjectWidth > 0 ? 'bare' : 'stack'}
            />
          ))}
        </View>
      ))}
    </>
  );
}

/** A few verbs in one tense, from the conjugator. Verbs whose forms would not fit go below. */
export function VerbTable({ verbs, tense }: { verbs: string[]; tense: Tense }): ReactElement {
  const t = useText();
  const { width, fontScale } = useWindowDimensions();
  const { value: tables = [] } = usePackQuery(readTables, verbs);
  const words = tables
    .flatMap(({ tenses }) => Object.values(tenses[tense]).flat())
    .flatMap(({ text }) => text.split(' '));
  const columnWidth =
    CELL_PADDING + LETTER_WIDTH * fontScale * Math.max(1, ...words.map(({ length }) => length));
  const subjectWidth = SUBJECT_WIDTH * fontScale;
  const fitting = Math.floor((width - MARGINS - subjectWidth) / columnWidth);
  const columns = Math.max(1, fitting);
  return (
    <View className="overflow-hidden rounded-card border border-rule">
      <Text className="bg-well px-2 pt-2 text-xs text-muted">{t(`tenses.${tense}`)}</Text>
      {tables.map(
        (table, place) =>
          place % columns === 0 && (
            <Grid
              key={table.infinitive}
              tables={tables.slice(place, place + columns)}
              tense={tense}
              subjectWidth={fitting > 0 ? subjectWidth : 0}
            />
          ),
      )}
    </View>
  );
}
