import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
import { usePackQuery } from '../hooks/use-query';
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

function PaperPage({
  page: { title, year, kind, source, sections, words },
}: {
  page: Page;
}): ReactElement {
  const { t } = useTranslation();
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
          {section.paragraphs.map((paragraph, index) => (
            <Text key={index} className="text-base leading-7 text-ink">
              <SpanishText text={paragraph} bold={forms} />
            </Text>
          ))}
        </Fold>
      ))}
    </Scroller>
  );
}

export function PaperScreen(): ReactElement {
  const { t } = useTranslation();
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
