import { useState } from 'react';
import type { ReactElement } from 'react';

import { TEXT_LANGUAGES } from '@/core/protocol/ai/text';
import type { LanguagePair } from '@/core/protocol/ai/text';

import { SampleBanner } from '../ai/ai-status';
import { useConnection } from '../api/connection';
import { AssistantScreen } from '../assistant/assistant-screen';
import { Banner } from '../components/banner';
import { Chip } from '../components/buttons';
import { Notice } from '../components/notice';
import { Dock } from '../components/screen';
import { RollingScroller } from '../conversation/rolling-scroller';
import { useDictation } from '../conversation/use-dictation';
import { engineOf } from '../conversation/use-thread-saver';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { ownLanguage } from '../translate/direction';
import { DirectionBar } from '../translate/direction-bar';
import { SpeakerInput } from './speaker-input';
import { useOfflinePack } from './use-offline-pack';
import type { OfflinePack } from './use-offline-pack';
import { useTranscript } from './use-transcript';
import { UtterancesView } from './utterances-view';

function PackNotice({ state, download }: OfflinePack): ReactElement | null {
  const t = useText();
  if (state === null || state === 'ready') return null;
  const canDownload = state === 'downloadable' || state === 'failed';
  return (
    <Banner
      icon={state === 'unsupported' ? 'translate-off' : 'download'}
      text={t(`interpret.offline.${state}`)}
      action={
        canDownload ? { label: t('interpret.offline.download'), onPress: download } : undefined
      }
    />
  );
}

export function InterpretScreen(): ReactElement {
  const t = useText();
  const [pair, setPair] = useState<LanguagePair>({ from: ownLanguage(useLanguage()), to: 'es' });
  const [offline, setOffline] = useState(!useConnection().isOnline);
  const pack = useOfflinePack(pair, offline);
  const dictation = useDictation();
  const { utterances, add, retry } = useTranscript(offline, dictation.isListening);
  return (
    <AssistantScreen kind="interpret" worksOffline={offline}>
      <Dock>
        <View className="-my-2 flex-row flex-wrap items-center justify-between">
          <DirectionBar
            sources={TEXT_LANGUAGES}
            {...pair}
            onChange={setPair}
            onSwap={() => setPair({ from: pair.to, to: pair.from })}
          />
          <Chip
            label={t('interpret.offline.label')}
            checked={offline}
            onPress={() => setOffline(!offline)}
          />
        </View>
      </Dock>
      <RollingScroller cue={utterances.length}>
        {utterances.length === 0 && (
          <Notice icon="headset" title={t('interpret.empty')} detail={t('interpret.emptyHint')} />
        )}
        <UtterancesView output={utterances} onRetry={retry} />
      </RollingScroller>
      <Dock>
        <SampleBanner engine={engineOf(utterances.flatMap(({ reply }) => reply ?? []))} />
        <SpeakerInput
          dictation={dictation}
          pair={pair}
          offline={offline}
          onSaid={add}
          blocker={offline && pack.state !== 'ready' ? <PackNotice {...pack} /> : null}
        />
      </Dock>
    </AssistantScreen>
  );
}
