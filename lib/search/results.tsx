import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';

import { LONGEST_QUERY } from '@/core/dictionary/search/search';
import type { SearchResult } from '@/core/dictionary/search/search';

import { Notice } from '../components/notice';
import { Card, Heading, Row } from '../components/surfaces';
import { TermLinks } from '../encyclopedia/term-links';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { ArticleLinks } from '../reference/article-links';
import { linkTo, openTranslation } from '../shell/links';
import { SentenceList } from '../words/sentence-list';
import type { Answer } from './answers';
import { HitRow, remember, usePreparedHit } from './hit-row';
import { useLiveSearch } from './live-search';
import { LeadingSuggestions } from './suggestions';
import { WordByWord } from './word-by-word';

interface ResultProps {
  result: SearchResult;
}

function TranslateThis(): ReactElement {
  const t = useText();
  const translate = (): void => linkTo('/translate', { text: useLiveSearch.getState().query })();
  return (
    <Card className="mb-2">
      <Row icon="translate" title={t('search.translateThis')} onPress={translate} />
    </Card>
  );
}

function HeadwordRow({ result: { headword, hits } }: ResultProps): ReactElement | null {
  const t = useText();
  if (headword === null) return null;
  const { language, text, pinyin } = headword;
  const open = (): void => {
    remember(text, hits.find(({ equivalent }) => equivalent !== null)?.lemma.headword ?? '');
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

function ReadingLinks({ result: { terms, articles } }: ResultProps): ReactElement {
  const t = useText();
  return (
    <>
      <TermLinks terms={terms} />
      <ArticleLinks title={t('reference.title')} articles={articles} />
    </>
  );
}

function Sentences({ result: { sentences, sentenceText } }: ResultProps): ReactElement | null {
  const t = useText();
  if (sentences.length === 0) return null;
  return (
    <>
      <Heading>{t('search.sentences')}</Heading>
      <Card className="px-4 py-2">
        <SentenceList sentences={sentences} matched={[sentenceText.toLowerCase()]} />
      </Card>
    </>
  );
}

function isEmpty({ hits, gloss, sentences, articles, terms }: SearchResult): boolean {
  return [hits, gloss, sentences, articles, terms].every(({ length }) => length === 0);
}

/** `hasPane`: a tap shows the entry beside the list. */
export function Results({ start, hasPane }: { start: Answer; hasPane: boolean }): ReactElement {
  const t = useText();
  const whole = useLiveSearch((state) => state.settled);
  // The rest is drawn in the background, where the next keystroke can interrupt it.
  const settled = useDeferredValue(whole) === whole ? whole : null;
  const result = settled ?? start;
  const { hits, gloss, truncated, wordsLead } = result;
  const chosen = useLiveSearch((state) => state.chosen) ?? (hasPane ? 0 : null);
  usePreparedHit(hasPane ? undefined : settled?.hits[0]);
  const isForeignFirst = hits[0]?.match === 'equivalent';
  return (
    <>
      {truncated && (
        <Text className="py-2 text-sm text-hint">
          {t('search.truncated', { limit: LONGEST_QUERY })}
        </Text>
      )}
      {!wordsLead && <LeadingSuggestions result={result} />}
      {isEmpty(result) && (
        <Notice
          icon="text-search"
          title={t('search.noResults')}
          detail={t('search.noResultsHint')}
        />
      )}
      {!wordsLead && <ReadingLinks result={result} />}
      {gloss.length > 0 && <WordByWord segments={gloss} />}
      {isForeignFirst && <HeadwordRow result={result} />}
      <Card className="flow mb-2">
        {hits.map((hit, place) => (
          // Rows are keyed by place so that a keystroke rewrites them, which is faster than replacing them.
          <HitRow
            key={place}
            hit={hit}
            place={place}
            isChosen={place === chosen}
            hasPane={hasPane}
          />
        ))}
      </Card>
      {settled !== null && (
        <>
          {!isForeignFirst && <HeadwordRow result={result} />}
          {wordsLead ? <ReadingLinks result={settled} /> : <TranslateThis />}
          <Sentences result={settled} />
        </>
      )}
    </>
  );
}
