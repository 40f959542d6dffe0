import { corePacks } from '@/testing/helpers';

import { markUses } from './text-uses';

const packs = corePacks();

test.each([
  ['ir', 'Ayer fuimos al cine y mañana iré sola.', ['fuimos', 'iré']],
  ['luz', 'Apaga las LUCES.', ['LUCES']],
  ['bueno', 'Un buen día y buenas noticias.', ['buen', 'buenas']],
  ['levantarse', 'Me levanto pronto; levántate tú.', ['levanto', 'levántate']],
  ['escribir', 'Ya ha escrito la carta.', ['escrito']],
  ['echar de menos', 'Ana echaba de menos el mar.', ['echaba de menos']],
  ['echar de menos', 'Te echo mucho de menos.', ['echo', 'de menos']],
  ['darse cuenta', 'Se dio por fin cuenta del error.', ['dio', 'cuenta']],
  ['meter la pata', 'Luis metió la pata.', ['metió la pata']],
  ['Vino', 'Vendrá con dos vinos.', ['vinos']],
  ['casa', 'Vive en una casita.', ['casita']],
  ['cancion', 'Dos canciones.', ['canciones']],
  ['contar', 'Ana cuenta un chiste y paga la cuenta.', ['cuenta']],
  ['vino', 'Vendrá con dos vinos.', ['vinos']],
  ['zorblax', 'Un zorblax azul.', ['zorblax']],
])('%s is found in "%s"', async (word, text, expected) => {
  const { bold, missing } = await markUses(packs, text, [word]);
  expect(bold.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  expect(missing).toEqual([]);
});

test.each([
  ['casar', 'La casa es grande.'],
  ['comer', 'Es alto como su padre.'],
  ['parar', 'Un regalo para ti.'],
  ['de nuevo', 'Habla de un nuevo libro.'],
  ['tener hambre', 'Tengo dos gatos. El hambre los despierta.'],
  ['año', 'El ano.'],
  ['sol', 'Un soldado solo.'],
  ['你好', 'Hola.'],
])('%s is missing from "%s"', async (word, text) => {
  expect(await markUses(packs, text, [word])).toEqual({ bold: [], missing: [word] });
});
