import { router } from 'expo-router';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import TcpSocket from 'react-native-tcp-socket';

import '../i18n/i18n';
import { localServer } from '../platform/local-server';
import { ServerCard } from './server-card';

jest.mock('react-native-tcp-socket', () => ({
  createServer: jest.fn(require('node:net').createServer),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
require('@react-native-community/netinfo').useNetInfo.mockReturnValue({
  details: { ipAddress: '127.0.0.1' },
});

const WAIT = { timeout: 20_000 };

test('a phone shows its address and a code, and listens only while the screen is open', async () => {
  const receive = jest.fn();
  renderRouter({
    index: () => <ServerCard server={localServer} receive={receive} />,
    other: () => null,
  });
  expect(await screen.findByText(/^\d{6}$/, {}, WAIT)).toBeOnTheScreen();
  const server = TcpSocket.createServer.mock.results[0].value;
  expect(screen.getByText(`http://127.0.0.1:${server.address().port}`)).toBeOnTheScreen();
  act(() => router.push('/other'));
  await waitFor(() => expect(server.listening).toBe(false), WAIT);
});
