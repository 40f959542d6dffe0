/**
 * Rules written as data. A pattern is a row of token descriptions (syntax/selector.ts), with
 * brackets round the ones to replace, and then the replacement:
 *
 *   ~soñar ADV* [de|sobre] → con
 *
 * A description that ends in * stands for any number of such tokens, outside the brackets. In the
 * replacement, $1 is the first bracketed token, ~tener is that verb in the form of the first
 * bracketed verb, and ∅ is nothing. In the reason, {1} is the first bracketed token, {cue} the
 * pattern's first content word outside the brackets, and {next} the word after them.
 */
import { unique } from '../../collections';
import type { Conjugate, Explanation, Fix, Rule } from './rule';
import { selector } from './syntax/selector';
import type { Test } from './syntax/selector';
import type { Token } from './syntax/token';

interface Step {
  fits: Test;
  repeats: boolean;
}

interface Pattern {
  on: string;
  /** Nearest first. */
  before: Step[];
  target: Step[];
  after: Step[];
  replacement: string;
}

function stepsOf(text: string): Step[] {
  return (text.match(/\S+/g) ?? []).map((step) => ({
    fits: selector(step.replace(/\*$/, '')),
    repeats: step.endsWith('*'),
  }));
}

function parse(line: string): Pattern {
  const [, before = '', target, after = '', replacement = ''] =
    /^(.*)\[(.+)\](.*) → (.+)$/.exec(line) ?? [];
  if (target === undefined) throw new Error(`Not a pattern: ${line}`);
  return {
    on: target.replace(/ .*/, ''),
    before: stepsOf(before).reverse(),
    target: stepsOf(target),
    after: stepsOf(after),
    replacement: replacement.replace('∅', ''),
  };
}

/** The tokens that fit the single steps, walking one way from a token. */
function walk(steps: Step[], from: Token, way: 'prev' | 'next'): Token[] | undefined {
  const matched: Token[] = [];
  let token = from;
  for (const { fits, repeats } of steps) {
    if (repeats) {
      while (token.tag !== 'EDGE' && fits(token)) token = token[way];
    } else {
      if (!fits(token)) return undefined;
      matched.push(token);
      token = token[way];
    }
  }
  return matched;
}

function fillIn(replacement: string, target: Token[], conjugate: Conjugate): string | undefined {
  const [marker, verb] = /~(\p{L}+)/u.exec(replacement) ?? [];
  const text = replacement.replace(
    /\$(\d)/g,
    (_, place: string) => target[Number(place) - 1]?.plain ?? '',
  );
  if (marker === undefined || verb === undefined) return text;
  const form = conjugate(verb, target.find((token) => token.is('@verbal'))?.reading.slots[0]);
  return form === undefined ? undefined : text.replace(marker, form);
}

function match(pattern: Pattern, first: Token, conjugate: Conjugate): Fix | undefined {
  const target = walk(pattern.target, first, 'next');
  const last = target?.at(-1);
  if (target === undefined || last === undefined) return undefined;
  const before = walk(pattern.before, first.prev, 'prev')?.reverse();
  const after = before && walk(pattern.after, last.next, 'next');
  if (before === undefined || after === undefined) return undefined;
  const context = [...before, ...after].filter((token) => token.is('!PUNCT|EDGE'));
  const cue = context.find((token) => token.is('@verbal|NOUN|NAME|ADJ|ADV')) ?? context[0] ?? first;
  const names = {
    ...Object.fromEntries(target.map((token, i) => [i + 1, token.plain])),
    cue: cue.is('VERB|INF|GER') ? cue.lemma : cue.plain,
    prev: first.prev.plain,
    next: last.next.plain,
  };
  return { first, last, text: fillIn(pattern.replacement, target, conjugate), names };
}

/** A rule from patterns, one a line, that share an explanation. The first that fits is used. */
export function patternRule(explanation: Explanation, lines: string): Rule {
  const patterns = lines
    .trim()
    .split(/\s*\n\s*/)
    .map(parse);
  return {
    ...explanation,
    on: unique(patterns.flatMap(({ on }) => on.split('|'))).join('|'),
    fix(token, conjugate) {
      for (const pattern of patterns) {
        const fix =
          pattern.target[0]?.fits(token) === true ? match(pattern, token, conjugate) : undefined;
        if (fix !== undefined) return fix;
      }
      return undefined;
    },
  };
}
