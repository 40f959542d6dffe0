import { Fragment } from 'react';
import type { ReactElement } from 'react';

import { groupBy } from '@/core/collections';
import type { EntrySection } from '@/core/dictionary/entry';
import type { Sense } from '@/core/dictionary/model';

import { SpanishText } from '../bubble/spanish-text';
import { showToast } from '../components/toast';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { useCredit } from '../packs/packs';
import { Text, View } from '../platform/primitives';
import { slotName } from '../words/describe-form';
import { ExampleLine } from '../words/example';
import { className, classMark } from '../words/notation';
import { SourceLine } from '../words/source-line';
import { SenseView } from './sense-view';
import type { SenseLanguage } from './sense-view';

function ClassLine({ section: { lemma, forms = [] } }: { section: EntrySection }): ReactElement {
  const t = useText();
  const shownForms = forms.filter(({ slot, text }) => slot !== 'superlative' || text.endsWith('o'));
  const inflections = Array.from(
    groupBy(shownForms, ({ slot }) => slot),
    ([slot, group]) => `${slotName(slot, t)} ${group.map(({ text }) => text).join(' / ')}`,
  );
  if (lemma.pos === 'unclassed')
    return <Text className="pt-3 text-sm text-muted">{t('classes.unclassed')}</Text>;
  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        aria-label={className(lemma, t)}
        className="min-w-11 justify-center"
        onPress={() => {
          showToast(`${classMark(lemma)} ${className(lemma, t)}`);
        }}
      >
        <Text className="overflow-hidden rounded-chip bg-tint px-2 py-0.5 text-center text-base font-semibold italic text-link">
          {classMark(lemma)}
        </Text>
      </Touchable>
      <Text className="flex-1 text-sm text-muted">{inflections.join('  ·  ')}</Text>
    </View>
  );
}

function Aside({ title, children }: { title: string; children: ReactElement }): ReactElement {
  return (
    <View className="mt-3 gap-0.5 rounded-card bg-well p-3">
      <Text className="text-xs font-semibold text-link">{title}</Text>
      {children}
    </View>
  );
}

/** Open dictionaries often leave a regional or rare sense unlabelled. */
function AddedSenses({ to, first }: { to: Sense | undefined; first: Sense }): ReactElement | null {
  const t = useText();
  const followsOurs = useCredit(to?.source ?? '')?.origin === 'model';
  const isImported = useCredit(first.source)?.origin === 'people';
  if (!followsOurs || !isImported) return null;
  return <Text className="pt-2 text-xs text-hint">{t('entry.addedSenses')}</Text>;
}

interface SectionViewProps {
  section: EntrySection;
  language: SenseLanguage;
  forms: readonly string[];
  /** How many senses to draw for now. */
  limit: number;
}

/** One lemma's senses in one language, each run of them above its source. */
export function SectionView({ section, language, forms, limit }: SectionViewProps): ReactElement {
  const t = useText();
  const { note, etymology, examples = [] } = section;
  const senses = section.senses.filter((sense) => sense[language] !== undefined);
  const firstAdded = senses.findIndex(({ source }) => source !== senses[0]?.source);
  const isWhole = limit >= senses.length;
  return (
    <View className="flow border-b border-rule pb-3 pt-1">
      <ClassLine section={section} />
      {senses.slice(0, limit).map((sense, place) => (
        <Fragment key={place}>
          {place === firstAdded && <AddedSenses to={senses[0]} first={sense} />}
          <SenseView sense={sense} number={place + 1} language={language} forms={forms} />
          {sense.source !== senses[place + 1]?.source && (
            <View className="items-end pt-1">
              <SourceLine source={sense.source} />
            </View>
          )}
        </Fragment>
      ))}
      {isWhole && language === 'zh' && note !== undefined && (
        <Aside title={t('entry.note')}>
          <Text className="text-sm text-ink">
            <SpanishText text={note.text} />
          </Text>
        </Aside>
      )}
      {isWhole && language === 'en' && examples.length > 0 && (
        <Aside title={t('entry.examples')}>
          <>
            {examples.map(({ es, en, source, credit }) => (
              <ExampleLine
                key={es}
                es={es}
                bold={forms}
                translation={en}
                footer={<SourceLine source={source} author={credit} />}
              />
            ))}
          </>
        </Aside>
      )}
      {isWhole && language === 'en' && etymology !== undefined && (
        <Aside title={t('entry.etymology')}>
          <>
            <Text className="text-sm text-ink">{etymology.text}</Text>
            <SourceLine source={etymology.source} />
          </>
        </Aside>
      )}
    </View>
  );
}
