import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { LONGEST_TEXT, TEXT_LANGUAGES } from '@/core/protocol/ai/text';
import { translate, TRANSLATION_ENGINES, TRANSLATION_STYLES } from '@/core/protocol/ai/translate';
import type { TranslateInput } from '@/core/protocol/ai/translate';

import { useAi } from '../ai/use-ai';
import { AssistantScreen } from '../assistant/assistant-screen';
import { Choices } from '../assistant/choices';
import { Submit } from '../assistant/submit';
import { useDraft } from '../assistant/use-draft';
import { PickerChip } from '../components/pickers';
import { Scroller } from '../components/screen';
import { TextArea } from '../components/text-area';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { useSetting } from '../settings/setting-controls';
import { DictionaryGloss } from './dictionary-gloss';
import { guessDirection, reversed } from './direction';
import type { Direction } from './direction';
import { DirectionBar } from './direction-bar';
import { TranslationView } from './translation-view';

export function TranslateScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const [chosen, setChosen] = useState<Direction>();
  const [style, setStyle] = useState<TranslateInput['style']>('casual');
  const [engine, setEngine] = useSetting('translationEngine');
  const ai = useAi(translate);
  const [text, setText] = useDraft('translate', {
    given: useLocalSearchParams().text?.toString(),
    answered: ai.answer?.input.text,
  });
  const direction = chosen ?? guessDirection(text, language);
  return (
    <AssistantScreen kind="translate">
      <Scroller>
        <DirectionBar
          sources={['auto', ...TEXT_LANGUAGES]}
          {...direction}
          onChange={setChosen}
          onSwap={() => setChosen(reversed(direction, language))}
        />
        <TextArea
          label={t('translate.text')}
          limit={LONGEST_TEXT}
          value={text}
          onChangeText={setText}
        />
        <View className="mt-1 flex-row flex-wrap justify-between gap-x-2">
          <PickerChip
            title={t('translate.engine')}
            choices={TRANSLATION_ENGINES}
            labelOf={(value) => t(`translate.engines.${value}`)}
            selected={engine}
            onSelect={setEngine}
          />
          {engine === 'ai' && (
            <Choices
              title={t('translate.style')}
              choices={TRANSLATION_STYLES}
              labelOf={(value) => t(`translate.styles.${value}`)}
              selected={style}
              onSelect={setStyle}
            />
          )}
        </View>
        <Submit
          label={t('translate.submit')}
          kind={translate}
          ai={ai}
          input={{ text, ...direction, style, engine }}
        />
        {ai.answer !== null && <TranslationView {...ai.answer} />}
        {(ai.failure !== null || ai.answer?.engine === 'standIn') && (
          <DictionaryGloss text={text} />
        )}
      </Scroller>
    </AssistantScreen>
  );
}
