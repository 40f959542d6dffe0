import { spawnSync } from 'node:child_process';

function dict(args, input = '') {
  const { stdout, stderr, status } = spawnSync('npm', ['run', '-s', 'dict', '--', ...args], {
    input,
    encoding: 'utf8',
  });
  return {
    answers: stdout.split('\n').flatMap((line) => (line === '' ? [] : JSON.parse(line))),
    stderr,
    status,
  };
}

test('search answers each line, blank ones too', () => {
  const { answers } = dict(['search', '--core'], 'hablaron\r\n\nkasa\n');
  expect(answers.map(({ query }) => query)).toEqual(['hablaron', '', 'kasa']);
  expect(answers[0].results[0]).toMatchObject({
    headword: 'hablar',
    pos: 'verb',
    via: { slots: ['indicative.preterite/6'] },
  });
  expect(answers[2].suggestions[0]).toBe('casa');
});

test('entry gives senses by tab, with their source', () => {
  const [spanish, chinese] = dict(['entry', '--core'], 'coche\n银行').answers;
  expect(spanish.entries[0]).toMatchObject({ headword: 'coche', pos: 'noun', gender: 'm' });
  expect(spanish.entries[0].senses).toContainEqual(
    expect.objectContaining({ tab: 'esEn', text: 'car', source: 'core' }),
  );
  expect(chinese.entries[0].senses[0]).toMatchObject({ tab: 'zhEs', text: 'banco' });
});

test('conjugate gives 18 tenses, or null', () => {
  const [verb, noun] = dict(['conjugate', '--core'], 'levantarse\nmesa').answers;
  expect(Object.keys(verb.tenses)).toHaveLength(18);
  expect(verb.tenses['imperative.negative'].slice(0, 2)).toEqual([[], ['no te levantes']]);
  expect(noun.tenses).toBeNull();
});

test('pronounce and reference take an argument', () => {
  expect(dict(['pronounce', 'cielo']).answers).toMatchObject([
    { es: 'ˈθje.lo', latam: 'ˈsje.lo', syllables: ['cie', 'lo'], stress: 0 },
  ]);
  expect(dict(['reference', '--core', '系动词']).answers[0].articles[0]).toMatchObject({
    id: 'ser-estar',
    title: 'ser 与 estar',
  });
});

test('check takes JSON or plain text, and names a bad line without stopping', () => {
  const lines = ['{"id":"a","original":"Voy a el parque."}', '{"id":', '{"id":"c"}', 'Es un casa.'];
  const { answers, stderr, status } = dict(['check', '--core'], lines.join('\n'));
  expect(answers).toMatchObject([
    { id: 'a', edits: [{ start: 4, end: 8, replacement: 'al', severity: 'error' }] },
    { error: expect.stringContaining('JSON') },
    { error: expect.stringContaining('original') },
    { id: null, corrected: 'Es una casa.' },
  ]);
  expect(stderr).toMatch(/Line 2: .*\nLine 3: /);
  expect(status).toBe(1);
});

test('an unknown command fails with the usage', () => {
  expect(dict(['define'])).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage') });
});
