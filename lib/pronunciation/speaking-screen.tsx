import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { pronounce } from '@/core/spanish/pronunciation';
import { cleanText } from '@/core/spanish/text';

import { Button, RoundButton } from '../components/buttons';
import { Notice } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { SearchField } from '../components/search-field';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { openPermissionSettings } from '../platform/permission-settings';
import { Text, View } from '../platform/primitives';
import { SlowSwitch } from '../settings/setting-controls';
import { playUri, speak, startPlaying } from '../speech/player';
import { LONGEST_TAKE_SECONDS, useTake } from './use-take';
import { IpaLine, Syllables } from './word-sound';

const LONGEST_TEXT = 80;

function Recorder({ word }: { word: string }): ReactElement {
  const t = useText();
  const { take, toggle } = useTake();
  const isRecording = take.state === 'recording';
  return (
    <>
      <View className="flex-row justify-center gap-2 pt-8">
        <RoundButton
          quiet
          icon="volume-high"
          label={t('speaking.model')}
          disabled={isRecording}
          onPress={() => {
            startPlaying(speak(word));
          }}
        />
        <RoundButton
          icon={isRecording ? 'stop' : 'microphone'}
          label={t(isRecording ? 'speaking.stop' : 'speaking.record')}
          onPress={toggle}
        />
        <RoundButton
          quiet
          icon="play"
          label={t('speaking.mine')}
          disabled={take.state !== 'recorded'}
          onPress={() => {
            if (take.state === 'recorded') startPlaying(playUri(take.uri));
          }}
        />
      </View>
      {take.state === 'denied' ? (
        <Notice
          icon="microphone-off"
          title={t('speaking.denied')}
          detail={t('speaking.deniedHint')}
        >
          <Button label={t('speaking.openSettings')} onPress={openPermissionSettings} />
        </Notice>
      ) : (
        <Text
          role="status"
          className={`px-6 pt-4 text-center text-sm ${take.state === 'failed' ? 'text-wrong' : 'text-muted'}`}
        >
          {t(`speaking.states.${take.state}`, { seconds: LONGEST_TAKE_SECONDS })}
        </Text>
      )}
    </>
  );
}

/** Record-and-compare, for any word. */
export function SpeakingScreen(): ReactElement {
  const t = useText();
  const { word: linked = 'perro' } = useLocalSearchParams<{ word?: string }>();
  const [typed, setTyped] = useState(linked);
  const word = cleanText(typed.slice(0, LONGEST_TEXT));
  const pronunciation = pronounce(word);
  const isPhrase = word.includes(' ');
  return (
    <Screen
      title={t('speaking.title')}
      actions={
        <View className="pr-3">
          <SlowSwitch />
        </View>
      }
    >
      <Scroller>
        {pronunciation === null ? (
          <Notice icon="keyboard-outline" title={t('speaking.typeWord')} />
        ) : (
          <>
            <Card className="items-center gap-2 px-4 py-8">
              {isPhrase ? (
                <Text className="text-2xl text-ink">{word}</Text>
              ) : (
                <Syllables pronunciation={pronunciation} />
              )}
              <IpaLine pronunciation={pronunciation} />
              {!isPhrase && (
                <Text className="text-center text-sm text-muted">
                  {t(`stressRules.${pronunciation.rule}`)}
                </Text>
              )}
            </Card>
            <Recorder key={word} word={word} />
          </>
        )}
      </Scroller>
      <Dock>
        <SearchField label={t('speaking.typeWord')} value={typed} onChange={setTyped} />
      </Dock>
    </Screen>
  );
}
