import { useState } from 'react';
import type { ReactElement } from 'react';

import { Choices } from '../assistant/choices';
import { Composer } from '../conversation/composer';
import { DictationNotices } from '../conversation/dictation-notices';
import { SpokenRepliesSwitch } from '../conversation/spoken-replies';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { ContinuousListening, HoldToTalk } from './microphones';
import type { MicrophoneProps } from './microphones';

const MODES = ['hold', 'continuous', 'typing'] as const;

/** Speech or typing. When speech cannot be had, it turns to typing by itself. */
export function SpeakerInput({
  blocker,
  ...microphone
}: MicrophoneProps & { blocker: ReactElement | null }): ReactElement {
  const t = useText();
  const { dictation, pair, offline, onSaid } = microphone;
  const [chosen, setChosen] = useState<(typeof MODES)[number]>('hold');
  const [draft, setDraft] = useState('');
  if (blocker !== null) return blocker;
  const mode = dictation.fault === null ? chosen : 'typing';
  const choose = (next: typeof chosen): void => {
    dictation.clearFault();
    setChosen(next);
  };
  return (
    <>
      <DictationNotices {...dictation} />
      <View className="flex-row justify-between">
        <Choices
          title={t('interpret.mode')}
          choices={MODES}
          labelOf={(value) => t(`interpret.modes.${value}`)}
          selected={mode}
          onSelect={choose}
        />
        <SpokenRepliesSwitch />
      </View>
      {mode === 'hold' && <HoldToTalk {...microphone} />}
      {mode === 'continuous' && (
        <ContinuousListening key={`${pair.from} ${pair.to} ${String(offline)}`} {...microphone} />
      )}
      {mode === 'typing' && (
        <Composer
          label={t('interpret.type', { language: t(`textLanguages.${pair.from}`) })}
          draft={draft}
          onChange={setDraft}
          onSend={(text) => {
            choose('typing');
            setDraft('');
            void onSaid(text, pair);
          }}
        />
      )}
    </>
  );
}
