/** Classes of verbs, by lemma. */
import { list } from './list';

export const VERB_CLASSES = {
  copula: list('ser estar parecer'),
  /** The thing is the subject, and the person an indirect object. */
  liking: list('gustar encantar fascinar interesar doler apetecer molestar importar'),
  /** Of those, the ones with no other everyday use. */
  gustar: list('gustar encantar'),
  /** Take an infinitive with nothing between. */
  modal: list('querer poder deber necesitar soler preferir desear intentar lograr decidir planear'),
  aInfinitive: list(
    'empezar comenzar aprender ayudar enseñar atrever invitar obligar animar acostumbrar motivar inspirar',
  ),
  /** Take no infinitive, so one that is joined to them by y is a second verb. */
  activity:
    list(`estudiar trabajar bailar cantar comer beber caminar correr nadar jugar leer escuchar
    hablar cocinar visitar usar vivir dormir escribir viajar comprar tomar levantar despertar duchar
    desayunar almorzar cenar limpiar lavar montar tocar practicar llegar regresar abrir cerrar`),
  /** Seldom have an object. */
  intransitive: list(`viajar caminar trabajar sonreír reír llorar dormir nadar correr llover nevar
    crecer descansar gritar pasear charlar sufrir`),
  /** Never used without their pronoun. */
  reflexive: list('quejar arrepentir atrever suicidar abstener jactar'),
  /** Que after these takes the subjunctive. */
  wishing: list(
    'querer desear pedir recomendar aconsejar preferir necesitar permitir prohibir exigir rogar impedir dudar',
  ),
  /** Que after these takes the indicative, unless they are negated. */
  believing: list('creer pensar saber opinar'),
  /** Their object is often a person, who then needs a. */
  personObject: list(`visitar conocer ayudar amar ver llamar invitar admirar respetar abrazar
    besar extrañar apoyar cuidar escuchar mirar matar salvar acompañar odiar proteger saludar
    adorar inspirar convencer engañar rescatar educar criar entrevistar perdonar echar consolar
    telefonear adoptar animar asustar atacar castigar complacer contratar felicitar insultar motivar`),
  /** Take a before a known person, but have other uses too. */
  definiteObject: list(`buscar encontrar esperar llevar querer recordar describir entender
    despertar recoger oír decir preguntar dar contar enseñar pedir dejar`),
  /** Their object is nearly always a person, so a name after them is a person's. */
  onlyPersonObject: list(
    'ayudar invitar abrazar besar matar saludar convencer engañar entrevistar felicitar insultar complacer',
  ),
  /** The person is their indirect object. */
  telling: list('decir preguntar contar explicar dar regalar enseñar mostrar pedir'),
  /** Their object takes no preposition when it is a thing. */
  thingObject: list('visitar escuchar ver explorar conocer'),
  /** Go on for a time, which para cannot give. */
  lasting:
    list(`vivir estudiar trabajar jugar dormir esperar hablar caminar correr estar ser conocer
    viajar nadar bailar llorar practicar tocar visitar ver mirar manejar conducir`),
  /** Do not move, so their place takes en. */
  staying: list('vivir trabajar estudiar nacer estar quedar'),
  /** Their subject may follow them, so a noun before may belong to something else. */
  impersonal: list('haber llover nevar hacer'),
  /** Describe states, whose past is the imperfect. */
  stative: list('ser estar tener querer gustar encantar saber vivir haber poder necesitar parecer'),
};
