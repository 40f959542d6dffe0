import { AI_TIMEOUT_MS } from '@/core/protocol/ai/kind';
import { aiBackend } from '@/testing/ai-backend';
import { corePacks } from '@/testing/helpers';

import { ApiFailure } from '../../failures';
import { writeHandler } from './write-handler';

const text = 'Voy a el cine y tomo una película.';

describe('with no model', () => {
  const rig = aiBackend();

  test('the checker corrects alone', async () => {
    const { data } = await rig.post('write', { mode: 'correct', text });
    expect(data).toMatchObject({
      engine: 'rules',
      output: { text: 'Voy al cine y tomo una película.', corrections: [{ replacement: 'al' }] },
    });
  });

  test.each([
    ['我的家乡很美。', ['我的家乡很美']],
    ['I went there yesterday.', expect.arrayContaining(['went', 'yesterday'])],
    ['Xiaoming tiene un zxqwv y una cancion.', ['zxqwv']],
  ])('what the checker cannot read in "%s" is named', async (typed, unchecked) => {
    const { data } = await rig.post('write', { mode: 'correct', text: typed });
    expect(data.output.unchecked).toEqual(unchecked);
  });

  test.each(['polish', 'expand', 'essay', 'summary'])(
    '%s says that it has no engine',
    async (mode) => {
      expect((await rig.post('write', { mode, text })).data.error).toBe('noEngine');
    },
  );
});

describe('with a model', () => {
  const rig = aiBackend('model');

  test("an error that the model waves through is corrected beside the model's own", async () => {
    rig.model.answer({
      corrected: 'Voy a el cine y veo una película.',
      changes: [{ wrong: 'tomo', right: 'veo', kind: 'wordChoice', reason: '看电影用 ver。' }],
      notes: [],
    });
    const { output } = (await rig.post('write', { mode: 'correct', text })).data;
    expect(output.text).toBe('Voy al cine y veo una película.');
    expect(output.corrections.map(({ source }) => source)).toEqual(['checker', 'model']);
  });

  test.each([
    ['polish', 1],
    ['expand', 1],
    ['essay', 0],
    ['summary', 0],
  ])("%s checks the text only if it is the learner's Spanish", async (mode, count) => {
    rig.model.answer({ text: 'Hecho.', notes: ['nota'] });
    const { output } = (await rig.post('write', { mode, text }, { language: 'es' })).data;
    expect(output).toMatchObject({
      text: 'Hecho.',
      notes: ['nota'],
      corrections: { length: count },
    });
    const { instructions, data } = rig.model.lastQuestion();
    expect(instructions).toContain('reasons in Spanish');
    expect(data.checkerFindings ?? []).toHaveLength(count);
  });
});

describe('with a slow model', () => {
  const packs = corePacks();
  afterEach(() => jest.useRealTimers());

  test("the checker's corrections arrive before the app gives up", async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const ask = async ({ signal }) => {
      jest.advanceTimersByTime(AI_TIMEOUT_MS - 1000);
      throw signal.aborted ? new ApiFailure('timeout', 'Slow') : new Error('Still waiting');
    };
    const { signal } = new AbortController();
    const context = { packs, model: { ask }, language: 'zh', signal, logFailure: jest.fn() };
    expect(await writeHandler.answer({ mode: 'correct', text }, context)).toMatchObject({
      engine: 'rules',
      output: { corrections: [{ replacement: 'al' }] },
    });
  });
});
