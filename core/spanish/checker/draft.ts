/**
 * A sentence under correction. Each fix is made at once, so later rules see mended words, and
 * fixes that touch the same words end up as one finding.
 */
import { sortBy, unique } from '../../collections';
import type { Finding } from './finding';
import { KINDS } from './kinds';
import type { Lexicon } from './lexicon/lexicon';
import { fillReason, inEachLanguage } from './rule';
import type { Explanation, Fix, Wording } from './rule';
import { capitalise } from './syntax/inflect';
import { tokenize } from './syntax/sentences';
import { describe, tag } from './syntax/tagger';
import { link, span, textOf, Token } from './syntax/token';

interface Correction {
  start: number;
  end: number;
  steps: [Step, ...Step[]];
}

interface Step {
  rule: Explanation;
  reason: Wording;
}

/** A finding with the ids of the rules that made it. */
export type TracedFinding = Finding & { rules: string[] };

/** A deletion takes in a neighbour, so that spaces and the opening capital come out right. */
function widened(first: Token, last: Token): [Token, Token, string] {
  const keepsNext = last.next.is('!PUNCT|EDGE') && first.is('!PUNCT');
  return keepsNext || first.prev.is('EDGE')
    ? [first, last.next, last.next.text]
    : [first.prev, last, first.prev.text];
}

export class Draft {
  private corrections: Correction[] = [];

  constructor(
    private readonly lexicon: Lexicon,
    private readonly edge: Token,
  ) {}

  /** Makes a fix, and returns the last token that it leaves in the place. */
  async apply(rule: Explanation, token: Token, fix: Fix & { text: string }): Promise<Token> {
    let { first = token, last = token, text } = fix;
    const written = textOf(span(first, last), (each) =>
      rule.kind === 'capitals' ? each.text : each.plain,
    );
    const reason = fillReason(rule.reason, { from: written, to: text, ...fix.names });
    if (text === '') [first, last, text] = widened(first, last);
    if (first.is('@shouted')) text = text.toUpperCase();
    else if (first.is('@opening&@capitalised')) text = capitalise(text);

    const [start, end] = [first.start, last.end];
    const touched = this.corrections.filter((other) => other.start < end && start < other.end);
    const changesNothing = text === textOf(span(first, last), (each) => each.text);
    if (changesNothing || last.is('EDGE') || (rule.isStyle && touched.length > 0)) return token;
    const steps: Correction['steps'] = [{ rule, reason }];
    steps.unshift(...touched.flatMap((other) => other.steps));
    this.corrections = [
      ...this.corrections.filter((other) => !touched.includes(other)),
      {
        start: Math.min(start, ...touched.map((other) => other.start)),
        end: Math.max(end, ...touched.map((other) => other.end)),
        steps,
      },
    ];

    const tokens = tokenize(text).map(
      (each, i) => new Token(each.text, i === 0 ? first.gap : each.gap, start, end),
    );
    for (const each of tokens) each.typed = first.typed;
    link([first.prev, ...tokens, last.next]);
    await describe(this.lexicon, tokens);
    tag(this.edge);
    // The rule goes on from its own token when the fix lay wholly before it.
    return token.start >= end ? token : last.next.prev;
  }

  findings(): TracedFinding[] {
    const tokens = span(this.edge.next);
    return sortBy(this.corrections, ({ start }) => start).map(({ start, end, steps }) => {
      const [{ rule }] = steps;
      const inside = tokens.filter((token) => token.start >= start && token.end <= end);
      return {
        start,
        end,
        replacement: textOf(inside, ({ text }) => text),
        severity: rule.isStyle ? 'style' : 'error',
        kind: rule.kind,
        reason: inEachLanguage((language) =>
          unique(steps.map(({ reason }) => reason[language])).join(language === 'zh' ? '' : ' '),
        ),
        article: rule.article ?? KINDS[rule.kind].article,
        rules: steps.map((step) => step.rule.id),
      };
    });
  }
}
