/** The reference as the builder writes it and the app reads it. */
import type { Tense } from '../spanish/slots';

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'] as const;
export type Level = (typeof LEVELS)[number];

export interface Trilingual {
  zh: string;
  en: string;
  es: string;
}

/** A run of text. Unstyled and bold runs may hold Spanish words; the other styles never do. */
export interface Span {
  text: string;
  style?: 'bold' | 'notation' | 'wrong';
  /** The id of the article that this run links to. */
  link?: string;
}
export type RichText = Span[];

export interface Question {
  prompt: RichText;
  /** The options of a choice. A gap-fill has none. */
  options: string[];
  answers: string[];
  explanation: RichText;
}

export type Block =
  | { type: 'heading'; text: RichText }
  | { type: 'paragraph'; text: RichText }
  | { type: 'list'; ordered: boolean; items: RichText[] }
  | { type: 'table'; header: RichText[]; rows: RichText[][] }
  | { type: 'examples'; rows: { es: RichText; zh: RichText }[] }
  | { type: 'mistakes'; rows: { wrong: RichText; right: RichText; why: RichText }[] }
  | { type: 'conjugation'; verbs: string[]; tense: Tense }
  | { type: 'quiz'; questions: Question[] };

/** What a list shows of an article. */
export interface ArticleSummary {
  id: string;
  title: Trilingual;
  summary: Trilingual;
  level: Level;
}

export interface Article extends ArticleSummary {
  blocks: Block[];
  related: string[];
}

export interface Section {
  id: string;
  part: 'pronunciation' | 'grammar';
  title: Trilingual;
  articles: string[];
}

export function plainText(text: RichText): string {
  return text.map((span) => span.text).join('');
}

/** One phoneme of the sound chart. */
export interface Sound {
  ipa: string;
  spellings: string[];
  words: string[];
  /** How it compares with pinyin, in Chinese. */
  hint: string;
  article: string;
}

/** Words that differ in one sound, for listening drills. */
export interface Contrast {
  id: string;
  title: Trilingual;
  article: string;
  pairs: [string, string][];
}

export interface SoundGuide {
  groups: { title: Trilingual; sounds: Sound[] }[];
  contrasts: Contrast[];
}
