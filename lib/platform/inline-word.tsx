import type { ReactElement } from 'react';
import { Text } from 'react-native';

export interface InlineWordProps {
  children: string;
  onPress: (point: { x: number; y: number }) => void;
}

/** A word inside running text that answers a tap. */
export function InlineWord({ children, onPress }: InlineWordProps): ReactElement {
  return (
    <Text
      accessibilityRole="none"
      onPress={({ nativeEvent }) => {
        onPress({ x: nativeEvent.pageX, y: nativeEvent.pageY });
      }}
    >
      {children}
    </Text>
  );
}
