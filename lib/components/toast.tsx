import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Text, View } from '../platform/primitives';

const useToast = create<{ message: string | null }>(() => ({ message: null }));
const SHORTEST_MS = 2000;
const MS_A_CHARACTER = 120;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a line for long enough to read it. */
export function showToast(message: string): void {
  clearTimeout(timer);
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(
    () => {
      useToast.setState({ message: null });
    },
    SHORTEST_MS + MS_A_CHARACTER * Math.min(message.length, 50),
  );
}

export function Toast(): ReactElement | null {
  const { message } = useToast();
  const { top } = useSafeAreaInsets();
  if (message === null) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: top + 60 }}>
      <Text
        role="alert"
        className="max-w-xl overflow-hidden rounded-card bg-ink px-4 py-2.5 text-sm text-card"
      >
        {message}
      </Text>
    </View>
  );
}
