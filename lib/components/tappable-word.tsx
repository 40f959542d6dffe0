import type { ReactElement } from 'react';

import type { Point } from '@/core/geometry';

import { useStop } from '../keyboard/stops';
import { Text } from '../platform/primitives';

interface TappableWordProps {
  className: string;
  onPress: (point: Point) => void;
  children: string;
}

/** A word that answers a tap, or the arrow keys and Enter. It goes inside a `Text`. */
export function TappableWord({ className, onPress, children }: TappableWordProps): ReactElement {
  const [isChosen, ref] = useStop('word', onPress);
  return (
    <Text
      ref={ref}
      className={`word ${className} ${isChosen ? 'chosen' : ''}`}
      onPress={({ nativeEvent: { pageX, pageY } }) => onPress({ x: pageX, y: pageY })}
    >
      {children}
    </Text>
  );
}
