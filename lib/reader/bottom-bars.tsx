/** The two bars under the text. They are equally high, so that selecting moves nothing. */
import type { ReactElement } from 'react';

import { hasChinese } from '@/core/spanish/text';

import { Chip } from '../components/buttons';
import { copyText } from '../components/copy';
import { Icon } from '../components/icon';
import type { IconName } from '../components/icon';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { explanationPassages } from '../speech/passages';
import { readAloud, startPlaying } from '../speech/player';
import { useHushOnLeaving } from '../speech/use-hush';
import { useIsCramped } from '../theme/large-text';

const BAR = 'min-h-[52px] w-full max-w-reading flex-row items-center self-center';

interface ProgressLineProps {
  chapter: string | undefined;
  progress: number;
  onBack: (() => void) | null;
}

export function ProgressLine({ chapter, progress, onBack }: ProgressLineProps): ReactElement {
  const t = useText();
  return (
    <View className={`gap-3 px-5 ${BAR}`}>
      <Text numberOfLines={1} className="flex-1 text-sm text-muted">
        {chapter}
      </Text>
      {onBack !== null && <Chip icon="undo-variant" label={t('reader.goBack')} onPress={onBack} />}
      <Text className="text-sm text-muted">{`${Math.floor(100 * progress)}%`}</Text>
    </View>
  );
}

type SelectionBarProps = { text: string } & Record<
  'onTranslate' | 'onHighlight' | 'onNote' | 'onClose',
  () => void
>;

export function SelectionBar({ text, ...on }: SelectionBarProps): ReactElement {
  const t = useText();
  useHushOnLeaving();
  const isCramped = useIsCramped();
  const read = (): void =>
    startPlaying(readAloud(explanationPassages(text, hasChinese(text) ? 'zh' : 'es')));
  const actions: [label: string, icon: IconName, onPress: () => void][] = [
    [t('reader.translate'), 'translate', on.onTranslate],
    [t('reader.speak'), 'volume-high', read],
    [t('reader.highlight'), 'marker', on.onHighlight],
    [t('reader.note'), 'note-edit-outline', on.onNote],
    [t('reader.copy'), 'content-copy', () => copyText(text)],
    [t('common.cancel'), 'close', on.onClose],
  ];
  return (
    <View role="toolbar" className={`flex-wrap px-1 ${BAR}`}>
      {actions.map(([label, icon, onPress]) => (
        <Touchable
          key={icon}
          className={`items-center justify-center ${isCramped ? 'grow basis-[30%]' : 'flex-1'}`}
          onPress={onPress}
        >
          <Icon name={icon} size={22} color={icon === 'close' ? 'muted' : 'link'} />
          <Text numberOfLines={1} className="text-xs text-ink">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
