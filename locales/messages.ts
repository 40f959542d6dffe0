/** The interface's text: a file a feature, each with the three languages. */
import type { Language } from '@/core/protocol/languages';

import account from './account.json';
import ai from './ai.json';
import assistants from './assistants.json';
import camera from './camera.json';
import common from './common.json';
import conjugation from './conjugation.json';
import device from './device.json';
import encyclopedia from './encyclopedia.json';
import entry from './entry.json';
import feedback from './feedback.json';
import membership from './membership.json';
import notes from './notes.json';
import packs from './packs.json';
import papers from './papers.json';
import practice from './practice.json';
import pronunciation from './pronunciation.json';
import reader from './reader.json';
import reference from './reference.json';
import review from './review.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';
import transfer from './transfer.json';
import wordBook from './word-book.json';
import words from './words.json';

const FEATURES = [
  account,
  ai,
  assistants,
  camera,
  common,
  conjugation,
  device,
  encyclopedia,
  entry,
  feedback,
  membership,
  notes,
  packs,
  papers,
  practice,
  pronunciation,
  reader,
  reference,
  review,
  search,
  settings,
  sync,
  transfer,
  wordBook,
  words,
] as const;

type AllOf<Union> = (Union extends unknown ? (part: Union) => void : never) extends (
  whole: infer Whole,
) => void
  ? Whole
  : never;
type MessagesIn<Code extends Language> = AllOf<(typeof FEATURES)[number][Code]>;
export type Messages = MessagesIn<'zh'>;

function messagesIn<Code extends Language>(language: Code): MessagesIn<Code> {
  return Object.assign({}, ...FEATURES.map((feature) => feature[language])) as MessagesIn<Code>;
}

/** A language that lacks one of Chinese's keys fails the type check here. */
export const MESSAGES: Record<Language, Messages> = {
  zh: messagesIn('zh'),
  en: messagesIn('en'),
  es: messagesIn('es'),
};
