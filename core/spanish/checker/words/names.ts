/** Given names that learners use, and that would otherwise be unknown or taken for common words. */
import { list } from './list';

const MEN = list(`juan josé pedro luis carlos miguel antonio manuel pablo javier david
  daniel diego jorge mario alberto fernando roberto andrés ricardo sergio raúl ramón tomás felipe
  paco pepe hugo marco marcos julio ángel salvador enrique eduardo alejandro rafael ignacio lucas
  álvaro tom john dan césar`);
const WOMEN = list(`maría ana carmen laura marta lucía elena isabel sara sofía paula julia
  teresa luisa cristina patricia silvia susana eva inés irene lola emma alicia beatriz claudia
  raquel rosa clara blanca luna victoria esperanza gloria pilar dolores alba aurora paloma
  margarita violeta soledad consuelo mercedes nieves rocío amparo luz paz sol mary concepción`);

export const GIVEN_NAMES = new Map([
  ...Array.from(MEN, (name) => [name, 'm'] as const),
  ...Array.from(WOMEN, (name) => [name, 'f'] as const),
]);

/** The dictionary's one-word names are places, but for these. */
export const NOT_PLACES = list('navidad nochebuena nochevieja venus santiago');
