/** English that slips into a learner's Spanish. */
import { list, pairs } from './list';

/** Common words that are not Spanish too. A run of them is a title or a quotation. */
export const ENGLISH_WORDS =
  list(`the of and to in is it you that was for on are with as his they at
  be this have from or had by but not what all were we when your can there an which she do how their
  if will up about out then them these so some her would like him into my than been who its now did
  get our just because very i love life good new show`);

/** Borrowings and slang that dictionaries lack or respell, and accents that were right until 2010. */
export const TOLERATED = list(`hobby hobbies podcast podcasts softball ballet sushi ramen anime
  manga rock pop rap jazz blues country hip hop reggae reggaeton online email emails blog blogs
  vlog fan fans show shows club clubs camping marketing ranking parking casting software hardware
  smartphone laptop tablet selfie selfies jeans shorts snack snacks souvenir souvenirs spa resort
  tour tours surf rugby hockey frisbee snowboard skate streaming influencer influencers youtuber
  youtubers app apps chat chats link links test tests pizza pizzas wifi whisky baseball basketball
  football volleyball sandwich super corner guión guió guié crió crié rió fió lió truhán paddle
  ping pong click zombie zombies manager comic comics rover vitae restaurant call team policiaca
  policiacas policiaco policiacos samurai retro hashtag hashtags crush bolá afro terrier`);

/** Everyday words that are too far from their Spanish cognates to be found as slips. */
export const ENGLISH_COGNATES = pairs(`famous:famoso delicious:delicioso nervous:nervioso
  generous:generoso curious:curioso serious:serio religious:religioso ambitious:ambicioso
  guitar:guitarra minutes:minutos apartment:apartamento apartments:apartamentos island:isla
  islands:islas museum:museo museums:museos cathedral:catedral mountain:montaña mountains:montañas
  university:universidad city:ciudad community:comunidad activity:actividad activities:actividades
  opportunity:oportunidad personality:personalidad history:historia biology:biología
  psychology:psicología chemistry:química economics:economía statistics:estadística science:ciencia
  sciences:ciencias physics:física technology:tecnología company:compañía student:estudiante
  students:estudiantes school:escuela airport:aeropuerto theater:teatro theatre:teatro
  concert:concierto concerts:conciertos government:gobierno ocean:océano tourist:turista
  tourists:turistas photo:foto photos:fotos fruit:fruta fruits:frutas salad:ensalada coffee:café
  interesting:interesante difficult:difícil comfortable:cómodo necessary:necesario
  spanish:español english:inglés chinese:chino japanese:japonés french:francés
  possible:posible impossible:imposible culture:cultura cultures:culturas artist:artista
  artists:artistas problem:problema problems:problemas`);

/** Place names whose English spelling is no Spanish word. */
export const PLACE_NAMES = pairs(`Spain:España France:Francia Germany:Alemania Italy:Italia
  England:Inglaterra Ireland:Irlanda Scotland:Escocia Iceland:Islandia Greece:Grecia Sweden:Suecia
  Norway:Noruega Denmark:Dinamarca Finland:Finlandia Poland:Polonia Switzerland:Suiza Russia:Rusia
  Belgium:Bélgica Holland:Holanda Europe:Europa Japan:Japón Korea:Corea Thailand:Tailandia
  Singapore:Singapur Philippines:Filipinas Maldives:Maldivas Egypt:Egipto Morocco:Marruecos
  Brazil:Brasil Hawaii:Hawái Hawai:Hawái Taiwan:Taiwán Rome:Roma Venice:Venecia Athens:Atenas
  Lisbon:Lisboa Moscow:Moscú Tokyo:Tokio Kyoto:Kioto Seoul:Seúl Seville:Sevilla Prague:Praga
  Vienna:Viena Amsterdam:Ámsterdam Berlin:Berlín Dublin:Dublín Cancun:Cancún Caribbean:Caribe
  Sicily:Sicilia Naples:Nápoles Geneva:Ginebra Brussels:Bruselas Copenhagen:Copenhague
  Stockholm:Estocolmo Edinburgh:Edimburgo Istanbul:Estambul Versailles:Versalles Turkey:Turquía
  Hungary:Hungría Croatia:Croacia Ukraine:Ucrania Malaysia:Malasia Cambodia:Camboya Alps:Alpes
  Antarctica:Antártida Catalonia:Cataluña Mediterranean:Mediterráneo Ethiopia:Etiopía Syria:Siria
  Lebanon:Líbano Fiji:Fiyi Galapagos:Galápagos Oregon:Oregón Munich:Múnich Zurich:Zúrich Tibet:Tíbet`);
