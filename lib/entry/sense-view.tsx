import { memo, useState } from 'react';
import type { ReactElement } from 'react';

import type { Sense } from '@/core/dictionary/model';

import { SpanishText } from '../bubble/spanish-text';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { ExampleLine } from '../words/example';
import { LabelMarks } from './marks';

export type SenseLanguage = 'zh' | 'es' | 'en';

interface SenseViewProps {
  sense: Sense;
  number: number;
  language: SenseLanguage;
  /** The word's forms, to show in bold. */
  forms: readonly string[];
}

/** In the Spanish–Spanish tab the Chinese waits behind a tap. */
function ChineseOnRequest({ sense }: { sense: Sense }): ReactElement {
  const t = useText();
  const [isShown, setShown] = useState(false);
  const chinese = [sense.zh, ...(sense.examples ?? []).map(({ zh }) => zh)].join('\n');
  return (
    <Touchable
      aria-expanded={isShown}
      className="-my-1.5 justify-center self-start"
      onPress={() => {
        setShown(!isShown);
      }}
    >
      <Text className={`text-sm ${isShown ? 'py-1.5 text-muted' : 'text-link'}`}>
        {isShown ? chinese : t('entry.showChinese')}
      </Text>
    </Touchable>
  );
}

export const SenseView = memo(function SenseView({
  sense,
  number,
  language,
  forms,
}: SenseViewProps): ReactElement {
  const { labels, pattern, examples = [], collocations = [] } = sense;
  const text = sense[language] ?? '';
  return (
    <View className="flex-row pt-2">
      <Text className="min-w-7 pr-1 text-base font-semibold text-link">{number}</Text>
      <View className="flex-1">
        <Text className={`text-base text-ink ${language === 'es' ? '' : 'font-semibold'}`}>
          <LabelMarks labels={labels} />
          {language === 'es' ? <SpanishText text={text} /> : text}
        </Text>
        {pattern !== undefined && (
          <Text className="mt-0.5 self-start overflow-hidden rounded-chip bg-well px-1.5 text-sm text-ink">
            {pattern}
          </Text>
        )}
        {examples.length > 0 && (
          <View className="flow my-1 border-l-2 border-rule pl-3">
            {examples.map((example) => (
              <ExampleLine
                key={example.es}
                es={example.es}
                bold={forms}
                translation={language === 'es' ? undefined : (example[language] ?? example.zh)}
              />
            ))}
          </View>
        )}
        {collocations.map((collocation) => (
          <Text key={collocation.es} className="text-sm text-ink">
            <Text className="text-link">◇ </Text>
            <SpanishText text={collocation.es} />
            {language !== 'es' && (
              <Text className="text-muted">{`  ${collocation[language]}`}</Text>
            )}
          </Text>
        ))}
        {language === 'es' && sense.zh !== undefined && <ChineseOnRequest sense={sense} />}
      </View>
    </View>
  );
});
