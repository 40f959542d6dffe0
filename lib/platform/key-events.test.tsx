import { useKeyEventListener } from 'expo-key-event';
import { router, Slot } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { useKeyEvents } from './key-events';

jest.mock('expo-key-event', () => {
  const listener = { startListening: jest.fn(), stopListening: jest.fn() };
  return { useKeyEventListener: () => listener };
});

const keys = { onDown: jest.fn(), onUp: jest.fn() };
let listener;

function Layout() {
  useKeyEvents(keys);
  listener = useKeyEventListener();
  return <Slot />;
}

beforeEach(() => renderRouter({ _layout: Layout, index: () => null, other: () => null }));

test('a new screen takes the keys back from the control that had the focus', () => {
  listener.startListening.mockClear();
  act(() => router.push('/other'));
  expect(listener.startListening).toHaveBeenCalled();
});

test('Command counts as released when it has switched to another app', () => {
  for (const [, onChange] of AppState.addEventListener.mock.calls) onChange('inactive');
  expect(keys.onUp).toHaveBeenCalled();
});
