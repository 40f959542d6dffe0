import { useState } from 'react';
import type { ReactElement } from 'react';

import { sortBy } from '@/core/collections';
import type { Contrast } from '@/core/reference/model';

import { Button, Chip, RoundButton } from '../components/buttons';
import { Notice } from '../components/notice';
import { Option } from '../components/option';
import { Card, ProgressBar } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { SlowSwitch } from '../settings/setting-controls';
import { useSettings } from '../settings/settings';
import { openArticle } from '../shell/links';
import { startPlaying, synthesize } from '../speech/player';

interface Round {
  pair: [string, string];
  spoken: string;
}

function dealRounds({ pairs }: Contrast): Round[] {
  return sortBy(pairs, Math.random).map((pair) => ({
    pair,
    spoken: pair[Math.random() < 0.5 ? 0 : 1],
  }));
}

/** Both words of a pair come from one voice: a recording of only one would give the answer away. */
export function ListeningDrill({ contrast }: { contrast: Contrast }): ReactElement {
  const t = useText();
  const accent = useSettings((settings) => settings.accent);
  const [rounds, setRounds] = useState(() => dealRounds(contrast));
  const [answers, setAnswers] = useState<string[]>([]);
  const [place, setPlace] = useState(0);
  const [heardPlace, setHeardPlace] = useState(-1);
  const round = rounds[place];
  const given = answers[place] ?? null;

  const say = (word: string, at = place): void => {
    startPlaying(
      synthesize(word, accent).then((wasSpoken) => {
        if (wasSpoken) setHeardPlace(at);
      }),
    );
  };
  const advance = (): void => {
    setPlace(place + 1);
    const next = rounds[place + 1];
    if (next !== undefined) say(next.spoken, place + 1);
  };
  const restart = (): void => {
    setRounds(dealRounds(contrast));
    setAnswers([]);
    setPlace(0);
    setHeardPlace(-1);
  };

  if (round === undefined) {
    const right = rounds.filter(({ spoken }, i) => answers[i] === spoken).length;
    return (
      <Notice icon="ear-hearing" title={t('listening.score', { right, total: rounds.length })}>
        <Button label={t('listening.again')} onPress={restart} />
        <Button
          quiet
          label={t('sounds.howTo')}
          onPress={() => {
            openArticle(contrast.article);
          }}
        />
      </Notice>
    );
  }
  return (
    <View className="gap-4">
      <ProgressBar fraction={place / rounds.length} label={t('listening.title')} />
      <View className="items-center gap-1 py-4">
        <RoundButton
          icon="volume-high"
          label={t('listening.play')}
          onPress={() => {
            say(round.spoken);
          }}
        />
        <Text className="text-xs text-muted">{t('speech.synthetic')}</Text>
        <SlowSwitch />
      </View>
      <Card className="gap-2 p-3">
        <Text className="text-base text-ink">
          {t(heardPlace === place ? 'listening.which' : 'listening.listenFirst')}
        </Text>
        {round.pair.map((word) => (
          <Option
            key={word}
            label={word}
            given={given}
            isRight={word === round.spoken}
            onPress={() => {
              if (heardPlace === place) setAnswers([...answers, word]);
              else say(round.spoken);
            }}
          />
        ))}
        {given !== null && (
          <View className="flex-row flex-wrap gap-x-2">
            {round.pair.map((word) => (
              <Chip
                key={word}
                icon="volume-high"
                label={word}
                onPress={() => {
                  say(word);
                }}
              />
            ))}
          </View>
        )}
      </Card>
      {given !== null && <Button label={t('listening.next')} onPress={advance} />}
    </View>
  );
}
