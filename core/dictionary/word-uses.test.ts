import { corePacks } from '@/testing/helpers';

import { findUses } from './word-uses';

const packs = corePacks();

test.each([
  ['ir', 'Ayer fuimos al cine y mañana iré sola.', ['fuimos', 'iré']],
  ['luz', 'Apaga las LUCES.', ['LUCES']],
  ['bueno', 'Un buen día y buenas noticias.', ['buen', 'buenas']],
  ['levantarse', 'Me levanto pronto; levántate tú.', ['Me levanto', 'levántate']],
  ['escribir', 'Ya ha escrito la carta.', ['ha escrito']],
  ['echar de menos', 'Ana echaba de menos el mar.', ['echaba de menos']],
  ['casa', 'Vive en una casita.', ['casita']],
  ['cancion', 'Dos canciones.', ['canciones']],
  ['contar', 'Ana cuenta un chiste y paga la cuenta.', ['cuenta']],
  ['vino', 'Vendrá con dos vinos.', ['vinos']],
  ['zorblax', 'Un zorblax azul.', ['zorblax']],
])('%s is found in "%s"', async (word, text, expected) => {
  const { uses, missing } = await findUses(packs, text, [word]);
  expect(uses.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  expect(missing).toEqual([]);
});

test.each([
  ['casar', 'La casa es grande.'],
  ['comer', 'Es alto como su padre.'],
  ['parar', 'Un regalo para ti.'],
  ['año', 'El ano.'],
  ['sol', 'Un soldado solo.'],
  ['你好', 'Hola.'],
])('%s is missing from "%s"', async (word, text) => {
  expect(await findUses(packs, text, [word])).toEqual({ uses: [], missing: [word] });
});
