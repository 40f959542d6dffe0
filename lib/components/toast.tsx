import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Text, View } from '../platform/primitives';
import { Touchable } from './touchable';

interface ToastAction {
  label: string;
  onPress: () => void;
}

const useToast = create<{ message: string | null; action?: ToastAction }>(() => ({
  message: null,
}));
const SHORTEST_MS = 2000;
const SHORTEST_WITH_ACTION_MS = 7000;
const MS_A_CHARACTER = 120;

let timer: ReturnType<typeof setTimeout> | undefined;

function hideToast(): void {
  useToast.setState({ message: null, action: undefined });
}

/** Shows a line for long enough to read it, and to reach its action if it has one. */
export function showToast(message: string, action?: ToastAction): void {
  clearTimeout(timer);
  useToast.setState({ message, action });
  AccessibilityInfo.announceForAccessibility(message);
  const shortest = action === undefined ? SHORTEST_MS : SHORTEST_WITH_ACTION_MS;
  timer = setTimeout(hideToast, shortest + MS_A_CHARACTER * Math.min(message.length, 50));
}

export function Toast(): ReactElement | null {
  const { message, action } = useToast();
  const { top } = useSafeAreaInsets();
  if (message === null) return null;
  return (
    <View
      className={`absolute max-w-[92%] flex-row items-center self-center rounded-card bg-ink ${action === undefined ? 'pointer-events-none' : ''}`}
      style={{ top: top + 60 }}
    >
      <Text role="alert" className="max-w-xl shrink px-4 py-2.5 text-sm text-card">
        {message}
      </Text>
      {action !== undefined && (
        <Touchable
          className="justify-center px-4"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text className="text-sm font-bold text-card underline">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}
