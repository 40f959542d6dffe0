import type { ReactElement } from 'react';

import { readBankExamples } from '@/core/dictionary/bank-examples';
import type { Entry } from '@/core/dictionary/entry';
import { articlesAbout } from '@/core/reference/articles';

import { Notice } from '../components/notice';
import { Heading } from '../components/surfaces';
import { TermLink } from '../encyclopedia/term-links';
import { IsFirstDraft, useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { ArticleLinks } from '../reference/article-links';
import { SentenceList } from '../words/sentence-list';
import { PhraseList } from './phrase-list';
import { SectionView } from './section-view';
import type { SenseLanguage } from './sense-view';

/** The senses that fill a phone's first screen. */
const FIRST_SENSES = 3;
const BANK_EXAMPLES = 8;

interface SensesTabProps {
  entry: Entry;
  language: SenseLanguage;
  forms: string[];
}

function ChineseExtras({ entry, forms }: Omit<SensesTabProps, 'language'>): ReactElement {
  const t = useText();
  const { value: articles = [] } = usePackQuery(articlesAbout, `word:${entry.headword}`);
  const { value: sentences = [] } = usePackQuery(readBankExamples, entry, BANK_EXAMPLES);
  return (
    <>
      <TermLink word={entry.headword} />
      <ArticleLinks outlined title={t('entry.grammar')} articles={articles} />
      {sentences.length > 0 && <Heading>{t('entry.moreExamples')}</Heading>}
      <SentenceList sentences={sentences} matched={forms} />
    </>
  );
}

/** The ES–ZH, ES–ES or ES–EN tab. */
export function SensesTab({ entry, language, forms }: SensesTabProps): ReactElement {
  const t = useText();
  const limit = useGradualCount(entry.headword, FIRST_SENSES);
  const counts = entry.sections.map(
    ({ senses }) => senses.filter((sense) => sense[language] !== undefined).length,
  );
  const sensesBefore = (place: number): number =>
    counts.slice(0, place).reduce((sum, count) => sum + count, 0);
  const isEmpty = sensesBefore(counts.length) === 0;
  const hasOthers = entry.sections.some(({ senses }) => senses.length > 0);
  return (
    <IsFirstDraft value={limit !== Infinity}>
      {isEmpty && (
        <Notice
          icon="book-remove-outline"
          title={t(`entry.empty.${language}`)}
          detail={hasOthers ? t('entry.tryOtherTabs') : undefined}
        />
      )}
      {entry.sections.map(
        (section, place) =>
          counts[place] !== 0 &&
          sensesBefore(place) < limit && (
            <SectionView
              key={place}
              section={section}
              language={language}
              forms={forms}
              limit={limit - sensesBefore(place)}
            />
          ),
      )}
      {limit === Infinity && <PhraseList entry={entry} language={language} />}
      {limit === Infinity && language === 'zh' && <ChineseExtras entry={entry} forms={forms} />}
    </IsFirstDraft>
  );
}
