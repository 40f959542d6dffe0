import type { ReactElement } from 'react';

import { sortBy } from '@/core/collections';
import type { Page } from '@/core/dictionary/entry-page';
import { lemmaId } from '@/core/dictionary/model';

import { IconButton } from '../components/buttons';
import { useText } from '../i18n/text-context';
import { HighlightButton } from '../notes/entry-notes';
import { linkTo } from '../shell/links';
import { WordBookButton } from '../word-book/word-book-button';

/** The top bar's buttons. They act on the lemma whose form was typed, or else on the page's first. */
export function EntryActions({ entry, typed }: Page): ReactElement {
  const t = useText();
  const meant = typed === undefined || typed.via === null ? undefined : lemmaId(typed.lemma);
  const lemmas = sortBy(
    entry.sections.map(({ lemma }) => lemma),
    (lemma) => Number(lemmaId(lemma) !== meant),
  );
  return (
    <>
      <IconButton
        icon="lightbulb-on-outline"
        color="ink"
        label={t('ai.names.explain')}
        onPress={linkTo('/explain', { word: entry.headword })}
      />
      {lemmas[0] !== undefined && <HighlightButton lemma={lemmas[0]} />}
      <WordBookButton lemmas={lemmas} />
    </>
  );
}
