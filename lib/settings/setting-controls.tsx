import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../components/buttons';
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
  const { t } = useTranslation();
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
