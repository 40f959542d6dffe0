import type { ReactElement } from 'react';

import { Text, View } from '../platform/primitives';
import { Button } from './buttons';
import { Icon } from './icon';
import type { IconName } from './icon';

export interface BannerProps {
  icon: IconName;
  text: string;
  tone?: 'hint' | 'wrong';
  action?: { label: string; onPress: () => void };
}

/** A caution or a failure within a screen, with the way on if there is one. */
export function Banner({ icon, text, tone = 'hint', action }: BannerProps): ReactElement {
  return (
    <View
      className={`my-1 min-h-11 flex-row flex-wrap items-center justify-end gap-2 rounded-card border bg-card py-1.5 pl-3 pr-1.5 ${tone === 'hint' ? 'border-hint' : 'border-wrong'}`}
    >
      <Icon name={icon} size={20} color={tone} />
      <Text role="alert" className="shrink grow basis-2/5 text-sm text-ink">
        {text}
      </Text>
      {action !== undefined && <Button quiet {...action} />}
    </View>
  );
}
