import { plainText } from '@/core/reference/model';
import { corePacks } from '@/testing/helpers';
import { readArticles } from '@/tools/content/articles';
import { readEntries, WORD_PACKS } from '@/tools/content/entries';

import { hasChinese } from '../text';
import { traceText } from './check';

const packs = corePacks();

async function flagged(sentences: string[]) {
  const lines = [];
  for (const sentence of sentences) {
    for (const { start, end, replacement, rules } of await traceText(packs, sentence)) {
      lines.push(`${sentence} (${rules.join()}: ${sentence.slice(start, end)} → ${replacement})`);
    }
  }
  return lines;
}

const split = (text: string) => text.trim().split(/\s*[|\n]\s*/);

test('a mark inside a name, a number or a face needs no space', async () => {
  const marked = split(`
    Vivo en EE.UU. desde mayo. | Salgo a las 8:30 a.m. todos los días. | Mide 1,75 metros.
    Uso Node.js en clase. | Llego mañana :) | Llego mañana :D | Espera ... ya voy.`);
  expect(await flagged(marked)).toEqual([]);
});

test('regional usage is no error', async () => {
  const regional = split(`
    Vos tenés razón. | ¿Vos querés venir? | Vení acá, che. | Vos sos mi amigo. | ¿Qué tú quieres?
    A Juan le vi ayer. | Hoy comí temprano. | Ayer he visto a tu tío. | Recién llegué.
    Juego fútbol los sábados. | En la mañana estudio. | Entró al cuarto. | Vosotros sabéis mucho.
    Me pidió que lo llame. | Sólo quiero agua. | Éste es mi libro.`);
  expect(await flagged(regional)).toEqual([]);
});

test('what only looks like a mistake is left alone', async () => {
  const nearMisses = split(`
    El agua fría es buena. | Los lunes voy al gimnasio. | Los libros los compré ayer.
    Los estudiantes somos pobres. | La mayoría de los alumnos vienen. | El problema son los precios.
    Llegó a casa cansado. | Compró una camisa y un pantalón negros. | Soy dos años mayor.
    El viaje dura tres horas. | Tiene los ojos azul claro. | Quiero la cuenta rápido.
    Sobre todo las mañanas son frías. | Tiene treinta y un años. | ¿Cuánto cuesta? | Quiero uno rojo.
    Lo que quiero es dormir. | La fiesta es en mi casa. | Fuimos en el coche de Ana.
    Me llamó mi madre. | El chocolate le gusta. | Ana le gusta a Juan. | Me duele horrores.
    Agua y hielo. | Voy a El Salvador. | Llegué en Navidad. | Es bueno a pesar de todo.
    El jefe soy yo. | Yo hace años que no fumo. | Yo que tú iría. | Mi hermano creo que viene.
    Tú come y calla. | Todos menos yo fueron. | Se lo pregunto a usted. | Sé amable.
    No sé si vendrá. | No dudo que es verdad. | ¿No crees que es tarde? | Quizá ella tenga razón.
    Ayer casi pierdo el tren. | El periódico de ayer dice eso. | Tengo comida para tres días.
    Salió en busca de ayuda. | Mas no pudo. | ¡Que aproveche! | Yo lavo y tú secas.
    Mi amigo y vecino se llama Chen Hao. | ¿Cuando eras niño vivías aquí? | Asere, ¿qué bolá?
    Era demasiado tarde. | Miles de personas están aquí. | Es hijo único. | Te quiero ver a ti.
    Es mejor persona de lo que crees. | Lo supe al llegar ella. | Son madre e hija.
    La suerte te acompañe. | Sentó en la silla al niño. | Fuentes del gobierno están preocupadas.
    Le gusta a la empresa. | Conozco Machu Picchu. | Pero dinero no tiene. | Es difícil para empezar.
    Vimos «The Lord of the Rings». | Escribe a ana.li@example.com. | El Sr. Wang dijo 你好。`);
  expect(await flagged(nearMisses)).toEqual([]);
});

test('a correct word that the core has no entry for is no slip', async () => {
  expect(await flagged(['El ornitorrinco husmeaba entre los juncos enmarañados.'])).toEqual([]);
});

test('none of the project’s own example sentences is flagged', async () => {
  const entries = [readEntries(), ...WORD_PACKS.map((pack) => readEntries(undefined, pack))].flat();
  const blocks = readArticles().flatMap((article) => article.blocks);
  const sentences = [
    ...entries.flatMap(({ senses }) =>
      senses.flatMap(({ examples }) => examples.map(({ es }) => es)),
    ),
    ...blocks.flatMap(({ type, rows }) =>
      type === 'examples' ? rows.map(({ es }) => plainText(es)) : [],
    ),
    ...blocks
      .flatMap(({ type, rows }) =>
        type === 'mistakes' ? rows.map(({ right }) => plainText(right)) : [],
      )
      .filter((text) => /[.?!]$/.test(text) && !hasChinese(text)),
  ];
  expect(sentences.length).toBeGreaterThan(20_000);
  expect(await flagged(sentences)).toEqual([]);
}, 300_000);
