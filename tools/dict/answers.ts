/** What each `dict` command answers to one input. docs/dict-command.md lists the fields. */
import { readBankExamples } from '@/core/dictionary/bank-examples';
import { readEntry, relationsOf } from '@/core/dictionary/entry';
import type { Entry, EntrySection } from '@/core/dictionary/entry';
import { readAlternatives, readForeignEntry } from '@/core/dictionary/foreign-entry';
import type { Pack } from '@/core/dictionary/pack';
import { search } from '@/core/dictionary/search/search';
import { readVerb } from '@/core/dictionary/verbs';
import { searchArticles } from '@/core/reference/articles';
import { pronounce } from '@/core/spanish/pronunciation';
import { SIX_PERSONS, TENSES } from '@/core/spanish/slots';
import { cleanText, hasChinese } from '@/core/spanish/text';

import { answerCheck } from './check';

type Answer = (packs: Pack[], query: string) => Promise<object>;

const BANK_EXAMPLES = 10;
const LONGEST_PRONOUNCED = 1000;
const TABS = { zh: 'esZh', es: 'esEs', en: 'esEn' } as const;

const answerSearch: Answer = async (packs, query) => {
  const started = performance.now();
  const { hits, suggestions, gloss, sentences, articles } = await search(packs, query);
  const ms = Number((performance.now() - started).toFixed(3));
  const results = hits.map(
    ({ lemma: { headword, pos, gender, gloss: meaning }, via, match, equivalent }) => ({
      headword,
      pos,
      via,
      gender,
      gloss: equivalent?.gloss ?? meaning,
      match,
      collocation: equivalent?.collocation ?? null,
    }),
  );
  const wordByWord = gloss.map(({ text, readings }) => ({
    text,
    readings: readings.map(({ lemma: { headword, gloss }, collocation = null }) => ({
      headword,
      gloss,
      collocation,
    })),
  }));
  return {
    results,
    suggestions,
    wordByWord,
    sentences,
    articles: articles.map(({ id }) => id),
    ms,
  };
};

function describeSection({ lemma, senses, note, etymology }: EntrySection): {
  senses: object[];
  examples: object[];
} {
  const { headword, pos, gender, feminine, band } = lemma;
  const described = {
    senses: Object.entries(TABS).flatMap(([language, tab]) =>
      senses.flatMap(({ source, labels = [], pattern = null, ...sense }) => {
        const text = sense[language as keyof typeof TABS];
        return text === undefined ? [] : [{ tab, text, source, labels, pattern }];
      }),
    ),
    examples: senses.flatMap(({ examples = [], source }) =>
      examples.flatMap(({ es, zh }) => (zh === undefined ? [] : [{ es, zh, source }])),
    ),
  };
  const names = { headword, pos, gender, feminine, band };
  return {
    ...names,
    ...described,
    ...(note && { note: note.text }),
    ...(etymology && { etymology: etymology.text }),
  };
}

/** What belongs to the whole page is listed under its first lemma. */
async function describeEntry(packs: Pack[], entry: Entry): Promise<object[]> {
  const sections = entry.sections.filter(
    ({ lemma, senses }) => lemma.pos !== 'unclassed' || senses.length > 0,
  );
  const described = sections.map(describeSection);
  const alternatives = await readAlternatives(packs, entry);
  described[0]?.senses.push(
    ...alternatives.map(({ chinese, words }) => ({
      tab: 'zhEs',
      text: `${chinese}: ${words.map(({ headword }) => headword).join(', ')}`,
      source: words.some(({ glossMatched }) => glossMatched) ? 'matched' : 'core',
    })),
    ...relationsOf(entry).map(({ word, ...relation }) => ({
      tab: 'related',
      text: word,
      ...relation,
    })),
  );
  described[0]?.examples.push(...(await readBankExamples(packs, entry, BANK_EXAMPLES)));
  return described;
}

async function describeForeign(packs: Pack[], query: string): Promise<object[]> {
  const language = hasChinese(query) ? 'zh' : 'en';
  const entry = await readForeignEntry(packs, language, query);
  if (entry === null) return [];
  const translations = entry.meanings.flat();
  const senses = translations.map(({ lemma, sense, collocation }) => ({
    tab: language === 'zh' ? 'zhEs' : 'esEn',
    text: collocation ?? lemma.headword,
    source: sense.source,
  }));
  const examples = translations.flatMap(({ sense: { examples: own = [], source }, collocation }) =>
    own.flatMap(({ es, zh }) =>
      zh === undefined || collocation !== null ? [] : [{ es, zh, source }],
    ),
  );
  return [
    { headword: entry.text, pos: null, gender: null, pinyin: entry.pinyin, senses, examples },
  ];
}

const answerEntry: Answer = async (packs, query) => {
  const entry = await readEntry(packs, query);
  return {
    entries: await (entry === null ? describeForeign(packs, query) : describeEntry(packs, entry)),
  };
};

const answerConjugate: Answer = async (packs, query) => {
  const verb = await readVerb(packs, query);
  if (verb === null) return { tenses: null };
  const { infinitive, gerund, participle, tenses } = verb.table(verb.askedPronominal);
  const texts = (cell: { text: string }[]): string[] => cell.map(({ text }) => text);
  return {
    tenses: Object.fromEntries(
      TENSES.map((tense) => [tense, SIX_PERSONS.map((person) => texts(tenses[tense][person]))]),
    ),
    vos: Object.fromEntries(TENSES.map((tense) => [tense, texts(tenses[tense].vos)])),
    infinitive,
    gerund: texts(gerund),
    participle: texts(participle),
  };
};

const answerPronounce: Answer = (_, query) => {
  const pronunciation = query.length > LONGEST_PRONOUNCED ? null : pronounce(cleanText(query));
  return Promise.resolve(pronunciation ?? { es: null, latam: null, syllables: [], stress: null });
};

const answerReference: Answer = async (packs, query) => ({
  articles: (await searchArticles(packs, query)).map(({ id, title, level }) => ({
    id,
    title: title.zh,
    level,
  })),
});

export const ANSWERS = new Map<string, Answer>([
  ['search', answerSearch],
  ['entry', answerEntry],
  ['conjugate', answerConjugate],
  ['pronounce', answerPronounce],
  ['reference', answerReference],
  ['check', answerCheck],
]);
