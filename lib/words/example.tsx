import type { ReactElement, ReactNode } from 'react';

import { SpanishText } from '../bubble/spanish-text';
import { Text, View } from '../platform/primitives';
import { SpeakButton } from '../speech/speak-button';

interface ExampleProps {
  es: string;
  translation?: ReactNode;
  /** Lower-case words and phrases to show in bold. */
  bold?: readonly string[];
  /** Takes the place of the plain Spanish. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** A Spanish sentence that can be tapped and heard, above its translation. */
export function ExampleLine({
  es,
  translation,
  bold,
  children,
  footer,
}: ExampleProps): ReactElement {
  return (
    <View className="flex-row items-start">
      <View className="flow flex-1 py-1">
        <Text className="text-base text-ink">
          {children ?? <SpanishText text={es} bold={bold} />}
        </Text>
        {translation !== undefined && <Text className="text-sm text-muted">{translation}</Text>}
        {footer}
      </View>
      <View className="-mr-2 -mt-1.5">
        <SpeakButton text={es} />
      </View>
    </View>
  );
}
