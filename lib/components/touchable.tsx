import type { ReactElement } from 'react';

import { Control } from '../platform/tab-stops';
import type { ControlProps } from '../platform/tab-stops';

/** The base of everything that can be tapped: thumb-sized, with a role and a pressed state. */
export function Touchable({
  className = '',
  role = 'button',
  ...props
}: ControlProps): ReactElement {
  const state = props.disabled === true ? 'opacity-40' : 'active:opacity-60';
  return <Control role={role} className={`min-h-11 ${state} ${className}`} {...props} />;
}
