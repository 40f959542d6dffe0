/** Controls that Tab reaches and Enter presses. */
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { PressableProps, TextProps } from 'react-native';

import { useStop } from '../keyboard/stops';

/** A key has no event to give them. */
type Actions = Partial<
  Record<'onPress' | 'onFocus' | 'onBlur' | 'onAccessibilityAction', () => void>
>;

export type ControlProps = Omit<PressableProps, keyof Actions | 'style' | 'children'> &
  Actions & { children?: ReactNode };

/** A control that is held, not pressed, does for Enter what it does for a screen reader. */
export function Control({ children, onFocus, onBlur, ...props }: ControlProps): ReactElement {
  const action = props.onPress ?? props.onAccessibilityAction;
  const [isChosen, ref] = useStop(
    'control',
    props.disabled === true ? undefined : () => action?.(),
    (hasFocus) => (hasFocus ? onFocus : onBlur)?.(),
  );
  return (
    <Pressable ref={ref} {...props}>
      {children}
      {isChosen && (
        <View
          testID="focus-ring"
          className="pointer-events-none absolute inset-0 rounded-chip border-2 border-link"
        >
          <View className="flex-1 rounded border-2 border-card" />
        </View>
      )}
    </Pressable>
  );
}

export function TextLink({ className, ...props }: TextProps & Actions): ReactElement {
  const [isChosen, ref] = useStop('control', () => props.onPress?.());
  return (
    <Text
      ref={ref}
      role="link"
      className={isChosen ? `${className} chosen` : className}
      {...props}
    />
  );
}
