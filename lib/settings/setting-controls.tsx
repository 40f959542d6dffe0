import type { ReactElement } from 'react';

import { Chip } from '../components/buttons';
import { useText } from '../i18n/text-context';
import { reportFailedSave } from '../storage/user-database';
import { saveSetting, useSettings } from './settings';
import type { SettingName, Settings } from './settings';

export function useSetting<Name extends SettingName>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const value = useSettings((settings) => settings[name]);
  return [
    value,
    (next) => {
      reportFailedSave(saveSetting(name, next));
    },
  ];
}

export function SlowSwitch(): ReactElement {
  const t = useText();
  const [speed, setSpeed] = useSetting('speed');
  return (
    <Chip
      icon="tortoise"
      label={t('speech.slow')}
      checked={speed === 'slow'}
      onPress={() => {
        setSpeed(speed === 'slow' ? 'normal' : 'slow');
      }}
    />
  );
}
