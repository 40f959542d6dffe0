/** A hardware keyboard on a phone or tablet, through modules/hardware-keys. */
import { requireNativeView } from 'expo';
import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { FocusEvent, NativeSyntheticEvent, ViewProps } from 'react-native';

import { keysWantedFrom } from '../keyboard/shortcuts';
import type { Keystroke } from '../keyboard/shortcuts';
import type { PageElement } from '../keyboard/stops';
import { focusedField } from './elements';

export interface KeyEventsProps {
  /** Says whether the key did anything. */
  onKey: (key: Keystroke, root: PageElement) => boolean;
  /** Whether Command is down with no other key. */
  onCommandKey?: (isHeld: boolean) => void;
  /** By a finger, a pointer, or one of the system's own controls. */
  onFocusTaken: () => void;
  children: ReactNode;
}

export const COMMAND_KEY = Platform.OS === 'ios' ? 'Meta' : 'Control';

/** The system cannot wait for JavaScript to say whether a key is the app's or a field's. */
const WANTED_KEYS = {
  page: keysWantedFrom('page'),
  line: keysWantedFrom('line'),
  text: keysWantedFrom('text'),
};

const HardwareKeys = requireNativeView<
  ViewProps & {
    wantedKeys: typeof WANTED_KEYS;
    onKeystroke: (event: NativeSyntheticEvent<Keystroke>) => void;
    onCommandKey: (event: NativeSyntheticEvent<{ isHeld: boolean }>) => void;
  }
>('HardwareKeys');

export function KeyEvents({ children, ...on }: KeyEventsProps): ReactElement {
  const root = useRef<View & PageElement>(null);
  // A dialog's events would also reach the layer below, which has to keep its place.
  const onFocus = (event: FocusEvent): void => {
    event.stopPropagation();
    if (focusedField() !== null) on.onFocusTaken();
  };
  return (
    <HardwareKeys
      style={{ flex: 1 }}
      importantForAccessibility="no"
      wantedKeys={WANTED_KEYS}
      onKeystroke={({ nativeEvent }) => root.current && on.onKey(nativeEvent, root.current)}
      onCommandKey={({ nativeEvent }) => on.onCommandKey?.(nativeEvent.isHeld)}
    >
      <View ref={root} className="flex-1" onTouchStart={on.onFocusTaken} onFocus={onFocus}>
        {children}
      </View>
    </HardwareKeys>
  );
}
