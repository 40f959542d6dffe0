import { splitChange } from './split-change';

test.each([
  ['mi', 'a mi', ['', '', 'a', ' mi']],
  ['por ', '', ['', 'por', '', ' ']],
  ['casa', 'casa.', ['casa', '', '.', '']],
  ['esta', 'está', ['', 'esta', 'está', '']],
  ['casa', 'casas', ['', 'casa', 'casas', '']],
  [' ,', ',', ['', ' ', '', ',']],
])('%j → %j marks only what changes', (old, replacement, parts) => {
  expect(Object.values(splitChange(old, replacement))).toEqual(parts);
});
