import fc from 'fast-check';

import { attachClitics, splitClitics } from './clitics';
import { pluralsOf } from './plural';
import { pronounce } from './pronunciation';
import { stressAt, stressedVowel, syllabify } from './syllables';
import { cleanText, fold, wordsOf } from './text';

const letters = fc.stringOf(fc.constantFrom(...'aeiouáéíóúübcdghlmnñpqrstyz'), {
  minLength: 1,
  maxLength: 14,
});

test.each([
  ['casa', 'ca-sa', 0, 'softEnding'],
  ['hablar', 'ha-blar', 1, 'hardEnding'],
  ['canción', 'can-ción', 1, 'accentOnLast'],
  ['árbol', 'ár-bol', 0, 'accentOnPenultimate'],
  ['murciélago', 'mur-cié-la-go', 1, 'accentEarlier'],
  ['país', 'pa-ís', 1, 'hiatus'],
  ['búho', 'bú-ho', 0, 'hiatus'],
  ['aéreo', 'a-é-re-o', 1, 'accentEarlier'],
  ['ciudad', 'ciu-dad', 1, 'hardEnding'],
  ['Uruguay', 'u-ru-guay', 2, 'hardEnding'],
  ['averiguáis', 'a-ve-ri-guáis', 3, 'accentOnLast'],
  ['guerra', 'gue-rra', 0, 'softEnding'],
  ['pingüino', 'pin-güi-no', 1, 'softEnding'],
  ['instrumento', 'ins-tru-men-to', 2, 'softEnding'],
  ['prohibir', 'prohi-bir', 1, 'hardEnding'],
  ['cacahuete', 'ca-ca-hue-te', 2, 'softEnding'],
  ['deshacer', 'des-ha-cer', 2, 'hardEnding'],
  ['subrayar', 'sub-ra-yar', 2, 'hardEnding'],
  ['chiita', 'chi-i-ta', 1, 'softEnding'],
  ['robots', 'ro-bots', 1, 'hardEnding'],
  ['buey', 'buey', 0, 'monosyllable'],
  ['tú', 'tú', 0, 'diacritic'],
  ['cómo', 'có-mo', 0, 'diacritic'],
  ['rápidamente', 'rá-pi-da-men-te', 3, 'adverb'],
  ['aumente', 'au-men-te', 1, 'softEnding'],
])('%s is %s, stressed on syllable %i: %s', (word, syllables, stress, rule) => {
  expect(pronounce(word)).toMatchObject({ syllables: syllables.split('-'), stress, rule });
});

test.each([
  ['cerveza', 'θeɾˈbe.θa', 'seɾˈbe.sa'],
  ['piscina', 'pisˈθi.na', 'piˈsi.na'],
  ['México', 'ˈme.xi.ko', 'ˈme.xi.ko'],
  ['examen', 'ekˈsa.men', 'ekˈsa.men'],
  ['enviar', 'emˈbjaɾ', 'emˈbjaɾ'],
  ['honra', 'ˈon.ra', 'ˈon.ra'],
  ['hielo', 'ˈʝe.lo', 'ˈʝe.lo'],
  ['deshacer', 'de.saˈθeɾ', 'de.saˈseɾ'],
  ['actos', 'ˈak.tos', 'ˈak.tos'],
  ['pizza', 'ˈpit.sa', 'ˈpit.sa'],
  ['hoy', 'oi', 'oi'],
])('%s sounds %s in Spain and %s in Latin America', (word, es, latam) => {
  expect(pronounce(word)).toMatchObject({ es, latam });
});

test('text without letters has no pronunciation', () => {
  expect(['', '123', '银行', '?!'].map(pronounce)).toEqual([null, null, null, null]);
});

test('syllables rejoin to the word, and one of them is stressed', () => {
  fc.assert(
    fc.property(letters, (word) => {
      const { syllables, stress } = pronounce(word);
      expect(syllabify(word).join('')).toBe(word);
      expect(syllables[stress]).toBeDefined();
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('respelling a word for its own stress keeps that stress', () => {
  fc.assert(
    fc.property(letters, (word) => {
      const position = stressedVowel(word);
      fc.pre(/[aeiouáéíóú]/.test(word.charAt(position)));
      expect(stressedVowel(stressAt(word, position))).toBe(position);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  ['luz', 'luces'],
  ['joven', 'jóvenes'],
  ['alemán', 'alemanes'],
  ['país', 'países'],
  ['crisis', 'crisis'],
  ['ley', 'leyes'],
  ['robot', 'robots'],
  ['fin de semana', 'fines de semana'],
  ['red social', 'redes sociales'],
])('the plural of %s is %s', (singular, plural) => {
  expect(pluralsOf(singular)[0]).toBe(plural);
});

test.each([
  ['da', 'me lo', 'dámelo'],
  ['dé', 'me', 'deme'],
  ['vamos', 'nos', 'vámonos'],
  ['sentad', 'os', 'sentaos'],
  ['vestid', 'os', 'vestíos'],
  ['id', 'os', 'idos'],
  ['oír', 'lo', 'oírlo'],
  ['demos', 'se lo', 'démoselo'],
  ['sentá', 'te', 'sentate'],
])('%s + %s is %s, and splits back', (form, pronouns, word) => {
  const clitics = pronouns.split(' ');
  expect(attachClitics(form, clitics)).toBe(word);
  expect(splitClitics(fold(word))).toContainEqual({ host: fold(form), clitics });
});

test('pasted text is cleaned, and a dash parts words', () => {
  expect(cleanText(' ｃａ\u00adsa\n cancio\u0301n ')).toBe('casa canción');
  expect(wordsOf('dijo—y se fue')).toEqual(['dijo', 'y', 'se', 'fue']);
});
