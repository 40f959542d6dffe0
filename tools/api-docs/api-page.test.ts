import { readFileSync } from 'node:fs';

import { API_PAGE, describeApi } from './api-page';

const wordsOf = (page) => page.match(/[\w?]+/g);

test('docs/api.md matches the routes (npm run api-docs rewrites it)', async () => {
  expect(wordsOf(readFileSync(API_PAGE, 'utf8'))).toEqual(wordsOf(await describeApi()));
});
