// The Reader as a phone builds it. The native viewers are plain views here, which show what they are given.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { makePdf } from '@/testing/books';
import '@/testing/phone-databases';

import { addBytesToLibrary } from './library';

function mockViewer(testID: string) {
  const { View } = require('react-native');
  return { __esModule: true, default: (props) => <View {...props} testID={testID} /> };
}
jest.mock('react-native-pdf', () => mockViewer('pages'));
jest.mock('./page/dom-page', () => mockViewer('text'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digest: async (_, bytes) => require('node:crypto').createHash('sha256').update(bytes).digest(),
}));
jest.mock('../platform/files', () => ({
  userFiles: {
    write: async () => {},
    list: async () => [],
    uri: async (path) => `file:///${path}`,
  },
}));

// The Reader's code is compiled when it is first asked for, inside the test.
jest.setTimeout(180_000);
const WAIT = { timeout: 120_000 };

test("a PDF's pages and its text view share one place", async () => {
  renderRouter('./app', { initialUrl: '/reader' });
  await screen.findByText('El paraguas amarillo', {}, WAIT);
  await act(() => addBytesToLibrary('Faro', 'pdf', makePdf([['Hola']])));
  fireEvent.press(await screen.findByText('Faro', {}, WAIT));

  const pages = await screen.findByTestId('pages', {}, WAIT);
  // The viewer passes on bookmarks that it could not parse.
  fireEvent(pages, 'loadComplete', 4, '', {}, '(null)');
  expect(screen.queryByLabelText('正在打开')).toBeNull();
  fireEvent(pages, 'pageChanged', 3, 4);
  expect(screen.getByText('75%')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('查词模式'));
  expect(await screen.findByTestId('text', {}, WAIT)).toHaveProp('place', '2:0');

  fireEvent(screen.getByTestId('text'), 'move', { place: '1:80', progress: 0.3 });
  fireEvent.press(screen.getByText('查词模式'));
  expect(await screen.findByTestId('pages', {}, WAIT)).toHaveProp('page', 2);
});
