/** Where a verb must be an infinitive, a gerund or a participle. */
import { attachClitics } from '../../clitics';
import type { Slot } from '../../slots';
import type { Fix, Rule } from '../rule';
import { isMainVerb, sentenceStart, verbStart } from '../syntax/clause';
import type { Token } from '../syntax/token';
import { VERB_CLASSES } from '../words/verbs';

const COMMON_VERB_COST = 10;

function inSlot(verb: Token, slot: Slot, cue: Token): Fix {
  const reading = verb.is('@verbal')
    ? verb.reading
    : verb.options.find(({ tag }) => tag === 'VERB');
  const form = reading?.formAt(slot);
  return {
    text: form === undefined ? undefined : attachClitics(form, verb.reading.clitics),
    names: { cue: cue.word },
  };
}

/** A verb that closes a relative or other clause may be followed by the main one: lo que quiero es. */
function closesClause(verb: Token): boolean {
  return (
    !isMainVerb(verb) && verbStart(verb).before('!SUB|@question|@pause').is('SUB&-porque|@question')
  );
}

export const VERB_FORM_RULES: Rule[] = [
  {
    id: 'after-preposition',
    kind: 'verbForm',
    reason: {
      zh: '前置词 {cue} 后面的动词要用原形：{from} 应改为 {to}。',
      en: 'After the preposition {cue}, a verb is an infinitive: {to}, not {from}.',
      es: 'Tras la preposición {cue}, el verbo va en infinitivo: {to}, no {from}.',
    },
    on: '=VERB&@core&-?NOUN&-@enclitic&-veremos&-hace&-hacía&-hará&-@copula&-~haber|=GER&@core',
    fix(verb) {
      const cue = verb.before('no');
      // Any verb may have a noun that is spelled like it: a nado, de acampe.
      if (
        /[oae]$/.test(verb.word) &&
        verb.is('VERB&-@past') &&
        (verb.reading.cost > COMMON_VERB_COST || verb.is('nado'))
      )
        return undefined;
      return cue.is('a|de|para|por|sin|en|con') && cue.is('!@capitalised&-@opening')
        ? inSlot(verb, 'base', cue)
        : undefined;
    },
  },
  {
    id: 'after-verb',
    kind: 'verbForm',
    article: 'infinitive-periphrases',
    reason: {
      zh: '{cue} 已经变位，跟在它后面的动词要用原形：{from} 应改为 {to}。',
      en: '{cue} is already conjugated, so the next verb is an infinitive: {to}, not {from}.',
      es: '{cue} ya está conjugado, así que el verbo siguiente va en infinitivo: {to}, no {from}.',
    },
    on: '?VERB&@core|=GER&@core',
    fix(verb) {
      const { prev } = verb;
      // Estudio may be a noun, but not after tengo que or puedo.
      const isVerb =
        verb.is('=VERB|=GER') ||
        (verb.is('estudio|trabajo|cocino|juego|camino') && prev.is('que|~poder|~deber')) ||
        verb.is('habla|escucha|mira|espera|busca') ||
        (verb.is('NOUN') && prev.is('~poder|~soler'));
      if (!isVerb) return undefined;
      if (prev.is('que') && prev.prev.is('~tener') && !closesClause(prev.prev))
        return inSlot(verb, 'base', prev.prev);
      if (
        prev.is('!VERB') ||
        prev.is('!@modal|@gustar') ||
        verb.is('es|son|era|hace') ||
        closesClause(prev)
      )
        return undefined;
      return verb.is('GER') && prev.is('~lograr|~decidir|~intentar')
        ? undefined
        : inSlot(verb, 'base', prev);
    },
  },
  {
    id: 'noun-like-verb',
    kind: 'verbForm',
    reason: {
      zh: '{from} 在这里是动词，在 {cue} 后面要用原形 {to}。',
      en: '{from} is a verb here, and after {cue} an infinitive: {to}.',
      es: '{from} es aquí un verbo, y tras {cue} va en infinitivo: {to}.',
    },
    on: 'a|para',
    fix(cue) {
      const verb = cue.next;
      return (cue.is('para') || cue.prev.is('~ir|@aInfinitive')) &&
        verb.is('NOUN&?VERB&-casa&-cena&-visita&-consulta&-práctica&-@pl') &&
        verb.next.is('@language|mejor|un|una|@possessive') &&
        verb.next.next.is('!@time') &&
        verb.options.some(({ lemma }) => VERB_CLASSES.activity.has(lemma))
        ? { ...inSlot(verb, 'base', cue), first: verb, last: verb }
        : undefined;
    },
  },
  {
    id: 'same-subject',
    kind: 'verbForm',
    article: 'subjunctive-wishes',
    reason: {
      zh: '两个动词的主语相同时，{cue} 后面直接用原形：{from} 应改为 {to}。',
      en: 'When both verbs have one subject, {cue} takes an infinitive: {to}, not {from}.',
      es: 'Con un mismo sujeto, {cue} lleva infinitivo: {to}, no {from}.',
    },
    on: 'que',
    fix({ prev, next }) {
      const verb = next.is('yo') ? next.next : next;
      const isOwnWish =
        prev.is('quiero|necesito|deseo|espero') &&
        verb.is(next.is('yo') && prev.is('!espero') ? '@first' : '@first&@present');
      return isOwnWish ? { last: verb, text: verb.lemma, names: { cue: prev.word } } : undefined;
    },
  },
  {
    id: 'gerund-subject',
    kind: 'verbForm',
    reason: {
      zh: '动词作主语时用原形，不用副动词：{from} 应改为 {to}。',
      en: 'A verb that is the subject is an infinitive, not a gerund: {to}, not {from}.',
      es: 'El verbo que hace de sujeto va en infinitivo, no en gerundio: {to}, no {from}.',
    },
    on: 'GER&@opening',
    fix(gerund) {
      const verb = gerund.after('NOUN|DET|PREP|NAME|ADJ');
      return verb.is('es|era') &&
        verb.after('@degree').is('ADJ|mi') &&
        verb.after('ADV|ADJ').is('!INF|que|como')
        ? inSlot(gerund, 'base', verb)
        : undefined;
    },
  },
  {
    id: 'after-haber',
    kind: 'verbForm',
    article: 'participle',
    reason: {
      zh: '助动词 {cue} 后面接过去分词，而且分词不变性数：{from} 应改为 {to}。',
      en: '{cue} is followed by the participle, which never changes: {to}, not {from}.',
      es: 'Tras {cue} va el participio, que no varía: {to}, no {from}.',
    },
    on: '~haber&VERB&-hay',
    fix(auxiliary) {
      const verb = auxiliary.next;
      const isPerfect = auxiliary.is('he|has|ha|hemos|han');
      const participle = verb.options.find(({ tag, form }) => tag === 'PART' && form === verb.word);
      const place = { first: verb, last: verb };
      if (participle !== undefined)
        return isPerfect
          ? { ...place, text: participle.formAt('base'), names: { cue: auxiliary.word } }
          : undefined;
      return isPerfect && verb.is('=VERB|=GER|=INF') && verb.is('!@enclitic')
        ? { ...place, ...inSlot(verb, 'participle', auxiliary) }
        : undefined;
    },
  },
  {
    id: 'after-estar',
    kind: 'verbForm',
    article: 'gerund-periphrases',
    reason: {
      zh: '表示动作正在进行或仍在继续，{cue} 后面用副动词：{from} 应改为 {to}。',
      en: 'For an action under way, {cue} takes the gerund: {to}, not {from}.',
      es: 'Para una acción en curso, {cue} lleva gerundio: {to}, no {from}.',
    },
    on: '=INF&@core',
    fix(verb) {
      const cue =
        verb.prev.is('a') && verb.prev.prev.is('~seguir|~continuar') ? verb.prev.prev : verb.prev;
      const takesGerund =
        cue.is('~estar|~seguir|~continuar') &&
        cue.is('VERB|INF') &&
        sentenceStart(cue).is('!entre|en') &&
        !closesClause(cue);
      return takesGerund ? { ...inSlot(verb, 'gerund', cue), first: cue.next } : undefined;
    },
  },
];
