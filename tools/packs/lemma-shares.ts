/** How common each lemma is, worked out from spellings that several lemmas may have. */
import { groupBy, sum } from '@/core/collections';
import type { WordClass } from '@/core/dictionary/model';
import type { Form } from '@/core/spanish/slots';

import { spellingShares } from './frequency';

export interface Claimant {
  pos: WordClass;
  forms: Form[];
  /** The share of running text to expect of it before any counting. */
  prior: number;
}

/** One lemma's use of a spelling in one slot, and the part of the spelling's share that it holds. */
interface Claim {
  lemma: Claimant;
  spelling: string;
  /** The class and the slot. */
  role: string;
  part: number;
}

/** By then the order has all but stopped changing. */
const ROUNDS = 16;
/** About the share of the last spellings that the lists hold. */
const LEAST_SHARE = 1e-5;

const held = (claims: Claim[]): number => sum(claims.map(({ part }) => part));

/** One spelling that outweighs all a verb's others is a name or part of a phrase: Luis, a partir de. */
function believableShare({ pos }: Claimant, claims: Claim[]): number {
  const total = held(claims);
  if (pos !== 'verb') return total;
  const parts = Array.from(groupBy(claims, ({ spelling }) => spelling).values(), held);
  return Math.min(total, 2 * (total - Math.max(0, ...parts)) + LEAST_SHARE);
}

/** What part of a lemma's uses each role usually takes. The root keeps ser from deciding it alone. */
function roleShares(byLemma: Map<Claimant, Claim[]>): (claim: Claim) => number {
  const weights = new Map<string, number>();
  const add = (key: string, weight: number): void => {
    weights.set(key, (weights.get(key) ?? 0) + weight);
  };
  for (const [{ pos }, claims] of byLemma) {
    const weight = Math.sqrt(held(claims));
    add(pos, weight);
    for (const { role, part } of claims) add(role, part / weight);
  }
  return ({ role, lemma }) => (weights.get(role) ?? 0) / (weights.get(lemma.pos) ?? 1);
}

/**
 * Each lemma's share of running text. A spelling is divided by what each claimant would be expected
 * to give it: the lemma's share times its slot's. Una would be a subjunctive of unir, and few of a
 * verb's uses are that, so nearly all of it goes to the article. Dividing changes the shares, so it
 * is repeated.
 */
export function lemmaShares(lemmas: Claimant[]): number[] {
  const counted = spellingShares();
  const claims = lemmas.flatMap((lemma) =>
    lemma.forms.flatMap(({ text, slot }): Claim[] => {
      const spelling = text.toLowerCase();
      return counted.has(spelling)
        ? [{ lemma, spelling, role: `${lemma.pos} ${slot}`, part: 0 }]
        : [];
    }),
  );
  const byLemma = groupBy(claims, ({ lemma }) => lemma);
  const bySpelling = groupBy(claims, ({ spelling }) => spelling);
  const divide = (expected: (claim: Claim) => number): void => {
    for (const [spelling, rivals] of bySpelling) {
      const scale = (counted.get(spelling) ?? 0) / sum(rivals.map(expected));
      for (const claim of rivals) claim.part = scale * expected(claim);
    }
  };
  const shareOf = (lemma: Claimant): number => believableShare(lemma, byLemma.get(lemma) ?? []);

  divide(({ lemma }) => lemma.prior);
  for (let round = 0; round < ROUNDS; round++) {
    // A verb has forms of its own to be measured by. A noun may have none, so its prior stays.
    const sizes = new Map(
      Array.from(byLemma.keys(), (lemma) => [
        lemma,
        shareOf(lemma) + (lemma.pos === 'verb' ? 0 : lemma.prior),
      ]),
    );
    const roleShare = roleShares(byLemma);
    divide((claim) => (sizes.get(claim.lemma) ?? 0) * roleShare(claim));
  }
  return lemmas.map(shareOf);
}
