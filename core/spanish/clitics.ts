/** Object and reflexive pronouns, before a verb or attached to it. */
import type { Person, Slot } from './slots';
import { stressAt, stressedVowel } from './syllables';

/** Pronouns come in this order, at most one from each group. */
const CLITIC_GROUPS = [
  ['se'],
  ['te', 'os'],
  ['me', 'nos'],
  ['lo', 'la', 'le', 'los', 'las', 'les'],
];
export const CLITICS = new Set(CLITIC_GROUPS.flat());

export const REFLEXIVE_PRONOUN: Record<Person, string> = {
  1: 'me',
  2: 'te',
  3: 'se',
  4: 'nos',
  5: 'os',
  6: 'se',
  vos: 'te',
};

/** Every run of one to three pronouns, keyed by its spelling when attached. */
const CLITIC_RUNS = new Map(
  CLITIC_GROUPS.reduce<string[][]>(
    (runs, group) => runs.flatMap((run) => [run, ...group.map((clitic) => [...run, clitic])]),
    [[]],
  )
    .filter((run) => run.length >= 1 && run.length <= 3)
    .map((run) => [run.join(''), run]),
);
const LONGEST_RUN = 'setenos'.length + 1;

export function takesAttachedClitics(slot: Slot): boolean {
  return slot === 'base' || slot === 'gerund' || slot.startsWith('imperative.affirmative');
}

/** Spells a verb form with pronouns attached: da + me + lo is dámelo, vamos + nos is vámonos. */
export function attachClitics(form: string, clitics: readonly string[]): string {
  const first = clitics[0];
  if (first === undefined) return form;
  let host = form;
  if (first === 'nos' || first === 'se') host = host.replace(/mos$/, 'mo');
  if (first === 'os' && host !== 'id') host = host.replace(/d$/, '');
  return stressAt(host + clitics.join(''), stressedVowel(form));
}

export interface CliticSplit {
  host: string;
  clitics: string[];
}

/** The ways to read a folded word as a verb form with pronouns attached. Hosts are unverified. */
export function splitClitics(word: string): CliticSplit[] {
  const splits: CliticSplit[] = [];
  for (let cut = Math.max(2, word.length - LONGEST_RUN); cut <= word.length - 2; cut++) {
    const clitics = CLITIC_RUNS.get(word.slice(cut));
    if (clitics === undefined) continue;
    const host = word.slice(0, cut);
    if (host.endsWith('mo')) splits.push({ host: `${host}s`, clitics });
    else if (clitics[0] === 'os' && /[aei]$/.test(host)) splits.push({ host: `${host}d`, clitics });
    else splits.push({ host, clitics });
  }
  return splits;
}
