import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { Text } from './primitives';

export { Pressable as Control } from './primitives';

export function TextLink(props: TextProps): ReactElement {
  return <Text role="link" {...props} />;
}
