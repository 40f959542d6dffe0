import { useState } from 'react';
import type { ReactElement } from 'react';

import { LONGEST_TEXT } from '@/core/protocol/ai/text';
import { write, WRITE_MODES } from '@/core/protocol/ai/write';
import type { WriteMode } from '@/core/protocol/ai/write';

import { useAi } from '../ai/use-ai';
import { AssistantScreen } from '../assistant/assistant-screen';
import { Choices } from '../assistant/choices';
import { Submit } from '../assistant/submit';
import { useDraft } from '../assistant/use-draft';
import { Scroller } from '../components/screen';
import { TextArea } from '../components/text-area';
import { useText } from '../i18n/text-context';
import { WritingView } from './writing-view';

export function WriteScreen(): ReactElement {
  const t = useText();
  const [mode, setMode] = useState<WriteMode>('correct');
  const ai = useAi(write);
  const [text, setText] = useDraft('write', { answered: ai.answer?.input.text });
  return (
    <AssistantScreen kind="write">
      <Scroller>
        <Choices
          title={t('write.mode')}
          choices={WRITE_MODES}
          labelOf={(value) => t(`write.modes.${value}`)}
          selected={mode}
          onSelect={setMode}
        />
        <TextArea
          label={t(`write.fields.${mode}`)}
          limit={LONGEST_TEXT}
          className="min-h-40"
          autoCapitalize="sentences"
          value={text}
          onChangeText={setText}
        />
        <Submit label={t(`write.submit.${mode}`)} kind={write} ai={ai} input={{ mode, text }} />
        {ai.answer !== null && <WritingView {...ai.answer} />}
      </Scroller>
    </AssistantScreen>
  );
}
