import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { Pack } from '@/core/dictionary/pack';
import { readFrequentWords } from '@/core/papers/frequency';
import type { FrequentWord } from '@/core/papers/frequency';
import { readPaper } from '@/core/papers/papers';
import type { Paper } from '@/core/papers/papers';

import { SpanishText } from '../bubble/spanish-text';
import { Icon } from '../components/icon';
import { Notice, ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Badge, Card } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { IsFirstDraft, useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { SourceLine } from '../words/source-line';
import { FrequentWords } from './frequent-words';

type Page = Paper & { words: FrequentWord[] };

async function readPage(packs: Pack[], id: string): Promise<Page | null> {
  const [paper, words] = await Promise.all([readPaper(packs, id), readFrequentWords(packs, id)]);
  return paper === null ? null : { ...paper, words };
}

interface FoldProps {
  title: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A closed part is not drawn, which keeps a long paper quick and its answers out of sight. */
function Fold({ title, startsOpen = false, children }: FoldProps): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <Card className="mt-2">
      <Touchable
        aria-expanded={isOpen}
        className="flex-row items-center gap-2 px-4 py-3"
        onPress={() => {
          setOpen(!isOpen);
        }}
      >
        <Text className="flex-1 text-base font-semibold text-ink">{title}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isOpen && <View className="gap-4 px-4 pb-4">{children}</View>}
    </Card>
  );
}

const FIRST_PARAGRAPHS = 8;

function Paragraphs({ texts, bold }: { texts: string[]; bold: string[] }): ReactElement {
  // By its text, since the list is read again whenever a pack arrives.
  const drawn = useGradualCount(texts[0], FIRST_PARAGRAPHS);
  return (
    <IsFirstDraft value={drawn !== Infinity}>
      {texts.slice(0, drawn).map((text, index) => (
        <Text key={index} className="text-base leading-7 text-ink">
          <SpanishText text={text} bold={bold} />
        </Text>
      ))}
    </IsFirstDraft>
  );
}

function PaperPage({
  page: { title, year, kind, source, sections, words },
}: {
  page: Page;
}): ReactElement {
  const t = useText();
  const forms = words.flatMap((word) => word.forms);
  return (
    <Scroller>
      <View className="gap-1 px-1 pb-1">
        <Text role="heading" className="text-2xl font-bold text-ink">
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge>{t(`papers.kinds.${kind}`)}</Badge>
          <Text className="text-xs text-muted">{t('papers.year', { year })}</Text>
          <SourceLine source={source} />
        </View>
        <Text className="text-sm text-muted">{t('papers.hint')}</Text>
      </View>
      <Fold title={t('papers.frequentWords')}>
        <FrequentWords words={words} />
      </Fold>
      {sections.map((section, place) => (
        <Fold key={place} title={section.title} startsOpen={place === 0}>
          <Paragraphs texts={section.paragraphs} bold={forms} />
        </Fold>
      ))}
    </Scroller>
  );
}

export function PaperScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: page, error } = usePackQuery(readPage, id);
  return (
    <Screen>
      <ReadError error={error} />
      {page === null ? (
        <Notice icon="link-off" title={t('common.noPage')} />
      ) : (
        page !== undefined && <PaperPage key={page.id} page={page} />
      )}
    </Screen>
  );
}
