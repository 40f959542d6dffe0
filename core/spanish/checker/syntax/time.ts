/** What a sentence's words say of when it happens. */
import { sentenceStart } from './clause';
import { span } from './token';
import type { Token } from './token';

/** The words from a token on that name a finished time: ayer, el año pasado, hace dos días. */
export function pastTimeAt(token: Token): Token[] | undefined {
  if (token.prev.is('PREP|que|como')) return undefined;
  if (token.is('ayer|anoche|anteayer')) return token.prev.is('DET') ? undefined : [token];
  if (token.is('el|la') && token.next.is('@time') && token.next.next.is('pasado|pasada'))
    return span(token, token.next.next);
  const unit = token.after('NUM|DET');
  return token.is('hace') && unit !== token.next && unit.is('@duration') && unit.next.is('!que')
    ? span(token, unit)
    : undefined;
}

/** The words from a token on that name a time to come: mañana, el próximo año. */
export function comingTimeAt(token: Token): Token[] | undefined {
  if (token.is('mañana')) return [token];
  const words = [token, token.next, token.next.next];
  return token.is('el|la') &&
    words.some((word) => word.is('~próximo')) &&
    words.some((word) => word.is('año|mes|semana|@weekday|@season'))
    ? words
    : undefined;
}

/** Whether anything in the sentence besides this token points to the past. */
export function isSetInPast(token: Token): boolean {
  return span(sentenceStart(token)).some(
    (other) => other !== token && (other.is('@past|@year') || pastTimeAt(other) !== undefined),
  );
}
