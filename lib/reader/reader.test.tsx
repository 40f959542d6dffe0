// The Reader as a phone builds it. The native viewers are plain views here, which show what they are given.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { makePdf } from '@/testing/books';
import '@/testing/phone-databases';
import { pressKeys } from '@/testing/phone-keyboard';

import { addBytesToLibrary } from './library';

const mockCommands = { setPage: jest.fn(), runShortcut: jest.fn() };

function mockViewer(testID: string) {
  const { View } = require('react-native');
  function Viewer({ ref, ...props }) {
    ref.current = mockCommands;
    return <View {...props} testID={testID} />;
  }
  return { __esModule: true, default: Viewer };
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

async function openPdf(title) {
  renderRouter('./app', { initialUrl: '/reader' });
  await screen.findByText('El paraguas amarillo', {}, WAIT);
  await act(() => addBytesToLibrary(title, 'pdf', makePdf([[title]])));
  fireEvent.press(await screen.findByText(title, {}, WAIT));
  return screen.findByTestId('pages', {}, WAIT);
}

test("a PDF's pages and its text view share one place", async () => {
  const pages = await openPdf('Faro');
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

test("keys turn a PDF's pages and reach its text view, though neither was tapped", async () => {
  fireEvent(await openPdf('Puerto'), 'loadComplete', 4, '', {}, []);
  pressKeys('ArrowUp', 'Space');
  expect(mockCommands.setPage.mock.calls).toEqual([[2]]);
  fireEvent.press(screen.getByText('查词模式'));
  await screen.findByTestId('text', {}, WAIT);
  pressKeys('ArrowRight', 'KeyT');
  expect(mockCommands.runShortcut.mock.calls).toEqual([
    ['chooseWord', 1],
    ['translatePassage', 0],
  ]);
});
