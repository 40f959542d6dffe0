/** Words that Chinese or English does without: the verb "to be", a relative, a reflexive pronoun. */
import { REFLEXIVE_PRONOUN } from '../../clitics';
import { finiteSlot } from '../../slots';
import { patternRule } from '../patterns';
import type { Rule } from '../rule';
import { sentenceStart } from '../syntax/clause';
import { subjectOf, subjectText } from '../syntax/subject';
import { personsOf } from '../syntax/inflect';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';

/** Whether the words after a verb allow only its pronominal use. */
function mustBeReflexive(verb: Token): boolean {
  const { next } = verb;
  if (verb.is('@reflexive')) return true;
  if (verb.is('~levantar|~acostar|~duchar')) {
    const isHour = next.is('a') && next.next.is('las') && next.next.after('NUM').is('!NOUN|ADJ');
    return isHour || (next.is('temprano|tarde') && next.next.is('@stop|CONJ'));
  }
  if (verb.is('~llamar'))
    return (
      next.is('NAME') &&
      (verb.is('llamo') ? verb.prev.is('EDGE|yo|,') : verb.prev.is('él|ella') && verb.is('llama'))
    );
  if (verb.is('~dar')) return next.is('cuenta') && next.after('de').is('que');
  if (verb.is('~parecer'))
    return (
      verb.after('mucho|más').is('a') && verb.after('mucho|más').after('@possessive').is('@kin|~él')
    );
  if (verb.is('~mudar')) return next.is('a') && next.next.is('NAME');
  if (verb.is('~enamorar|~graduar'))
    return next.is('de') && next.next.is('NAME|@subject|@definite');
  if (verb.is('~divertir'))
    return verb.is('!@third|@they') && verb.after('mucho').is('@pause|CONJ|en|con');
  if (verb.is('~convertir'))
    return (
      next.is('en') &&
      next.next.is('un|una|@person') &&
      span(next).filter((token) => token.is('DET|a|al')).length < 2
    );
  if (verb.is('~casar'))
    return next.is('con') && verb.is('@past') && next.next.is('NAME|@subject|@possessive');
  if (verb.is('~sentar'))
    return (
      next.is('en') && next.next.is('~el|~un') && next.next.after('!a|al|DET|@pause').is('@pause')
    );
  if (verb.is('~preocupar')) return next.is('por') && next.next.is('@possessive|@subject|mí|ti');
  if (verb.is('!~sentir')) return false;
  const feeling = verb.after('@degree');
  return (
    feeling.is(
      'ADJ&@state&-?NOUN|triste|feliz|@withEstar&-~vacío|~cansado|mal|bien|mejor|~cómodo|~seguro',
    ) && feeling.next.is('@pause|CONJ|SUB|por|con|en')
  );
}

