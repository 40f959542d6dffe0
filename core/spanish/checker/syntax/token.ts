import { plainReading } from '../lexicon/reading';
import type { Entry, Features, Reading, Tag } from '../lexicon/reading';
import { selector } from './selector';

const NO_ENTRY: Entry = { readings: [], variants: [] };
const EDGE = plainReading('', 'EDGE');
const UNREAD = plainReading('', 'FOREIGN');

/**
 * A word or mark, linked to its neighbours. A sentence lies between two edges, each of which is
 * its own outer neighbour, so that a rule can look any distance either way.
 */
export class Token implements Features {
  prev: Token = this;
  next: Token = this;
  /** In lower case. */
  readonly word: string;
  /** The word that the writer had in this place, before any fix. */
  typed: string;
  entry = NO_ENTRY;
  /** The readings that the tagger chooses among, and its choice. */
  options: Reading[];
  reading: Reading;

  /** `gap` is the space before it. A corrected word keeps the offsets of what it replaced. */
  constructor(
    readonly text: string,
    readonly gap: string,
    readonly start: number,
    readonly end: number,
  ) {
    this.word = text.normalize('NFC').toLowerCase();
    this.typed = this.word;
    this.reading = text === '' ? EDGE : UNREAD;
    this.options = [this.reading];
  }

  get tag(): Tag {
    return this.reading.tag;
  }

  get lemma(): string {
    return this.reading.lemma;
  }

  get gender(): Features['gender'] {
    return this.reading.gender;
  }

  get number(): Features['number'] {
    return this.reading.number;
  }

  /** As it is written in the middle of a sentence. */
  get plain(): string {
    return this.tag === 'NAME' ? this.text : this.word;
  }

  /** selector.ts explains the notation. */
  is(description: string): boolean {
    return selector(description)(this);
  }

  /** The nearest earlier token that does not fit the description. */
  before(skipped: string): Token {
    let token = this.prev;
    while (token.tag !== 'EDGE' && token.is(skipped)) token = token.prev;
    return token;
  }

  /** The nearest later token that does not fit the description. */
  after(skipped: string): Token {
    let token = this.next;
    while (token.tag !== 'EDGE' && token.is(skipped)) token = token.next;
    return token;
  }
}

export function link(tokens: Token[]): void {
  tokens.reduce((previous, token) => {
    previous.next = token;
    token.prev = previous;
    return token;
  });
}

/** From one token to another, both included, or to the sentence's end. */
export function span(first: Token, last?: Token): Token[] {
  const tokens: Token[] = [];
  for (let token = first; token.tag !== 'EDGE' && token.prev !== last; token = token.next)
    tokens.push(token);
  return tokens;
}

export function textOf(tokens: Token[], spell = (token: Token): string => token.plain): string {
  return tokens.map((token, i) => (i === 0 ? '' : token.gap) + spell(token)).join('');
}
