/** A keystroke's answer in two steps: what fills the screen, and the whole once the typing pauses. */
import type { Pack } from '@/core/dictionary/pack';
import { isSpelled } from '@/core/dictionary/search/ranking';
import { searchWords } from '@/core/dictionary/search/search';
import type { SearchResult } from '@/core/dictionary/search/search';

/** The rows that fit above a keyboard, with some to spare. */
const FIRST_ROWS = 7;
/** A few letters spell some rare word on the way to most common ones. */
const FEW_LETTERS = 3;

export interface Answer extends SearchResult {
  /** Otherwise suggestions, terms and articles come above the words. */
  wordsLead: boolean;
}

/** A rare word typed whole is as likely to be slang or a slip. */
function leadsWithWords({ hits, gloss, headword }: SearchResult): boolean {
  const [best] = hits;
  if (best === undefined || gloss.length > 0 || best.match === 'equivalentPrefix') return false;
  // Only its English stem was found, so it may be a loanword that the encyclopedia has: ghosting.
  if (best.equivalent?.language === 'en' && headword === null) return false;
  const isShort = (best.via?.form ?? best.lemma.headword).length <= FEW_LETTERS;
  return !isSpelled(best) || (isShort ? hits : [best]).some(({ lemma }) => lemma.band !== null);
}

let begun: ReturnType<typeof searchWords> | undefined;

/** Nothing comes later above what this shows, so that no row moves under a finger. */
export async function beginAnswer(packs: Pack[], query: string, only?: string): Promise<Answer> {
  const { result, withExtras } = await (begun = searchWords(packs, query, only));
  const wordsLead = leadsWithWords(result);
  return {
    ...(wordsLead ? result : await withExtras()),
    wordsLead,
    hits: result.hits.slice(0, FIRST_ROWS),
    gloss: result.gloss.slice(0, FIRST_ROWS),
  };
}

/** Takes the arguments of the last `beginAnswer`, whose queries it does not repeat. */
export async function finishAnswer(packs: Pack[], query: string, only?: string): Promise<Answer> {
  const { result, withExtras } = await (begun ?? searchWords(packs, query, only));
  return { ...(await withExtras()), wordsLead: leadsWithWords(result) };
}
