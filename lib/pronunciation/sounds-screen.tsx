import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';

import { readSoundGuide } from '@/core/reference/articles';
import type { Sound } from '@/core/reference/model';

import { Button, Chip } from '../components/buttons';
import { ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Sheet } from '../components/sheet';
import { Heading } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { usePackQuery } from '../hooks/use-query';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openArticle } from '../shell/links';
import { speak, startPlaying } from '../speech/player';

function SoundSheet({ sound, onClose }: { sound: Sound; onClose: () => void }): ReactElement {
  const t = useText();
  const read = (): void => {
    onClose();
    openArticle(sound.article);
  };
  return (
    <Sheet title={sound.spellings.join(', ')} onClose={onClose}>
      <View className="gap-2 px-4">
        <Text className="font-ipa text-3xl text-link">{`/${sound.ipa}/`}</Text>
        <Text className="text-base text-ink">{sound.hint}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {sound.words.map((word) => (
            <Chip
              key={word}
              icon="volume-high"
              label={word}
              onPress={() => {
                startPlaying(speak(word));
              }}
            />
          ))}
        </View>
        <Button quiet label={t('sounds.howTo')} onPress={read} />
      </View>
    </Sheet>
  );
}

export function SoundsScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { value: guide, error } = usePackQuery(readSoundGuide);
  const [opened, setOpened] = useState<Sound | null>(null);
  return (
    <Screen title={t('sounds.title')}>
      <Scroller>
        <ReadError error={error} />
        {guide?.groups.map(({ title, sounds }) => (
          <Fragment key={title.es}>
            <Heading>{title[language]}</Heading>
            <View className="-m-1 flex-row flex-wrap">
              {sounds.map((sound) => (
                <View key={sound.ipa} className="w-1/3 p-1 md:w-1/6">
                  <Touchable
                    className="grow items-center rounded-card bg-card py-2"
                    onPress={() => {
                      setOpened(sound);
                    }}
                  >
                    <Text className="font-ipa text-2xl text-link">{sound.ipa}</Text>
                    <Text className="text-sm text-ink">{sound.spellings.join(', ')}</Text>
                    <Text className="text-xs text-muted">{sound.words[0]}</Text>
                  </Touchable>
                </View>
              ))}
            </View>
          </Fragment>
        ))}
      </Scroller>
      {opened !== null && (
        <SoundSheet
          sound={opened}
          onClose={() => {
            setOpened(null);
          }}
        />
      )}
    </Screen>
  );
}
