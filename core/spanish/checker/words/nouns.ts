/** Classes of nouns, by lemma. */
import { list } from './list';

export const NOUN_CLASSES = {
  weekday: list('lunes martes miércoles jueves viernes sábado domingo'),
  month: list(
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  ),
  season: list('primavera verano otoño invierno'),
  duration: list(
    'segundo minuto hora día noche semana mes trimestre semestre año década siglo rato tiempo',
  ),
  /** With the four classes above, nouns that say when or how much with no preposition. */
  occasion: list(`vez mañana tarde madrugada momento instante fin vacaciones vida temporada época
    curso jornada mayoría resto parte verdad poco montón poquito mitad par navidad`),
  kin: list(`padre madre papá mamá hijo hermano abuelo nieto tío primo sobrino esposo marido novio
    suegro cuñado bisabuelo padrastro madrastra pariente`),
  /** People who are not kin. */
  role: list(`persona hombre mujer señor señorita chico niño muchacho bebé amigo compañero vecino
    profesor maestro alumno estudiante jefe médico doctor cliente paciente rey príncipe presidente
    dueño invitado turista víctima anciano adolescente adulto enemigo ladrón héroe entrenador
    colega conocido ciudadano pasajero huésped princesa reina líder ídolo fan admirador inmigrante
    refugiado huérfano gemelo empleado trabajador soldado conductor tutor autor`),
  profession:
    list(`actor cantante escritor profesor maestro médico doctor abogado ingeniero enfermero
    estudiante cocinero camarero periodista arquitecto dentista veterinario bombero pintor músico
    bailarín futbolista gerente traductor empresario artista atleta jugador director`),
  /** Singular in Spanish, however many people they stand for. */
  group: list('gente familia pareja equipo grupo público policía'),
  /** The verb may agree with these or with what they count. */
  partitive: list(`mayoría mitad parte resto montón par docena grupo serie tercio cantidad número
    millón porcentaje ciento multitud infinidad total conjunto tipo clase decena centenar minoría
    totalidad puñado`),
  countable: list(
    'ciudad país lugar película libro historia casa restaurante universidad idioma canción novela viaje regalo',
  ),
  /** Not counted, so a plural determiner is the mistake. */
  mass: list(`gente ropa dinero agua tiempo música tarea comida información trabajo amor suerte
    paciencia energía leche arroz tráfico salud hambre sed miedo frío calor éxito diversión`),
  /** Where one goes or is, and which need an article there: a la escuela, but a casa. */
  place: list(`escuela universidad biblioteca playa parque tienda restaurante gimnasio iglesia
    oficina hospital museo cine ciudad hotel aeropuerto supermercado mercado piscina cocina baño
    colegio montaña lago océano isla bosque habitación teatro zoológico estación banco cafetería
    país apartamento`),
  /** Places that may be spoken of as their people. */
  institution: list('país ciudad universidad escuela banco colegio'),
  /** Often seen, heard or visited, and never people. */
  thing: list(
    'música canción película televisión tele radio lugar edificio libro video vídeo programa serie monumento atracción',
  ),
  measure: list('paso metro kilómetro kilo grado punto nivel piso tanto pelín centímetro talla'),
  language: list(`español inglés chino francés alemán italiano japonés coreano portugués ruso árabe
    mandarín cantonés vietnamita`),
  body: list('cabeza cara pelo ojo oído diente garganta espalda estómago mano brazo pierna pie'),
  instrument: list(
    'piano guitarra violín flauta batería trompeta saxofón clarinete violonchelo instrumento ukelele',
  ),
  /** What one has in Spanish and is in English or Chinese. */
  sensation: list('hambre sed miedo prisa razón suerte calor vergüenza éxito'),
  /** Listed for either sex, or with one gender, but in good use with both. */
  eitherGender: list(`modelo miembro arte sartén lente armazón interrogante tilde pijama mar
    azúcar internet maratón radio sauna bikini tanga web personaje covid piloto testigo bebé dote
    guía juez médico jefe concejal ministro fiscal presidente canguro champaña profeta cliente
    asistente dependiente`),
  /** Feminines in a stressed a- that keep la all the same. */
  keepsLa: list('a hache alfa árabe ácrata'),
};
