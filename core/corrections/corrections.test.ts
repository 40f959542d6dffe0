import fc from 'fast-check';

import { corePacks } from '@/testing/helpers';

import { correctedText } from '../protocol/ai/corrections';
import { checkText } from '../spanish/checker/check';
import { applyEdits } from '../spanish/checker/finding';
import { locateEdits, tokensOf } from './locate';
import { mergeRevision } from './merge';

const packs = corePacks();
const shown = (text, edits) =>
  edits.map(({ start, end, replacement }) => `${text.slice(start, end)}>${replacement}`);
const tokens = (text) => tokensOf(text).map((token) => token.text);
const change = (wrong, right, kind = 'wordChoice') => ({ wrong, right, kind, reason: `${right}!` });

async function merged(text, corrected, changes = [], extraFindings = []) {
  const findings = [...extraFindings, ...(await checkText(packs, text))];
  return mergeRevision(packs, { text, findings, language: 'en' }, { corrected, changes });
}

function expectWellFormed(edits) {
  edits.forEach(({ start, end }, i) => {
    expect(start).toBeGreaterThanOrEqual(edits[i - 1]?.end ?? 0);
    expect(end).toBeGreaterThan(start);
  });
}

const anyText = fc
  .array(fc.constantFrom('a ', 'el ', 'de ', 'cine', 'Voy ', ' ', '\n', ',', '¿', '😀', '好'), {
    maxLength: 12,
  })
  .map((pieces) => pieces.join(''))
  .filter((text) => text.trim() !== '');

describe('locating edits', () => {
  test.each([
    ['Vi mi tío ayer.', 'Vi a mi tío ayer.', ['mi>a mi']],
    ['Busco por mis llaves.', 'Busco mis llaves.', ['por >']],
    ['Vienes', '¿Vienes?', ['Vienes>¿Vienes?']],
    ['Hola Ana', 'Hola, Ana', ['Hola>Hola,']],
    ['Son casa blanco.', 'Son casas blancas.', ['casa>casas', 'blanco>blancas']],
    ['Dos  espacios.', 'Dos espacios.', []],
    ['😀 esta bien', '😀 está bien', ['esta>está']],
  ])('%s → %s', (text, revised, expected) => {
    expect(shown(text, locateEdits(text, revised))).toEqual(expected);
  });

  test('the edits always rebuild the revised text', () => {
    fc.assert(
      fc.property(anyText, anyText, (text, revised) => {
        const edits = locateEdits(text, revised);
        expectWellFormed(edits);
        expect(tokens(applyEdits(text, edits))).toEqual(tokens(revised));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("merging a model's revision", () => {
  test("keeps the checker's reason for its finding, and the model's for the rest", async () => {
    const text = 'Voy a el cine para mirar una película.';
    const all = await merged(text, 'Voy al cine para ver una película.', [change('mirar', 'ver')]);
    expect(shown(text, all)).toEqual(['a el>al', 'mirar>ver']);
    expect(all).toMatchObject([
      { source: 'checker', kind: 'contraction' },
      { source: 'model', kind: 'wordChoice', reason: 'ver!', article: null },
    ]);
  });

  test('a model can neither wave an error through nor bring one in', async () => {
    expect(await merged('Voy a el cine.', 'Voy a el cine.')).toMatchObject([{ replacement: 'al' }]);
    expect(await merged('Voy al cine.', 'Voy a el cine.', [change('al', 'a el')])).toEqual([]);
  });

  test('a moved word is one correction, with the article of its kind', async () => {
    const text = 'Tengo un chino amigo.';
    const move = change('chino amigo', 'amigo chino', 'wordOrder');
    const all = await merged(text, 'Tengo un amigo chino.', [move]);
    expect(all).toHaveLength(1);
    expect(all[0].article).not.toBeNull();
    expect(correctedText(text, all)).toBe('Tengo un amigo chino.');
  });

  test('what the model lists but did not change is dropped, and what it changed unlisted is kept', async () => {
    const all = await merged('Bebo una manzana.', 'Como una manzana.', [change('pera', 'uva')]);
    expect(all).toMatchObject([{ start: 0, end: 4, kind: 'other', reason: '' }]);
  });

  test('advice on style stays advice when the model follows it', async () => {
    const reason = { zh: '', en: 'Shorter.', es: '' };
    const advice = { start: 5, end: 15, replacement: '', severity: 'style', reason };
    const all = await merged('Vivo realmente aquí.', 'Vivo aquí.', [], [advice]);
    expect(all).toMatchObject([{ severity: 'style', reason: 'Shorter.' }]);
  });

  test("the corrections always rebuild the model's text, as the checker mends it", async () => {
    await fc.assert(
      fc.asyncProperty(anyText, anyText, async (text, corrected) => {
        const all = await merged(text, corrected);
        expectWellFormed(all);
        fc.pre(all.every(({ severity }) => severity === 'error'));
        const expected = correctedText(corrected, await checkText(packs, corrected));
        expect(tokens(correctedText(text, all))).toEqual(tokens(expected));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
