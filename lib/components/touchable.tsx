import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { Pressable } from '../platform/primitives';

export type TouchableProps = Omit<PressableProps, 'style'> & { className?: string };

/** The base of everything that can be tapped: thumb-sized, with a role and a pressed state. */
export function Touchable({
  className = '',
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const state = props.disabled === true ? 'opacity-40' : 'active:opacity-60';
  return <Pressable role={role} className={`min-h-11 ${state} ${className}`} {...props} />;
}
