import { MESSAGES } from './messages';

const { zh, en, es } = MESSAGES;

const placeholders = (messages) =>
  typeof messages === 'string'
    ? (messages.match(/\{\{\w+\}\}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(messages).map(([key, value]) => [key, placeholders(value)]),
      );

test.each([en, es])('each language has the keys and placeholders of Chinese', (messages) => {
  expect(placeholders(messages)).toEqual(placeholders(zh));
});
