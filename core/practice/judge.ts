/** All that can be said of a practice sentence with no model. */
import { unique } from '../collections';
import { checkerCorrections } from '../corrections/merge';
import type { Entry } from '../dictionary/entry';
import type { Pack } from '../dictionary/pack';
import { correctedText } from '../protocol/ai/corrections';
import type { Challenge, SentenceInput } from '../protocol/ai/sentence';
import type { Language } from '../protocol/languages';
import type { Finding } from '../spanish/checker/finding';
import type { Kind } from '../spanish/checker/kinds';
import { checkSentence } from './closing-mark';
import type { Judgement } from './score';
import { foreignWords, isForeign, shapeFault } from './shape';
import { usesTense } from './tense-use';
import { findUses, readTarget } from './word-use';
import { readWords } from './words';
import type { Word } from './words';

/** A word with one of these errors is still the word that was meant: sabo is a use of saber. */
const SLIPS: Kind[] = ['spelling', 'accent', 'irregularForm'];

export interface RuleJudgement {
  judgement: Judgement;
  findings: Finding[];
  entry: Entry | null;
}

/** Unlike `cleanText`, this keeps Chinese punctuation, which is a mistake to point out. */
function tidy(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .replace(/[０-９Ａ-Ｚａ-ｚ]/g, (wide) => wide.normalize('NFKC'))
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

async function meets(
  packs: readonly Pack[],
  challenge: Challenge | undefined,
  words: Word[],
): Promise<boolean | null> {
  if (challenge?.type === 'tense') return usesTense(words, challenge.tense);
  if (challenge?.type !== 'phrase') return null;
  return findUses(await readWords(packs, challenge.phrase), words).length > 0;
}

export async function judgeByRules(
  packs: readonly Pack[],
  input: SentenceInput,
  language: Language,
): Promise<RuleJudgement> {
  const sentence = tidy(input.sentence);
  const findings = await checkSentence(packs, sentence);
  const { entry, target } = await readTarget(packs, input.word);
  const typed = await readWords(packs, sentence);
  const wordsOf = async (text: string): Promise<Word[]> =>
    text === sentence ? typed : readWords(packs, text);
  const meant = await wordsOf(
    correctedText(
      sentence,
      findings.filter(({ kind }) => SLIPS.includes(kind)),
    ),
  );
  const mendedText = correctedText(sentence, findings);
  const mended = await wordsOf(mendedText);

  const use = findUses(target, meant)[0] ?? findUses(target, typed)[0] ?? null;
  const isSpanish = !isForeign(
    mendedText,
    mended,
    findings.filter(({ kind }) => kind === 'spelling').length,
  );
  const fault = isSpanish ? await shapeFault(packs, mendedText, mended) : 'notSpanish';
  const judgement: Judgement = {
    sentence,
    faults: [fault, use === null ? ('missingWord' as const) : null].filter((each) => each !== null),
    corrections: isSpanish ? checkerCorrections(findings, language) : [],
    usedAs: use?.map(({ text }) => text).join(' ') ?? null,
    unknownWords: isSpanish ? unique(foreignWords(mendedText, mended)) : [],
    challengeMet: await meets(packs, input.challenge, meant),
    review: null,
  };
  return { judgement, findings, entry };
}
