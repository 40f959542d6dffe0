import { Fragment, memo } from 'react';
import type { ReactElement } from 'react';

import type { ShortTextOutput } from '@/core/protocol/ai/short-text';

import { Points } from '../assistant/points';
import { TextCard } from '../assistant/text-card';
import { SpanishText } from '../bubble/spanish-text';
import { Banner } from '../components/banner';
import { Chip } from '../components/buttons';
import { Heading } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openDocument } from '../reader/library';
import { shelve } from './shelve';
import { formatWordList } from './word-list';

export const ShortTextView = memo(function ShortTextView({
  output,
}: {
  output: ShortTextOutput;
}): ReactElement {
  const t = useText();
  const { title, text, translation, bold, missing } = output;
  const open = (
    <Chip
      icon="book-open-outline"
      label={t('shortText.open')}
      onPress={() => shelve(output, openDocument)}
    />
  );
  return (
    <View className="pt-2">
      <Heading action={open}>{title}</Heading>
      <TextCard text={text} language="es">
        {bold.map(({ start, end }, place) => (
          <Fragment key={start}>
            <SpanishText text={text.slice(bold[place - 1]?.end, start)} />
            <Text className="font-bold text-link">
              <SpanishText text={text.slice(start, end)} />
            </Text>
          </Fragment>
        ))}
        <SpanishText text={text.slice(bold.at(-1)?.end)} />
      </TextCard>
      {missing.length > 0 && (
        <Banner
          icon="alert-outline"
          text={t('shortText.missing', { words: formatWordList(missing) })}
        />
      )}
      {translation !== '' && <Points title={t('translate.result')} points={[translation]} />}
    </View>
  );
});
