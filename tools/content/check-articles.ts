/** The rules that every reference article must keep, beyond its format. */
import { plainText } from '@/core/reference/model';
import type { Block, RichText, Section } from '@/core/reference/model';
import { TENSES } from '@/core/spanish/slots';

import { InputError } from '../input-error';
import { listedVerbs } from '../verbs/verb-forms';
import type { WrittenArticle } from './articles';
import { textsOf } from './markdown';
import { writingProblems } from './spelling';
import type { MisspelledIn } from './spelling';

const VERBS = new Set(listedVerbs());
const CONTENTS_FILE = 'content/reference/contents.yaml';

function blocksOfType<Type extends Block['type']>(
  { blocks }: WrittenArticle,
  type: Type,
): Extract<Block, { type: Type }>[] {
  return blocks.filter((block): block is Extract<Block, { type: Type }> => block.type === type);
}

/** The text that claims to be correct Spanish. Bold may split a word, so runs are rejoined. */
function spanishIn(text: RichText): string {
  return text.map((span) => (span.style === 'notation' || span.style === 'wrong' ? ' ' : span.text)).join('');
}

function* partProblems(article: WrittenArticle): Generator<string> {
  const examples = blocksOfType(article, 'examples').flatMap(({ rows }) => rows);
  const mistakes = blocksOfType(article, 'mistakes').flatMap(({ rows }) => rows);
  const questions = blocksOfType(article, 'quiz').flatMap((quiz) => quiz.questions);
  if (examples.length < 6) yield 'needs at least six examples';
  if (mistakes.length < 2) yield 'needs at least two mistakes';
  if (questions.length < 4) yield 'needs at least four questions';
  if (new Set(questions.map(({ options }) => options.length === 0)).size < 2) {
    yield 'needs both a choice and a gap question';
  }
  const closing = article.blocks.filter(({ type }) => type === 'mistakes' || type === 'quiz');
  if (closing.length !== 2 || article.blocks.at(-1)?.type !== 'quiz' || article.blocks.at(-2) !== closing[0]) {
    yield 'must end with one mistakes block and one quiz block';
  }
  for (const { header } of blocksOfType(article, 'table')) {
    if (header.length > 4) yield `a table has over four columns: ${header.map(plainText).join(', ')}`;
  }
  for (const { verbs } of blocksOfType(article, 'conjugation')) {
    if (verbs.length > 3) yield `a conjugation row has over three verbs: ${verbs.join(' ')}`;
    yield* verbs.filter((verb) => !VERBS.has(verb.replace(/se$/, ''))).map((verb) => `unknown verb ${verb}`);
  }
}

export function checkArticle(
  article: WrittenArticle,
  sections: Section[],
  misspelledIn: MisspelledIn,
): InputError[] {
  const ids = new Set(sections.flatMap(({ articles }) => articles));
  const texts = article.blocks.flatMap(textsOf);
  const links = [article.id, ...article.related, ...texts.flat().flatMap(({ link }) => link ?? [])];
  const chinese = [article.title.zh, article.summary.zh, ...texts.map(plainText)].join('');
  return [
    ...partProblems(article),
    ...links.filter((id) => !ids.has(id)).map((id) => `"${id}" is not in contents.yaml`),
    ...writingProblems(misspelledIn(texts.map(spanishIn).join(' ')), chinese),
  ].map((problem) => new InputError(article.file, null, problem));
}

/** What only the whole reference can show: nothing is missing, and its words have entries. */
export function checkReference(
  articles: WrittenArticle[],
  sections: Section[],
  headwords: Set<string>,
): InputError[] {
  const unwritten = sections
    .flatMap((section) => section.articles)
    .filter((id) => !articles.some((article) => article.id === id));
  const tenses = TENSES.filter((tense) => articles.filter((a) => a.tense === tense).length !== 1);
  return [
    ...unwritten.map((id) => new InputError(CONTENTS_FILE, null, `${id}.md is missing`)),
    ...tenses.map((id) => new InputError(CONTENTS_FILE, null, `${id} needs exactly one article`)),
    ...articles.flatMap(({ file, words }) =>
      words
        .filter((word) => !headwords.has(word))
        .map((word) => new InputError(file, null, `"${word}" has no entry`)),
    ),
  ];
}
