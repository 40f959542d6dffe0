/** The closed classes, which the checker needs in more detail than a dictionary gives. */
import { groupBy } from '../../../collections';
import { CLITICS } from '../../clitics';
import type { Slot } from '../../slots';
import { list } from '../words/list';
import { AGREEING_SLOTS, plainReading } from './reading';
import type { Reading, Tag } from './reading';

/** Masculine, feminine and their plurals. A - is a gap. */
const DETERMINERS = list(`el,la,los,las un,una,unos,unas mi,mi,mis,mis tu,tu,tus,tus su,su,sus,sus
  cuyo,cuya,cuyos,cuyas algún,alguna,algunos,algunas ningún,ninguna,-,- cualquier,cualquier,-,-`);
const DETERMINERS_OR_PRONOUNS = list(`este,esta,estos,estas ese,esa,esos,esas
  aquel,aquella,aquellos,aquellas nuestro,nuestra,nuestros,nuestras vuestro,vuestra,vuestros,vuestras
  mucho,mucha,muchos,muchas muchísimo,muchísima,muchísimos,muchísimas poco,poca,pocos,pocas
  tanto,tanta,tantos,tantas cuanto,cuanta,cuantos,cuantas cuánto,cuánta,cuántos,cuántas
  todo,toda,todos,todas otro,otra,otros,otras demasiado,demasiada,demasiados,demasiadas
  -,-,varios,varias -,-,ambos,ambas bastante,bastante,bastantes,bastantes tal,tal,tales,tales`);
const PRONOUNS = list(`él,ella,ellos,ellas -,-,nosotros,nosotras -,-,vosotros,vosotras yo,yo,-,-
  tú,tú,-,- vos,vos,-,- usted,usted,ustedes,ustedes uno,una,unos,unas alguno,alguna,algunos,algunas
  ninguno,ninguna,-,- éste,ésta,éstos,éstas ése,ésa,ésos,ésas aquél,aquélla,aquéllos,aquéllas
  quién,quién,quiénes,quiénes cuál,cuál,cuáles,cuáles`);
const POSSESSIVE_ADJECTIVES = list('mío,mía,míos,mías tuyo,tuya,tuyos,tuyas suyo,suya,suyos,suyas');

const INVARIABLE: [Tag, Iterable<string>][] = [
  ['CLITIC', CLITICS],
  ['DET', list('cada demás qué lo')],
  [
    'PRON',
    list(`mí ti conmigo contigo consigo ello esto eso aquello algo nada alguien nadie qué
    cualquiera demás`),
  ],
  [
    'PREP',
    list(`a al ante bajo con contra de del desde durante en entre excepto hacia hasta
    mediante para por salvo según sin sobre tras`),
  ],
  ['CONJ', list('y e o u ni pero sino mas')],
  [
    'SUB',
    list('que porque aunque si cuando como donde adonde mientras pues quien quienes cual cuales'),
  ],
  [
    'ADV',
    list(`no sí muy tan más menos mucho muchísimo poco tanto demasiado bastante ya cómo cuándo
    dónde adónde sólo aun aún así también tampoco`),
  ],
];

/** Function words that are everyday nouns, verbs or adjectives too. The rest (la, the note) are not. */
export const ALSO_CONTENT_WORDS = list('como bajo sobre para entre nada este consigo salvo');

/** Roughly the rarity of a word among the commonest fifty. */
const COST = 3;
const STANDING_ALONE_COST = 4.5;

function paradigmReadings(paradigm: string, tag: Tag, cost: number): Reading[] {
  const forms = paradigm.split(',').map((form) => (form === '-' ? undefined : form));
  const formAt = (slot: Slot): string | undefined =>
    forms[AGREEING_SLOTS.findIndex((each) => each === slot)];
  const showsGender = forms[0] !== forms[1] || forms[2] !== forms[3];
  return AGREEING_SLOTS.flatMap((slot, i) => {
    const form = forms[i];
    if (form === undefined || (!showsGender && i % 2 === 1)) return [];
    const gender = i % 2 === 0 ? 'm' : 'f';
    return plainReading(form, tag, {
      lemma: forms[0] ?? forms[2] ?? form,
      gender: showsGender ? gender : null,
      number: i < 2 ? 'sg' : 'pl',
      slots: [slot],
      source: 'core',
      cost,
      formAt,
    });
  });
}

const inflected = (paradigms: Set<string>, tag: Tag, cost = COST): Reading[] =>
  [...paradigms].flatMap((paradigm) => paradigmReadings(paradigm, tag, cost));

export const FUNCTION_WORDS: ReadonlyMap<string, Reading[]> = groupBy(
  [
    ...inflected(DETERMINERS, 'DET'),
    ...inflected(DETERMINERS_OR_PRONOUNS, 'DET'),
    ...inflected(DETERMINERS_OR_PRONOUNS, 'PRON', STANDING_ALONE_COST),
    ...inflected(PRONOUNS, 'PRON', STANDING_ALONE_COST),
    ...inflected(POSSESSIVE_ADJECTIVES, 'ADJ'),
    ...INVARIABLE.flatMap(([tag, words]) =>
      Array.from(words, (word) => plainReading(word, tag, { source: 'core', cost: COST })),
    ),
  ],
  ({ form }) => form,
);
