/** The tagger's view of a text, in the dictionary's terms, for code outside the checker. */
import { unique } from '../../collections';
import type { WordClass } from '../../dictionary/model';
import type { Pack } from '../../dictionary/pack';
import type { Slot } from '../slots';
import type { WordSpan } from '../text';
import { lexiconOf } from './lexicon/lexicon';
import type { Tag } from './lexicon/reading';
import { tagSentences } from './syntax/tagger';
import { span } from './syntax/token';
import type { Token } from './syntax/token';

export interface TaggedWord extends WordSpan {
  /** Whether it is a Spanish word, accents aside. */
  known: boolean;
  lemma: string;
  pos: WordClass;
  slot: Slot | null;
  /** Every headword that it could be a form of, accents aside. */
  lemmas: string[];
}

const CLASS_OF_TAG: Partial<Record<Tag, WordClass>> = {
  NOUN: 'noun',
  NAME: 'properNoun',
  ADJ: 'adjective',
  ADV: 'adverb',
  VERB: 'verb',
  INF: 'verb',
  GER: 'verb',
  PART: 'verb',
  DET: 'determiner',
  NUM: 'numeral',
  PRON: 'pronoun',
  CLITIC: 'pronoun',
  PREP: 'preposition',
  CONJ: 'conjunction',
  SUB: 'conjunction',
  INTERJ: 'interjection',
};

function toTaggedWord(token: Token): TaggedWord {
  const { text, start, end, lemma, reading, entry } = token;
  return {
    text,
    start,
    end,
    known: token.is('!@unknown|@english'),
    lemma,
    pos: CLASS_OF_TAG[reading.tag] ?? 'unclassed',
    slot: reading.slots[0] ?? null,
    lemmas: unique([reading, ...entry.readings, ...entry.variants].map((each) => each.lemma)),
  };
}

/** The words of each sentence, without punctuation. */
export async function tagText(packs: readonly Pack[], text: string): Promise<TaggedWord[][]> {
  const edges = await tagSentences(lexiconOf(packs), text);
  return edges.map((edge) =>
    span(edge.next)
      .filter((token) => token.is('!PUNCT'))
      .map(toTaggedWord),
  );
}
