import { useEffect } from 'react';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { headwordOf } from '@/core/study/lemma-ids';

import { Chip } from '../components/buttons';
import { Badge, Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { SpeakButton } from '../speech/speak-button';
import { useFittingSize } from '../theme/large-text';
import { ExampleLine } from '../words/example';
import type { CardFace } from './cards';

const DURATION_MS = 180;

/** Fades in from this far to the right and below. */
function SlideIn({
  x = 0,
  y = 0,
  children,
}: {
  x?: number;
  y?: number;
  children: ReactElement;
}): ReactElement {
  const remaining = useSharedValue(1);
  useEffect(() => {
    remaining.set(withTiming(0, { duration: DURATION_MS }));
  }, [remaining]);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - remaining.get(),
    transform: [{ translateX: x * remaining.get() }, { translateY: y * remaining.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

function Back({ lemmaId, word, mark, gloss, example }: CardFace): ReactElement {
  const t = useText();
  return (
    <View className="gap-3 border-t border-rule pt-4">
      <Text className="text-center text-lg text-ink">
        <Text className="italic text-muted">{`${mark} `}</Text>
        {gloss === '' ? t('search.noMeaning') : gloss}
      </Text>
      {example !== undefined && (
        <View className="rounded-card bg-well px-3 py-2">
          <ExampleLine
            es={example.es}
            bold={[word.toLowerCase()]}
            translation={example.zh ?? example.en}
          />
        </View>
      )}
      <View className="items-center">
        <Chip
          icon="book-search-outline"
          label={t('review.openEntry')}
          onPress={() => openEntry(headwordOf(lemmaId))}
        />
      </View>
    </View>
  );
}

export function FlashCard({
  face,
  isRevealed,
}: {
  face: CardFace;
  isRevealed: boolean;
}): ReactElement {
  const size = useFittingSize(face.word, 'text-3xl', 56);
  const t = useText();
  return (
    <SlideIn x={48}>
      <Card className="min-h-96 px-4 pb-2 pt-3">
        <View className="min-h-6 items-start">
          {face.stage === null && <Badge>{t('review.newWord')}</Badge>}
        </View>
        <View className="items-center gap-1 pb-5 pt-10">
          <Text
            role="heading"
            aria-level={2}
            className={`max-w-full text-center font-bold text-ink md:text-4xl ${size}`}
          >
            {face.word}
          </Text>
          <SpeakButton large text={face.word} />
        </View>
        {isRevealed ? (
          <SlideIn y={12}>
            <Back {...face} />
          </SlideIn>
        ) : (
          <Text className="pt-12 text-center text-sm text-muted">{t('review.recall')}</Text>
        )}
      </Card>
    </SlideIn>
  );
}