export const MISSING_WORD_RULES: Rule[] = [
  {
    id: 'missing-copula',
    kind: 'serEstar',
    reason: {
      zh: '汉语的形容词可以直接作谓语，西班牙语不行：{subject} 和 {adjective} 之间要有系动词 {verb}。',
      en: 'Unlike Chinese, Spanish needs a verb between {subject} and {adjective}: {verb}.',
      es: 'A diferencia del chino, entre {subject} y {adjective} hace falta un verbo: {verb}.',
    },
    on: 'muy',
    fix(muy, conjugate) {
      const adjective = muy.next;
      const subject = adjective.is('ADJ|PART') ? subjectOf(muy) : undefined;
      const tokens = span(sentenceStart(muy));
      if (subject === undefined || subject.first.is('~un') || tokens.at(-1)?.is('.') !== true)
        return undefined;
      if (tokens.some((token) => token.is('VERB|INF'))) return undefined;
      const isState = adjective.is(
        '@withEstar|~cansado|~ocupado|~nervioso|~triste|~sucio|~limpio|PART',
      );
      const verb =
        conjugate(
          isState ? 'estar' : 'ser',
          finiteSlot('indicative.present', subject.persons[0] ?? 3),
        ) ?? '';
      return {
        text: `${verb} muy`,
        names: { subject: subjectText(subject), adjective: adjective.word, verb },
      };
    },
  },
  patternRule(
    {
      id: 'missing-ser',
      kind: 'serEstar',
      reason: {
        zh: '这句话缺少动词，{prev} 后面要加 ser：{to}。',
        en: 'The sentence has no verb. “Ser” goes after {prev}: {to}.',
        es: 'A la oración le falta el verbo; tras {prev} va «ser»: {to}.',
      },
    },
    `EDGE él|ella|este|esto|eso [un|una|@possessive] !poco|poquito !VERB|INF|@pause* . → es $1
    EDGE yo [un|una] @person !VERB|INF|@pause* . → soy $1`,
  ),
  {
    id: 'missing-reflexive',
    kind: 'pronoun',
    article: 'pronominal-verbs',
    reason: {
      zh: '这里用的是代词式动词 {verb}，自复代词不能省：{to}。',
      en: 'The verb here is {verb}, and its pronoun cannot be left out: {to}.',
      es: 'El verbo aquí es {verb}, y su pronombre no se omite: {to}.',
    },
    on: '@reflexive|~levantar|~acostar|~duchar|~llamar|~dar|~parecer|~mudar|~enamorar|~graduar|~divertir|~sentir|~convertir|~casar|~sentar|~preocupar',
    fix(verb) {
      if (verb.is('!VERB&-@enclitic') || verb.prev.is('?CLITIC') || !mustBeReflexive(verb))
        return undefined;
      const [person] = personsOf(verb).filter(
        (each) => subjectOf(verb)?.persons.includes(each) ?? true,
      );
      return person === undefined
        ? undefined
        : { text: `${REFLEXIVE_PRONOUN[person]} ${verb.word}`, names: { verb: `${verb.lemma}se` } };
    },
  },
  patternRule(
    {
      id: 'missing-auxiliary',
      kind: 'verbForm',
      article: 'verb-basics',
      reason: {
        zh: '{next} 没有人称，不能单独作谓语，前面要有助动词 {to}。',
        en: '{next} cannot be the main verb by itself. It needs {to} before it.',
        es: '{next} no puede ser por sí solo el verbo principal; necesita {to} delante.',
      },
    },
    `EDGE ADV|,* [yo] =GER !VERB|@pause|y* .|EDGE → estoy
    EDGE ADV|,* [yo] viajado|visto|estado|ido|sido|comido|vivido|visitado !VERB|@pause* .|EDGE → he
    EDGE ADV|,* [yo] =PART&@m&@sg&-@withEstar&-@state DET|a !VERB|@pause* .|EDGE → he`,
  ),
  patternRule(
    {
      id: 'missing-relative',
      kind: 'pronoun',
      article: 'relatives',
      reason: {
        zh: '这里少了引出从句的词：{from} 应改为 {to}。',
        en: 'The clause lacks the word that links it: {to}, not {from}.',
        es: 'Falta la palabra que introduce la oración: {to}, no {from}.',
      },
    },
    `EDGE !VERB|SUB* ~tener|hay|~conocer|~leer|~visitar a* un|una|NUM NOUN ADJ* [se] ~llamar NAME|@quote → que se
    ~hacer|~tener|~dar|~comprar|~comer|por [todo que] @subject|CLITIC* ~querer|~poder|~necesitar|~hacer → todo lo que
    EDGE [que] CLITIC|más* quiero|necesito|gusta es → lo que
    VERB&-@believing&-~decir&-@stative|GER|hay|~tener|~ser|@gustar PREP* un|una|@possessive ADJ* NOUN ADJ* [se] llama|llaman NAME|@quote → que se
    VERB PREP la|el NOUN&@thing [se] llama NAME|@quote → que se
    EDGE|PREP&-sobre&-de&-del&-ante|INF&-~decir|~tener|es [todo que] @subject|CLITIC* VERB → todo lo que
    EDGE @aside* hay|tengo|conozco a* un|una|~mucho|NUM|~algún @person ADJ* [=VERB&@they|=VERB&@third&-hace&-hacía] → que $1
    EDGE ~el|~un @preposed&ADJ* @person|@countable ADJ* [yo] VERB !VERB|SUB|CONJ|PUNCT* es|fue|era → que yo
    ~el @place|lugar|casa|pueblo [que] yo* vivo|vivimos|nací|crecí|vivía !DET → donde
    ~el|~un lugar|país [que] me|yo* @modal|@gustar ir|viajar !a|de → al que`,
  ),
  patternRule(
    {
      id: 'place-before-hay',
      kind: 'preposition',
      article: 'hay-estar',
      reason: {
        zh: '“某处有……”里的地点不是 hay 的主语，{cue} 前面要加 en：{to}。',
        en: 'The place is not the subject of “hay”, so {cue} needs “en”: {to}.',
        es: 'El lugar no es el sujeto de «hay», así que {cue} necesita «en»: {to}.',
      },
    },
    'EDGE [@definite] @place|casa|clase|mesa|calle|familia no* hay !que → en $1',
  ),
];
