/** The rules that the encyclopedia and the practice papers must keep, beyond their formats. */
import { hasChinese, wordsOf } from '@/core/spanish/text';

import { InputError } from '../input-error';
import { lemmaForms } from '../packs/lemma-forms';
import { containsForm } from './check-entries';
import { isAnswerKey } from './papers';
import type { WrittenPaper } from './papers';
import { writingProblems } from './spelling';
import type { MisspelledIn } from './spelling';
import type { WrittenTerm } from './terms';

/** A term has no class, so it may inflect as a noun or as a verb. */
function formsOf(headword: string): string[] {
  const feminine = headword.replace(/o$/, 'a');
  return (['noun', 'verb'] as const)
    .flatMap((pos) => lemmaForms({ headword, pos, feminine, gender: null, pluralOnly: false }))
    .map(({ text }) => text.toLowerCase());
}

function* termProblems(written: WrittenTerm, misspelledIn: MisspelledIn): Generator<string> {
  const { term, gloss, body, example, translation } = written;
  const forms = formsOf(term);
  if (![gloss, body, translation].every(hasChinese)) yield 'a Chinese field has no Chinese';
  if (!containsForm(example, forms)) yield `the example has no form of the term: ${example}`;
  // New words are in no spelling list.
  const own = new Set(forms.flatMap(wordsOf));
  const misspelled = misspelledIn(example).filter((word) => !own.has(word.toLowerCase()));
  yield* writingProblems(misspelled, gloss + body + translation);
}

export function checkTerm(term: WrittenTerm, misspelledIn: MisspelledIn): InputError[] {
  return Array.from(
    termProblems(term, misspelledIn),
    (problem) => new InputError(term.file, null, `${term.term}: ${problem}`),
  );
}

const numbersIn = (text: string): number[] =>
  Array.from(text.matchAll(/\((\d{1,3})\)/g), ([, number]) => Number(number));

function* paperProblems({ sections }: WrittenPaper, misspelledIn: MisspelledIn): Generator<string> {
  const asked = sections.filter((section) => !isAnswerKey(section)).flatMap(({ paragraphs }) => paragraphs);
  const key = sections.filter(isAnswerKey).flatMap(({ paragraphs }) => paragraphs).join('\n');
  for (const number of new Set(asked.flatMap(numbersIn))) {
    const answer = key.split('\n').find((line) => line.startsWith(`(${number}) `));
    const question = asked.find((paragraph) => paragraph.startsWith(`(${number})`)) ?? '';
    const letter = /^\S+ ([A-Z])\b/.exec(answer ?? '')?.[1] ?? '';
    if (answer === undefined) yield `question ${number} has no answer`;
    else if (question.includes('\nA. ') && !question.includes(`\n${letter}. `)) {
      yield `the answer to question ${number} is none of its options`;
    }
  }
  const text = [...asked, key].join('\n');
  // A short option may be misspelled on purpose.
  const correct = text.replace(/^[A-Z]\. \S+(?: \S+)?$/gm, '');
  yield* writingProblems(misspelledIn(correct).filter((word) => word.length > 1), text);
}

export function checkPaper(paper: WrittenPaper, misspelledIn: MisspelledIn): InputError[] {
  return Array.from(paperProblems(paper, misspelledIn), (problem) => new InputError(paper.file, null, problem));
}
