/**
 * The notation in which rules describe a token:
 *
 *   casa    this word              ~ser    any form of this lemma
 *   NOUN    tagged so              @time   of this class (classes.ts)
 *   ?NOUN   could be read so       =NOUN   can only be read so
 *
 * `a&b` is both, `a&-b` the one but not the other, `a|b` either, and `!a|b` neither.
 */
import { TAGS } from '../lexicon/reading';
import { CLASSES, LEMMA_LISTS } from './classes';
import type { Token } from './token';

export type Test = (token: Token) => boolean;

const isTag = (text: string): boolean => TAGS.some((tag) => tag === text);

function atom(text: string): Test {
  const rest = text.slice(1);
  if (isTag(text)) return (token) => token.tag === text;
  if (rest === '') return (token) => token.word === text;
  switch (text[0]) {
    case '-': {
      const test = atom(rest);
      return (token) => !test(token);
    }
    case '~':
      return (token) => token.lemma === rest;
    case '?':
      return ({ options, word }) => options.some(({ tag, form }) => tag === rest && form === word);
    case '=':
      return ({ options, word, tag: chosen }) =>
        chosen === rest &&
        options.every(
          ({ tag, form, source }) =>
            tag === rest || tag === 'INTERJ' || form !== word || source !== 'core',
        );
    case '@': {
      const test = CLASSES.get(rest);
      if (test === undefined) throw new Error(`No word class is named ${rest}`);
      return test;
    }
    default:
      return (token) => token.word === text;
  }
}

function compile(description: string): Test {
  if (description.length > 1 && description.startsWith('!')) {
    const test = compile(description.slice(1));
    return (token) => !test(token);
  }
  const choices = description.split('|');
  const words = new Set(choices.filter((choice) => /^\p{Ll}+$/u.test(choice)));
  const lemmas = new Set(
    choices.filter((choice) => /^~\p{L}+$/u.test(choice)).map((choice) => choice.slice(1)),
  );
  const tests = choices
    .filter((choice) => !/^(?:\p{Ll}+|~\p{L}+)$/u.test(choice))
    .map((choice) =>
      choice
        .split('&')
        .map(atom)
        .reduce((a, b) => (token) => a(token) && b(token)),
    );
  if (lemmas.size > 0) tests.unshift((token) => lemmas.has(token.lemma));
  if (words.size > 0) tests.unshift((token) => words.has(token.word));
  return tests.reduce((a, b) => (token) => a(token) || b(token));
}

/** The words and lemmas of which a token needs one to fit, if the description comes down to those. */
export function neededWords(description: string): string[] | undefined {
  const needs = description.split('|').map((choice) => {
    const atoms = choice.split('&');
    const word = atoms.find((each) => /^~?\p{Ll}+$/u.test(each));
    if (word !== undefined) return [word.replace('~', '')];
    return atoms
      .map((each) => LEMMA_LISTS.get(each.replace(/^@/, '')))
      .find((lemmas) => lemmas !== undefined);
  });
  return needs.every((words) => words !== undefined)
    ? needs.flatMap((words) => [...words])
    : undefined;
}

/** Descriptions are the rules' own constants, so this stays small. */
const compiled = new Map<string, Test>();

export function selector(description: string): Test {
  let test = compiled.get(description);
  if (test === undefined) compiled.set(description, (test = compile(description)));
  return test;
}
