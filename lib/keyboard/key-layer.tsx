import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { KeyEvents } from '../platform/key-events';
import { Cursor } from './cursor';
import type { Handlers } from './shortcuts';

interface KeyLayerProps {
  shortcuts: () => Handlers[];
  onCommandKey?: (isHeld: boolean) => void;
  children: ReactNode;
}

/** The app, or a dialog above it. The keyboard stays within a layer, and keeps its place in each. */
export function KeyLayer({ shortcuts, ...props }: KeyLayerProps): ReactElement {
  const [cursor] = useState(() => new Cursor());
  return (
    <KeyEvents
      onKey={(key, root) => cursor.hear(key, root, shortcuts())}
      onFocusTaken={cursor.clear}
      {...props}
    />
  );
}
