/** Classes of function words. */
import type { Person } from '../../slots';
import { list } from './list';

const personOf = (words: string, ...persons: Person[]): [string, Person[]][] =>
  Array.from(list(words), (word) => [word, persons]);

/** Tú and vos each go with the other's forms somewhere in the Americas. */
export const SUBJECT_PERSONS = new Map([
  ...personOf('yo', 1),
  ...personOf('tú vos', 2, 'vos'),
  ...personOf('él ella usted', 3),
  ...personOf('nosotros nosotras', 4),
  ...personOf('vosotros vosotras', 5),
  ...personOf('ellos ellas ustedes', 6),
]);

export const GRAMMAR_CLASSES = {
  possessive: list('mi tu su nuestro vuestro'),
  demonstrative: list('este ese aquel'),
  /** Adverbs that grade an adjective. */
  degree: list(`muy tan más menos bastante demasiado poco súper realmente extremadamente
    increíblemente totalmente completamente absolutamente`),
  /** Adverbs that may stand between a subject and its verb. */
  aside: list(`no también tampoco siempre nunca ya todavía aún solo sólo ahora casi jamás realmente
    normalmente usualmente generalmente solamente finalmente actualmente`),
  question: list('qué quién cuál cómo cuándo dónde adónde cuánto'),
  /** Adverbs that take de before a noun. */
  relational: list(
    'antes después cerca lejos dentro fuera delante detrás debajo encima alrededor enfrente',
  ),
};
