import type { ReactElement, ReactNode } from 'react';

import { SpanishText } from '../bubble/spanish-text';
import { IconButton } from '../components/buttons';
import { copyText } from '../components/copy';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import type { Passage } from '../speech/passages';
import { ReadAloudButton } from '../speech/read-aloud-button';

/** Spanish words can be tapped. It goes inside a `Text`. */
export function PassageText({ text, language }: Passage): ReactNode {
  return language === 'es' ? <SpanishText text={text} /> : text;
}

/** A text that can be heard and copied. `children` take the place of its plain words. */
export function TextCard({
  children,
  ...passage
}: Passage & { children?: ReactNode }): ReactElement {
  const t = useText();
  return (
    <Card>
      <Text className="px-4 pt-3 text-lg text-ink">{children ?? <PassageText {...passage} />}</Text>
      <View className="flex-row justify-end">
        <ReadAloudButton passages={[passage]} />
        <IconButton
          icon="content-copy"
          size={20}
          label={t('output.copy')}
          onPress={() => copyText(passage.text)}
        />
      </View>
    </Card>
  );
}
