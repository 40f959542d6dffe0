import { corePacks } from '@/testing/helpers';

import { traceText } from '../check';
import { applyEdits } from '../finding';
import { RULES } from './all';

const packs = corePacks();

/** A rule's id, then sentences in which it turns [this>into this]. */
const CASES = `
mark-spacing: Hola[,vivo>, vivo] aquí[.Soy>. Soy] Ana. | Vivo [aquí ,>aquí,] en [Pekín .>Pekín.]
chinese-mark: Tengo un perro[，un>, un] gato y un pez[。>.] | Leí[《> «]Platero[》>»].
word-division: [Aveces>A veces] ceno fuera. | Ven [con migo>conmigo].
english-word: Compré pan [and>y] leche.
repeated-word: Vivo [con con>con] mis tíos.
place-name: Quiero conocer [Spain>España].
misconjugated: Yo no [sabo>sé] nadar. | [Tení>Tuve] un problema. | He [rompido>roto] el vaso. | Nosotros [quieremos>queremos] ir. | Nosotros [vivemos>vivimos] aquí. | Ayer [tocé>toqué] el piano. | Ayer Ana [escribó>escribió] una carta.
misspelled: Es muy [intelligente>inteligente]. | Mi [ermano>hermano] vive lejos. | [Simpre>Siempre] llego tarde. | Hablo con [lagente>la gente]. | Me habló de su [trabaja>trabajo]. | [Anque>Aunque] tengo sueño, leo.
sound-alike: Ya [e>he] comido. | Voy [ha>a] salir. | Vimos una [seria>serie] de médicos. | Hay muchas [cuidades>ciudades]. | Yo [iva>iba] en bici.
enye: Tengo veinte [anos>años].
accent: Me gusta la [musica>música]. | Ella [tenia>tenía] un gato. | Tengo un [exámen>examen].
other-mark: Hablo [espanol>español].
preterite-accent: Luego se [quedo>quedó] en casa.
second-preterite: Ella entró y [miro>miró] la sala. | Fui al mercado y [compre>compré] pan.
name-accent: Vivo en [Mexico>México].
other-word: Mi [mama>mamá] cocina bien. | Hoy hace [frio>frío].
el: [El>Él] es mi amigo. | El regalo es para [el>él]. | Creo que [él>el] libro es bueno.
mi: Es para [mi>mí]. | [Mí>Mi] casa es grande.
tu: ¿Y [tu>tú]? | [Tu>Tú] eres mi amigo.
se: No [se>sé] nadar.
te: Quiero un [te>té] verde. | Me gusta el [te>té] chino.
si: Dijo que [si>sí].
mas: Soy [mas>más] alto que tú.
esta: Mi abuela [esta>está] enferma. | ¿Cómo [estas>estás]? | [Está>Esta] casa es grande.
por-que: ¿[Porque>Por qué] no vienes? | No voy [por que>porque] llueve.
question-word: ¿[Que>Qué] hora es? | No sé [que>qué] hacer. | ¿[Donde>Dónde] vives?
needless-capital: Hablo [Chino>chino]. | Llego el [Lunes>lunes].
stray-capital: Además, [Me>me] gusta leer.
name-capital: Vivo en [españa>España].
country-capital: Soy de [china>China].
opening-capital: [tengo>Tengo] un gato.
adjective-after: Es mi [favorito libro>libro favorito].
fixed-order: Es mi [amiga mejor>mejor amiga]. | ¿[Dónde eres de>De dónde eres]?
no-before-verb: Aquí [hay no>no hay] agua.
double-negative: [Tengo>No tengo] nada.
single-negative: Yo [también no>tampoco] lo sé. | [Nadie no>Nadie] vino.
missing-copula: Mi hermano [muy>es muy] alto. | Hoy yo [muy>estoy muy] cansada.
missing-reflexive: [Levanto>Me levanto] a las siete. | Ella siempre [queja>se queja].
missing-auxiliary: Ahora [yo>estoy] estudiando español.
missing-relative: Tengo un gato [se>que se] llama Mimi. | Tengo un primo [vive>que vive] en Lima. | Es la ciudad [que>donde] nací.
place-before-hay: [Mi>En mi] ciudad hay muchos parques.
age: [Soy>Tengo] veinte años. | Mi hermana [es>tiene] 15 años.
sensation: [Estoy>Tengo] hambre.
weather: Hoy [es>hace] calor.
name: Me [llamo es>llamo] Li.
know: No [conozco>sé] dónde vive.
ask: Le [pregunté>pedí] ayuda.
play: Me gusta [jugar>tocar] el piano.
collocation: Tienes que [comer>tomar] la medicina.
occasions: He ido [muchos tiempos>muchas veces].
holiday: Estamos de [vacación>vacaciones].
stacked-verbs: [Soy estudio>Estudio] español. | [Soy tengo>Tengo] un perro.
twenties: Tengo [veinte y dos>veintidós] años.
numeral: Cuesta tres [miles>mil] euros.
singular-noun: Corro cada [días>día].
muy: Estoy [mucho>muy] cansado.
mucho: Es [muy>mucho] más caro. | [Muy me gusta>Me gusta mucho]. | Tengo [muy>mucha] hambre.
invariable-adverb: Están [demasiados>demasiado] cansados. | Mi abuela camina [mucha>mucho].
bien-bueno: Mi padre cocina muy [bueno>bien]. | Es una película muy [bien>buena].
irregular-comparative: Este es [más mejor>mejor].
comparison-link: Soy tan alto [que>como] tú. | Tengo más [que>de] veinte libros.
superlative-article: Es la ciudad [la más>más] bonita.
short-form: Es un [bueno>buen] amigo. | Tengo [uno>un] hermano. | Es el [primero>primer] día.
full-form: Este vino es muy [buen>bueno].
y-e: Padres [y>e] hijos. | Siete [o>u] ocho.
e-y: Es alto [e>y] fuerte.
sino: No quiero té, [pero>sino] café.
paired-conjunction: Aunque es caro, [pero lo>lo] compro.
missing-que: [A pesar de>A pesar de que] llueve, salgo. | Vivo aquí [desde>desde que] era niño.
after-preposition: Gracias por [ayudándome>ayudarme]. | Voy a [estudiamos>estudiar].
after-verb: Quiero [voy>ir] a casa. | Me gusta [leyendo>leer].
same-subject: Quiero [que yo viaje>viajar].
gerund-subject: [Nadando>Nadar] es divertido.
after-haber: Ana ha [llegada>llegado].
after-estar: Estoy [estudiar>estudiando]. | Sigo [a trabajar>trabajando] aquí.
infinitive-link: Voy [estudiar>a estudiar]. | Tengo [salir>que salir].
needless-link: Puedo [a ayudarte>ayudarte].
governed-preposition: Anoche soñé [de>con] mi abuela. | Gracias [para>por] venir. | Participé [al>en el] concurso.
needless-preposition: Busco [por mis>mis] llaves. | Pienso [de que>que] es verdad.
todo-de: Todos [de mis>mis] amigos vienen.
missing-de: Vivo cerca [la>de la] escuela.
destination: Voy [China>a China].
missing-preposition: Vivo [Pekín>en Pekín].
since: Vivo aquí [desde>desde hace] tres años.
location: Estoy [a>en] casa.
duration: Estudié [para>por] tres horas.
set-phrase: [Para ejemplo>Por ejemplo], el té.
date-preposition: Llego [en el>el] cinco de junio.
time-of-day: Ceno a las ocho [en>de] la noche.
state-with-estar: [Soy>Estoy] muy bien. | Mi madre [es>está] muy contenta.
progressive-with-estar: [Soy>Estoy] estudiando.
place-with-estar: Pekín [es>está] en el norte. | El libro [es>está] en la mesa. | La biblioteca [es>está] al lado del comedor.
identity-with-ser: [Estoy>Soy] estudiante. | Ella [está>es] muy inteligente.
hay-estar: ¿Dónde [hay>está] el baño?
impersonal-haber: [Habían>Había] muchos niños.
clock-time: [Son>Es] la una.
un-otro: Quiero [un otro>otro] café.
bare-count-noun: Ayer vi [película>una película] muy buena. | Chengdú es [ciudad>una ciudad] grande.
todos-los: Corro todos [días>los días]. | Todos [estudiantes>los estudiantes] leen.
bare-subject: [Español>El español] es difícil.
bare-place: Voy [a parque>al parque].
fixed-article: Fui a Lima [año>el año] pasado.
neuter-article: [El>Lo] importante es aprender.
doubled-word: Es [la mi>mi] casa.
contraction: Voy [a el>al] parque. | Vengo [de el>del] cine. | Hablo [de la>del] problema.
predicate-noun: Mi madre es [profesor>profesora].
plural-noun: Tengo tres [libro>libros]. | Somos [estudiante>estudiantes].
before-noun-gender: Es [una>un] problema. | Bebo [mucho>mucha] agua. | Hay [doscientos>doscientas] personas.
before-noun-number: [Mi>Mis] amigos vienen.
one-of-gender: Es [uno>una] de las ciudades más grandes.
one-of-number: [Mucho>Muchos] de mis amigos viven aquí.
contracted-article: Voy [al>a la] playa.
stressed-a: [La>El] agua está fría.
neuter-determiner: [Esto>Este] libro es mío.
after-noun-gender: Tengo una casa [blanco>blanca]. | Me gusta la comida [chino>china].
after-noun-number: Tiene los ojos [grande>grandes].
liker-pronoun: [Yo>Me] [gusto>gusta] el fútbol. | [Mi>Me] gusta leer.
missing-dative: [Mi>A mi] madre [gusta>le gusta] cocinar.
liker-without-a: [Mi>A mi] hermana le gusta bailar.
second-liker: [Mi>A mi] hermana y [yo>a mí] nos gusta bailar.
dative-number: A mis padres [le>les] gusta viajar.
liked-agreement: Me [gusta>gustan] los perros. | Me [duele>duelen] los pies.
liked-article: Me gusta [fútbol>el fútbol].
after-preposition-pronoun: Es para [yo>mí]. | Quiero ir [con ti>contigo].
me-mi: Vivo con [me>mi] familia.
owner-pronoun: [Yo>Mi] madre es profesora.
pronoun-cluster: [Le lo>Se lo] dije. | [Me se>Se me] cayó.
pronoun-before-verb: [He lo>Lo he] visto. | [Veo lo>Lo veo] todos los días.
object-pronoun: No [conozco ella>la conozco].
needless-pronoun: [Me odio>Odio] madrugar.
indirect-pronoun: [La>Le] dije que sí.
which-one: ¿[Qué>Cuál] es tu número de teléfono?
pronoun-on-infinitive: Quiero [lo ver>verlo].
reflexive-subject: Yo [se>me] levanto temprano.
reflexive-person: Quiero [sentarse>sentarme].
relative-que: El hombre [quien>que] vino es mi tío.
lo-as-subject: [Lo es>Es] muy interesante.
subject-verb: Nosotros [tiene>tenemos] un perro. | Yo [compró>compré] pan. | Mi amigo y yo [va>vamos] al cine. | La gente [son>es] amable.
se-agreement: Se me [olvidé>olvidó] el libro.
second-verb: Los sábados estudio y [trabajar>trabajo].
unconjugated: Ella [hablar>habla] chino.
predicate-gender: Mi madre es [alto>alta]. | María está [cansado>cansada]. | La vida en el campo es más [tranquilo>tranquila]. | Mi tía canta y es muy [simpático>simpática].
predicate-number: Somos muy [feliz>felices].
presenting-gender: [Este>Esta] es mi madre.
presenting-number: [Este>Estos] son mis libros.
mixed-adjectives: Soy alta y [delgado>delgada].
missing-personal-a: Visito [mis>a mis] abuelos. | No conozco [María>a María]. | Ayer llamé [Wang>a Wang] Lei.
needless-personal-a: Visité [a Madrid>Madrid].
past-time: Ayer [voy>fui] al cine. | Ayer fui al cine y [veo>vi] una película. | El mes pasado, mi tía y yo [vamos>fuimos] a Lima.
coming-time: Mañana [compré>compraré] pan. | Mañana [fui>iré] al médico.
age-in-past: Cuando [tuve>tenía] diez años, vivía en Nankín.
past-frame: Cuando era niño, [vivo>vivía] en el campo.
past-when: Me caí mientras [corro>corría].
past-belief: Pensaba que [eres>eras] mayor.
wish: Quiero que [vienes>vengas]. | Ojalá [hace>haga] sol. | Te recomiendo que [visitas>visites] Guilin.
judgement: Es posible que [viene>venga]. | Me gustaría que [vienes>vinieras].
feeling: Me alegro de que [estás>estés] aquí.
doubt: No creo que [es>sea] verdad.
purpose: Te lo digo para que lo [sabes>sepas].
future-time: Cuando [tendré>tenga] dinero, compraré un coche.
unreal-condition: Si [tendría>tuviera] dinero, viajaría.
real-condition: Si [tendré>tengo] tiempo, iré. | Si [tenga>tengo] tiempo, voy.
assertion: Creo que [sea>es] buena idea.
no-antecedent: No conozco a nadie que [habla>hable] ruso.
needless-subjunctive: Ella [tenga>tiene] dos hijos. | Mis gatos [duerman>duermen] mucho.
negative-command: No [preocúpate>te preocupes].
opening-mark: [Dónde>¿Dónde] vives? | Hola, [cómo>¿cómo] estás? | [Qué>¡Qué] bonito!
comma-before-pero: Quiero [ir>ir,] pero no puedo.
comma-in-list: Compré pan, [leche,>leche] y fruta.
connector-comma: [Sin embargo>Sin embargo,] no vino.
english-spelling: Mi tío toca la [guitar>guitarra].
common-word-capital: Hoy habla el [Presidente>presidente]. | Por la tarde, [Mi>mi] tía descansa.
command-for-past: Ayer yo [comé>comí] en casa.
plural-predicate: Mi fruta favorita [es>son] las uvas.
unconjugated-clause: Escucho la radio cuando [cocinar>cocino].
missing-ser: Ella [una>es una] buena vecina.
needless-mended-el: [El vive>Vive] en Xian. | Mi tío no viene porque [el tiene>tiene] fiebre.
stray-comma: Mi hermana [mayor,>mayor] es dentista.
bare-superlative: Fue [peor>el peor] día del año. | Es [ciudad>la ciudad] más antigua del país.
bare-unique: Vivo en [sur>el sur] de China.
missing-clitic: Mi tía [ayuda a mí>me ayuda]. | Quiero [invitar ella>invitarla]. | [Dije a ella>Le dije] la verdad.
interested: Estoy [interesante>interesado] en el cine.
obligation: Yo [hay>tengo] que salir.
unreal-result: Si tuviera alas, [volaré>volaría].
noun-like-verb: Estudio para [habla>hablar] mejor.
dated-preterite: En 2019, [viaje>viajé] a Cuba.
needless-yo: [Yo tengo>Tengo] un perro.
own-body: Me duele [mi>la] cabeza.
profession-article: Mi padre es [un médico>médico].
`
  .trim()
  .split('\n')
  .flatMap((line) => {
    const [id, sentences] = line.split(': ');
    return sentences.split(' | ').map((sentence) => [id, sentence]);
  });

const EDIT = /\[(.*?)>(.*?)\]/g;

test.each(CASES)('%s: %s', async (id, sentence) => {
  const [wrong, right] = [sentence.replace(EDIT, '$1'), sentence.replace(EDIT, '$2')];
  const { isStyle } = RULES.find((rule) => rule.id === id);
  const check = async (text) =>
    (await traceText(packs, text)).filter(({ severity }) => isStyle || severity === 'error');
  const findings = await check(wrong);
  expect(applyEdits(wrong, findings)).toBe(right);
  expect(findings.flatMap(({ rules }) => rules)).toContain(id);
  expect(JSON.stringify(findings.flatMap(({ reason }) => Object.values(reason)))).not.toMatch(
    /[{}]|“”/,
  );
  expect(await check(right)).toEqual([]);
});

test('every rule has a case, under an id of its own', () => {
  expect(RULES.map(({ id }) => id).sort()).toEqual([...new Set(CASES.map(([id]) => id))].sort());
});
