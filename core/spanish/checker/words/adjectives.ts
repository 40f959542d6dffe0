/** Classes of adjectives, by lemma. */
import { list } from './list';

export const ADJECTIVE_CLASSES = {
  /** Used unchanged to say how: hablan rápido. */
  manner: list(`rápido claro alto bajo duro fuerte lento temprano derecho directo fácil barato caro
    fijo seguido distinto diferente mejor peor seguro`),
  /** Used unchanged in linking phrases and as adverbs of other kinds: junto a, solo hoy. */
  linking: list(`solo junto mismo primero medio justo debido dado respecto incluido igual pronto
    gratis puesto visto cierto previo conforme diario completo`),
  /** Nouns at heart, which need not agree: ojos café, palabras clave. */
  invariable: list(`café rosa naranja violeta lila turquesa clave estándar extra modelo límite
    piloto beige granate macho hembra récord relámpago estrella súper porno pop sexy tabú norte
    sur este oeste online punta pirata fantasma base tipo ex mini light beis ultravioleta
    transgénero estado gay sinónimo alerta carmesí`),
  colour: list(`rojo azul verde amarillo negro blanco gris marrón morado castaño rubio rosado
    anaranjado moreno`),
  /** States, which may describe the subject from after the object: llegó a casa contento. */
  state: list(`contento feliz triste solo junto enfermo borracho tranquilo nervioso vivo muerto
    sano listo desnudo descalzo libre furioso orgulloso lleno vacío despierto quieto alegre ansioso
    satisfecho dispuesto joven entero limpio intacto ileso atento molesto inmóvil impaciente`),
  /** Said with estar, never ser. */
  withEstar: list(`contento enfermo enojado enfadado emocionado preocupado enamorado lleno vacío
    embarazado sentado dormido asustado estresado deprimido ubicado situado muerto entusiasmado
    agotado despierto acostumbrado disponible frustrado roto furioso mojado hinchado decepcionado
    acostado aterrorizado avergonzado harto desnudo descalzo`),
  /** Said with ser, never estar. */
  withSer: list(`inteligente importante famoso necesario posible imposible favorito popular
    responsable honesto extrovertido introvertido talentoso trabajador atlético generoso obvio
    estudioso ambicioso creativo común único afortunado alérgico inseparable
    bilingüe vegetariano leal sabio carismático inolvidable útil capaz`),
  /** Said of people far more often than of things. */
  trait: list(`delgado gordo flaco guapo rubio moreno simpático antipático tímido cariñoso generoso
    perezoso trabajador talentoso extrovertido introvertido honesto estudioso atlético casado soltero
    contento cansado enfermo orgulloso`),
  /** Give an opinion of one thing, and name no class of things. */
  praising: list(`interesante bonito hermoso precioso simpático amable inteligente divertido famoso
    maravilloso increíble inolvidable fantástico excelente terrible horrible grande`),
  /** Classify, and so follow the noun. */
  postposed: list(`favorito chino español inglés francés alemán italiano japonés mexicano americano
    coreano europeo asiático nacional internacional primario secundario político social familiar
    profesional musical`),
  /** Often stand before the noun. */
  preposed: list(`bueno malo grande nuevo viejo pequeño primero segundo tercero último próximo mejor
    peor mismo propio único mayor menor largo verdadero antiguo diferente distinto cierto`),
  /** Es … que takes the subjunctive. */
  judging:
    list(`importante necesario posible imposible probable improbable mejor normal raro esencial
    imprescindible fundamental lógico natural preferible recomendable conveniente urgente extraño`),
  /** Es … que takes the indicative. */
  asserting: list('obvio evidente cierto verdad seguro indudable'),
  /** Es … takes an infinitive as its subject. */
  evaluating: list(`difícil fácil importante necesario posible imposible divertido interesante bueno
    mejor aburrido agradable peligroso útil`),
};
