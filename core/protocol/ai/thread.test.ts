import fc from 'fast-check';

import { thread, THREAD_LIMITS, trimThread } from './thread';

const turn = (speaker, length, letter = 'a') => ({ speaker, text: letter.repeat(length) });

test('the oldest turns go first, and only speaker and text are sent', () => {
  const turns = Array.from({ length: 50 }, (_, i) => ({
    speaker: 'learner',
    text: `${i}`,
    hint: 1,
  }));
  const trimmed = trimThread(turns);
  expect(trimmed).toHaveLength(THREAD_LIMITS.turns);
  expect(trimmed[0]).toEqual({ speaker: 'learner', text: '10' });
});

test('the server accepts any trimmed thread, and its last message is whole', () => {
  const exchange = fc.tuple(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 1, max: 1000 }));
  fc.assert(
    fc.property(fc.array(exchange, { minLength: 1, maxLength: 40 }), (lengths) => {
      const turns = lengths.flatMap(([reply, said]) => [
        turn('assistant', reply),
        turn('learner', said),
      ]);
      expect(thread.parse(trimThread(turns)).at(-1)).toEqual(turns.at(-1));
    }),
    { seed: 8 },
  );
});

test.each([
  ['too many turns', Array(41).fill(turn('learner', 1))],
  ['too much text', Array(9).fill(turn('learner', 1000))],
  ['nothing from the learner', [turn('assistant', 5)]],
])('a thread with %s is refused', (_, turns) => {
  expect(thread.safeParse(turns).success).toBe(false);
});
