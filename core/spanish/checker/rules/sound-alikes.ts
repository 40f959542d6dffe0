/** One word written for another that looks or sounds like it. */
import { patternRule } from '../patterns';

export const SOUND_ALIKE = patternRule(
  {
    id: 'sound-alike',
    kind: 'spelling',
    reason: {
      zh: '{from} 和 {to} 拼写或读音相近，却是两个不同的词，这里要用 {to}。',
      en: '{from} and {to} look or sound alike, but are different words. Here it is {to}.',
      es: '{from} y {to} se parecen, pero son palabras distintas; aquí va {to}.',
    },
  },
  `EDGE|ya|no|yo|CLITIC|nunca [e] ?PART&@m&@sg → he
    se|le|me|te|nos|les [a] ?PART&@m&@sg → ha
    que CLITIC|no* [halla] =PART&@m&@sg&-@state&-@withEstar → haya
    ~ir [ha] INF → a
    ~haber [echo] → hecho
    [hecho] de menos → echo
    un|mi|tu|su [pero] @pause|VERB|CLITIC|ADJ|y → perro
    yo [jugo] → juego
    yo|él|ella|no|me|se|te|le|que|cuando|siempre|nunca [iva] → iba
    [viente] NOUN&@pl|y → veinte
    el|la|mi|tu|su [major] NOUN → mejor
    la|una|mi|tu|su|esta [cuidad] → ciudad
    ~tener|hay [cuarto] NOUN&@pl → cuatro
    en|a mi|tu|su [cuatro] !NOUN|por → cuarto
    se [calló] al|del suelo|agua|árbol → cayó
    @subject|no|CLITIC&-lo [tubo] que|DET → tuvo
    la|una|esta|esa [seria] de|@stop|~favorito|es → serie
    PREP&-de|hace|son|y [cuarto] NOUN&@pl&@duration → cuatro
    [cuidades] → ciudades
    DET&@f|gran|de|ADJ [cuidad] → ciudad
    ~estar [sentando] en|al|allí|aquí|con → sentado
    en el|la|mi|un [futura] @pause|VERB|CONJ|porque → futuro
    de vez [un|a] cuando → en
    PREP [nos] =NOUN&@core&-?VERB → nuestro
    PREP|EDGE|y [se] =NOUN&@core&-?VERB → su
    @possessive|el [primo] año|día|trabajo|viaje|semestre|trimestre → primer
    ~tener el [caballo] corto|largo|rizado|liso|rubio → cabello
    EDGE [hora] VERB → ahora
    ADJ|bien|mucho [parque] @subject|no|CLITIC* VERB&-@third → porque
    yo|no [salo] de|con|a → salgo
    @copula|NOUN [mui|mu] ADJ|bien → muy
    NOUN&@pl [nueves] !NOUN → nuevos
    ojos [morrones] → marrones
    al|lo [meno] → menos
    ~hablar|~estudiar|~aprender|~enseñar [ingle] → inglés
    @gustar [mocho] → mucho
    ~comer|@gustar|de|y ~el* [sandia] → sandía
    dios|es [mio] → mío
    yo [so] → soy`,
);
