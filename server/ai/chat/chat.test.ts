import { aiBackend } from '@/testing/ai-backend';

const turns = [
  { speaker: 'assistant', text: '¿Vamos a el centro?' },
  { speaker: 'learner', text: 'Buenas tardes.' },
  { speaker: 'learner', text: 'Vamos a el hotel.' },
  { speaker: 'learner', text: '多少钱？' },
];
const input = { step: 'report', scenario: 'taxi', partner: 'AR', turns };
const rig = aiBackend();

test("with no model, the report has the checker's findings in the learner's turns", async () => {
  expect((await rig.post('chat', input)).data).toMatchObject({
    engine: 'rules',
    output: {
      assessment: null,
      messages: [{ text: 'Vamos a el hotel.', corrections: [{ replacement: 'al' }] }],
      unchecked: ['多少钱'],
    },
  });
});

test.each([{ scenario: 'heist' }, { partner: 'FR' }, { turns: [] }])(
  '%j is refused',
  async (change) => {
    expect((await rig.post('chat', { ...input, ...change })).status).toBe(400);
  },
);
