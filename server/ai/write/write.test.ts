import { aiBackend } from '@/testing/ai-backend';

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
