import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import '@/testing/phone-databases';

import { spotlight } from '../platform/spotlight';
import { nameId } from '../storage/ids';
import { putRecords } from '../storage/records';
import { changeRecords } from '../storage/user-database';
import { redirectSystemPath } from './shared-text';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => [{ shareType: 'text', value: '¿pan & 100% café?' }],
  clearSharedPayloads: jest.fn(),
}));
jest.mock('../platform/spotlight', () => ({
  spotlight: {
    replaceAll: jest.fn(),
    takeTappedLink: jest.fn(async () => null),
    addListener: () => ({ remove: jest.fn() }),
  },
}));

const WAIT = { timeout: 20_000 };

test.each([
  ['the share sheet', 'spanish-dictionary://expo-sharing', '¿pan & 100% café?'],
  ['the text-selection menu', 'spanish-dictionary:///?q=ni%C3%B1o%20%26%20%231%2B', 'niño & #1+'],
])('text from %s opens in Search', async (_, path, text) => {
  // What the router does with a link from the system.
  const initialUrl = `/${extractExpoPathFromURL([], redirectSystemPath({ path }))}`;
  renderRouter('./app', { initialUrl });
  expect(await screen.findByDisplayValue(text, {}, WAIT)).toBeOnTheScreen();
});

test('a saved word is listed in system search, and opens from there', async () => {
  renderRouter('./app');
  await screen.findByRole('searchbox', {}, WAIT);
  const word = {
    lemmaId: 'año|noun',
    word: 'año',
    sortKey: 'ano',
    mark: 'm.',
    gloss: '年',
    folder: '',
    addedAt: new Date().toISOString(),
  };
  await act(() =>
    changeRecords((db) => putRecords(db, 'word', [{ id: nameId(word.lemmaId), ...word }])),
  );
  const listed = { title: 'año', detail: 'm. 年', link: '/entry/a%C3%B1o' };
  await waitFor(() => expect(spotlight.replaceAll).toHaveBeenLastCalledWith([listed]), WAIT);

  screen.unmount();
  spotlight.takeTappedLink.mockResolvedValueOnce(listed.link);
  renderRouter('./app');
  await waitFor(() => expect(screen).toHavePathname('/entry/año'), WAIT);
});
