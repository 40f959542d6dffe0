import type { ReactElement } from 'react';

import type { InlineWordProps } from './inline-word';

/** A page has hundreds of these, and a bare span costs a tenth of react-native-web's Text. */
export function InlineWord({ children, onPress }: InlineWordProps): ReactElement {
  return (
    <span
      className="cursor-pointer hover:underline"
      onClick={({ clientX, clientY }) => {
        onPress({ x: clientX, y: clientY });
      }}
    >
      {children}
    </span>
  );
}
