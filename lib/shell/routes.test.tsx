// Every screen, for a member who is offline, with the native files that the browser never loads.
import { readdirSync } from 'node:fs';

import axios, { AxiosError } from 'axios';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { t } from 'i18next';

import { SCENARIOS } from '@/core/chat/cast';
// Its folder is made before the tests, and removed after them.
import '@/testing/phone-databases';

import { sessionKeeper } from '../account/session';
import { useErrorLog } from '../diagnostics/error-log';
import { nameId } from '../storage/ids';

axios.defaults.adapter = () => Promise.reject(new AxiosError());
let mockIsSignedIn = true;
jest.mock('expo-secure-store', () => {
  const session = { accessToken: 'a', refreshToken: 'r', account: { id: 'lin', email: '' } };
  return { getItemAsync: async () => (mockIsSignedIn ? JSON.stringify(session) : null) };
});
jest.mock('../membership/membership', () => ({
  ...jest.requireActual('../membership/membership'),
  useMembership: () => ({ state: 'active', expiresAt: null }),
}));
jest.mock('expo-audio', () => {
  const recorder = {};
  return { RecordingPresets: {}, setAudioModeAsync: jest.fn(), useAudioRecorder: () => recorder };
});
// Reanimated's own mock lacks a hook that this list uses.
jest.mock('react-native-reorderable-list', () => ({
  __esModule: true,
  default: require('react-native').FlatList,
  useReorderableDrag: jest.fn(),
}));

/** For the routes with parameters. An `[id]` that is left stands for a record that is gone. */
const ADDRESSES = {
  '/cards/[deck]': `/cards/${nameId(JSON.stringify({ pack: 'core', band: 1 }))}`,
  '/chat/[scenario]': `/chat/${SCENARIOS[0].id}?partner=ES`,
  '/conjugation/[verb]': '/conjugation/tener',
  '/encyclopedia/[term]': '/encyclopedia/molar',
  '/entry/[word]': '/entry/tener',
  '/papers/[id]': '/papers/core_dele-a1',
  '/reference/[id]': '/reference/a-de-en',
  '/saved/[kind]': '/saved/translate',
  '/saved/[kind]/[id]': '/saved/translate/[id]',
  '/translation/[word]': '/translation/bank',
};

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file}`.replace(/\/\(tabs\)|\/index|\+|\.tsx$/g, '') || '/');

const NOTICES = ['common.readFailed', 'common.noPage', 'entry.notFound'];

/** Queries answer, lazy parts load, and lists draw what is below the first screenful. */
async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(300));
}

/** A phone refuses text outside a `Text`, but the test renderer takes it. */
function bareText(node, parent?) {
  if (typeof node === 'string') return parent === 'Text' ? [] : [node];
  return (node.children ?? []).flatMap((child) => bareText(child, node.type));
}

test('every route draws its screen', async () => {
  const app = renderRouter('./app');
  await screen.findAllByRole('tab', { selected: true }, { timeout: 20_000 });

  for (const route of ROUTES) {
    const address = (ADDRESSES[route] ?? route).replace('[id]', 'gone');
    // The sign-in form closes for a user who is signed in.
    mockIsSignedIn = route !== '/sign-in';
    await act(() => sessionKeeper.read());
    act(() => router.replace(address));
    await settle();

    expect({
      at: app.getPathname(),
      hasScreen: screen.UNSAFE_queryAllByProps({ role: 'main' }).length > 0,
      notices: NOTICES.filter((key) => screen.queryAllByText(t(key)).length > 0),
      bareText: [screen.toJSON()].flat().flatMap((node) => bareText(node)),
      // The error boundary writes here.
      errors: useErrorLog.getState().lines,
    }).toEqual({
      at: address.split('?')[0],
      hasScreen: true,
      notices: route === '/not-found' ? ['common.noPage'] : [],
      bareText: [],
      errors: [],
    });
  }
});
