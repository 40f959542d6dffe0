import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { readTerm } from '@/core/encyclopedia/terms';
import type { TermSummary } from '@/core/encyclopedia/terms';

import { Card, Heading, Row } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { labelMark } from '../words/notation';

export function TermRow({
  summary: { term, gloss, labels },
}: {
  summary: TermSummary;
}): ReactElement {
  const t = useText();
  return (
    <Row
      title={term}
      detail={[gloss, ...labels.map((label) => labelMark(label, t))].join(' ')}
      onPress={() => {
        router.push({ pathname: '/encyclopedia/[term]', params: { term } });
      }}
    />
  );
}

interface TermLinksProps {
  terms: TermSummary[];
  /** For a screen whose ground is the cards' colour. */
  outlined?: boolean;
}

export function TermLinks({ terms, outlined = false }: TermLinksProps): ReactElement | null {
  const t = useText();
  if (terms.length === 0) return null;
  return (
    <>
      <Heading>{t('encyclopedia.title')}</Heading>
      <Card className={`mb-2 ${outlined ? 'border border-rule' : ''}`}>
        {terms.map((summary) => (
          <TermRow key={summary.term} summary={summary} />
        ))}
      </Card>
    </>
  );
}

/** For an entry: the way to its word's page in the encyclopedia, if it has one. */
export function TermLink({ word }: { word: string }): ReactElement {
  const { value: term = null } = usePackQuery(readTerm, word);
  return <TermLinks outlined terms={term === null ? [] : [term]} />;
}
