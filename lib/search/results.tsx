import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { LONGEST_QUERY } from '@/core/dictionary/search/search';
import type { ForeignHeadword, SearchResult } from '@/core/dictionary/search/search';

import { Chip } from '../components/buttons';
import { Notice } from '../components/notice';
import { Card, Heading, Row } from '../components/surfaces';
import { TermLinks } from '../encyclopedia/term-links';
import { useGradualCount } from '../hooks/use-gradual';
import { Text } from '../platform/primitives';
import { ArticleLinks } from '../reference/article-links';
import { linkTo, openTranslation } from '../shell/links';
import { SentenceList } from '../words/sentence-list';
import { HitRow, remember } from './hit-row';
import { useLiveSearch } from './live-search';
import { WordByWord } from './word-by-word';

/** The rows that fit above a keyboard, with some to spare. */
const FIRST_ROWS = 7;

interface ResultsProps {
  result: SearchResult;
  onPick: (query: string) => void;
}

function Suggestions({ result, onPick }: ResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="items-center gap-2"
    >
      <Text className="text-sm text-muted">{t('search.didYouMean')}</Text>
      {result.suggestions.map((word, place) => (
        <Chip
          key={place}
          label={word}
          onPress={() => {
            onPick(word);
          }}
        />
      ))}
    </ScrollView>
  );
}

function TranslateThis(): ReactElement {
  const { t } = useTranslation();
  const translate = (): void => linkTo('/translate', { text: useLiveSearch.getState().query })();
  return (
    <Card className="mb-2">
      <Row icon="translate" title={t('search.translateThis')} onPress={translate} />
    </Card>
  );
}

function HeadwordRow({
  headword,
  result,
}: {
  headword: ForeignHeadword;
  result: SearchResult;
}): ReactElement {
  const { t } = useTranslation();
  const { language, text, pinyin } = headword;
  const open = (): void => {
    remember(text, result.hits.find(({ equivalent }) => equivalent !== null)?.lemma.headword ?? '');
    openTranslation(text);
  };
  return (
    <Card className="mb-2">
      <Row
        icon="swap-horizontal"
        title={pinyin === null ? text : `${text}  ${pinyin}`}
        value={t(`search.headwordPage.${language}`)}
        onPress={open}
      />
    </Card>
  );
}

export const Results = memo(function Results({ result, onPick }: ResultsProps): ReactElement {
  const { t } = useTranslation();
  const {
    hits,
    headword,
    suggestions,
    gloss,
    sentences,
    sentenceText,
    articles,
    terms,
    truncated,
  } = result;
  const shown = useGradualCount(result, FIRST_ROWS);
  const best = hits[0];
  const isAnswered = best?.match === 'accentBlind' || best?.match === 'equivalent';
  const headwordRow = headword !== null && <HeadwordRow headword={headword} result={result} />;
  const isForeignFirst = best?.match === 'equivalent';
  // A grammar term is seldom a word too, so its article leads unless a word matched.
  const articlesLead = best?.match !== 'exact' && best?.match !== 'prefix' && !isAnswered;
  // Slang that the dictionary does not explain is answered by the encyclopedia.
  const termsLead =
    best === undefined || best.lemma.band === null || best.match === 'equivalentPrefix';
  const isEmpty =
    hits.length + gloss.length + sentences.length + articles.length + terms.length === 0;
  return (
    <>
      {truncated && (
        <Text className="py-2 text-sm text-hint">
          {t('search.truncated', { limit: LONGEST_QUERY })}
        </Text>
      )}
      {suggestions.length > 0 && !isAnswered && <Suggestions result={result} onPick={onPick} />}
      {isEmpty && (
        <Notice
          icon="text-search"
          title={t('search.noResults')}
          detail={t('search.noResultsHint')}
        />
      )}
      {articlesLead && <ArticleLinks title={t('reference.title')} articles={articles} />}
      {termsLead && <TermLinks terms={terms} />}
      {gloss.length > 0 && <WordByWord segments={gloss.slice(0, shown)} />}
      {(hits.length === 0 || gloss.length > 0) && shown === Infinity && <TranslateThis />}
      {isForeignFirst && headwordRow}
      <Card className="mb-2">
        {hits.slice(0, shown).map((hit, place) => (
          // Rows are keyed by place so that a keystroke rewrites them, which is faster than replacing them.
          <HitRow key={place} hit={hit} />
        ))}
      </Card>
      {shown === Infinity && (
        <>
          {!isForeignFirst && headwordRow}
          {!articlesLead && <ArticleLinks title={t('reference.title')} articles={articles} />}
          {!termsLead && <TermLinks terms={terms} />}
          {sentences.length > 0 && (
            <>
              <Heading>{t('search.sentences')}</Heading>
              <Card className="px-4 py-2">
                <SentenceList sentences={sentences} matched={[sentenceText.toLowerCase()]} />
              </Card>
            </>
          )}
        </>
      )}
    </>
  );
});
