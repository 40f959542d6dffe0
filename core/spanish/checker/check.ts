/** The sentence checker. docs/checker.md explains how it works. */
import { groupBy } from '../../collections';
import type { Pack } from '../../dictionary/pack';
import { removeAcute } from '../syllables';
import { Draft } from './draft';
import type { TracedFinding } from './draft';
import { findingSchema } from './finding';
import type { Finding } from './finding';
import { lexiconOf } from './lexicon/lexicon';
import type { Lexicon } from './lexicon/lexicon';
import { findNounsNear } from './lexicon/respellings';
import { HELPER_VERBS } from './rule';
import type { Conjugate, Explanation, Fix, Rule } from './rule';
import { VERB_ACCENT } from './rules/accents';
import { RULES } from './rules/all';
import { fitsPlace, isVerbInNounPlace, mayBeMisspelled } from './rules/spelling';
import { neededWords, selector } from './syntax/selector';
import { tag, tagSentences } from './syntax/tagger';
import { span } from './syntax/token';
import type { Token } from './syntax/token';

export const LONGEST_CHECKED_TEXT = 5000;
/** With a greater share of unknown words, a sentence is taken for another language. */
const MOST_UNKNOWN = 0.5;

const TRIGGERS = RULES.map((rule) => ({
  rule,
  appliesTo: selector(rule.on),
  words: neededWords(rule.on),
}));
const TRIGGERS_BY_WORD = groupBy(
  TRIGGERS.flatMap(({ rule, words = [] }) => words.map((word) => ({ rule, word }))),
  ({ word }) => word,
);

/** Most rules are about a few words, and are tried only on sentences that have one. */
function rulesForWords(edge: Token): Set<Rule> {
  const rules = new Set<Rule>();
  for (const { word, lemma } of span(edge.next)) {
    for (const key of [word, lemma])
      TRIGGERS_BY_WORD.get(key)?.forEach(({ rule }) => rules.add(rule));
  }
  return rules;
}

async function helperVerbs(lexicon: Lexicon): Promise<Conjugate> {
  const entries = await lexicon.lookUp(HELPER_VERBS);
  return (verb, slot) =>
    slot &&
    entries
      .get(verb)
      ?.readings.find((reading) => reading.tag === 'INF')
      ?.formAt(slot);
}

function isSpanish(tokens: Token[]): boolean {
  const words = tokens.filter((token) => token.is('!PUNCT|NUM|NAME'));
  const unknown = words.filter((token) => token.is('@unknown|@english'));
  return (
    unknown.length <= Math.max(1, words.length * MOST_UNKNOWN) &&
    tokens.some((token) => token.is('!PUNCT|NUM|FOREIGN'))
  );
}

function explanationOf(
  rule: Rule,
  token: Token,
  { first = token, last = token, text, article }: Fix,
): Explanation {
  const lacksAccent =
    first === last &&
    first.is('VERB') &&
    rule.kind !== 'accent' &&
    removeAcute(text ?? '') === first.word;
  return lacksAccent ? { ...rule, ...VERB_ACCENT } : { ...rule, article: article ?? rule.article };
}

async function checkSentence(
  lexicon: Lexicon,
  edge: Token,
  conjugate: Conjugate,
): Promise<TracedFinding[]> {
  const tokens = span(edge.next);
  if (!isSpanish(tokens)) return [];
  const suspects = tokens.filter(mayBeMisspelled);
  for (const token of suspects) {
    const respellings = (await lexicon.respell(token.word)).filter((each) =>
      fitsPlace(token, each),
    );
    if (respellings.length === 0) continue;
    token.options = [...token.options.filter(({ source }) => source !== 'guess'), ...respellings];
  }
  const misplaced = tokens.filter(isVerbInNounPlace);
  for (const token of misplaced) {
    const nouns = await findNounsNear(lexicon, token.word);
    if (nouns.length > 0) token.options = nouns;
  }
  if (suspects.length + misplaced.length > 0) tag(edge);

  const draft = new Draft(lexicon, edge);
  let called = rulesForWords(edge);
  for (const { rule, appliesTo, words } of TRIGGERS) {
    if (words !== undefined && !called.has(rule)) continue;
    for (let token = edge.next; token.tag !== 'EDGE'; token = token.next) {
      const fix = appliesTo(token) ? rule.fix(token, conjugate) : undefined;
      if (fix?.text === undefined) continue;
      token = await draft.apply(explanationOf(rule, token, fix), token, { ...fix, text: fix.text });
      called = rulesForWords(edge);
    }
  }
  return draft.findings();
}

/** A Chinese stop has its space built in, and no rule sees the next sentence to put one before it. */
function withSpaceAfterStop(text: string, finding: TracedFinding): TracedFinding {
  const { end, replacement } = finding;
  const runsOn =
    /^[。！？][\p{L}\d¿¡]/u.test(text.slice(end - 1, end + 1)) && /[.!?]$/.test(replacement);
  return runsOn ? { ...finding, replacement: `${replacement} ` } : finding;
}

/** As `checkText`, with the rules behind each finding, for tests and the benchmark. */
export async function traceText(packs: readonly Pack[], text: string): Promise<TracedFinding[]> {
  if (text.length > LONGEST_CHECKED_TEXT) {
    throw new RangeError(`The checker takes at most ${LONGEST_CHECKED_TEXT} characters`);
  }
  const lexicon = lexiconOf(packs);
  const conjugate = await helperVerbs(lexicon);
  const findings: TracedFinding[] = [];
  for (const edge of await tagSentences(lexicon, text))
    findings.push(...(await checkSentence(lexicon, edge, conjugate)));
  return findings
    .filter(({ start, end, replacement }) => replacement !== text.slice(start, end))
    .map((finding) => withSpaceAfterStop(text, finding));
}

/** The mistakes in a text, in order and without overlaps. */
export async function checkText(packs: readonly Pack[], text: string): Promise<Finding[]> {
  return (await traceText(packs, text)).map((finding) => findingSchema.parse(finding));
}
