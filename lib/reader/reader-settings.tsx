import type { ReactElement } from 'react';

import { Choices } from '../assistant/choices';
import { Sheet } from '../components/sheet';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { useSetting } from '../settings/setting-controls';
import { CHOICES, useSettings } from '../settings/settings';
import type { SettingName, Settings } from '../settings/settings';

interface ChoiceProps<Name extends SettingName> {
  name: Name;
  title: string;
  choices: readonly Settings[Name][];
  labelOf: (value: Settings[Name]) => string;
}

function Choice<Name extends SettingName>({ name, ...props }: ChoiceProps<Name>): ReactElement {
  const [value, setValue] = useSetting(name);
  return (
    <View>
      <Text className="text-sm text-muted">{props.title}</Text>
      <Choices {...props} selected={value} onSelect={setValue} />
    </View>
  );
}

export function ReaderSettings({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText();
  const hasStyles = useSettings(({ translationEngine }) => translationEngine === 'ai');
  return (
    <Sheet title={t('reader.settings')} onClose={onClose}>
      <View className="gap-2 px-4">
        <Choice
          name="readerTextSize"
          title={t('reader.textSize')}
          choices={[...CHOICES.readerTextSize].sort()}
          labelOf={(size) => t(`reader.textSizes.${size}`)}
        />
        <Choice
          name="readerLanguage"
          title={t('translate.to')}
          choices={CHOICES.readerLanguage}
          labelOf={(code) => t(`textLanguages.${code}`)}
        />
        <Choice
          name="readerDisplay"
          title={t('reader.display')}
          choices={CHOICES.readerDisplay}
          labelOf={(display) => t(`reader.displays.${display}`)}
        />
        <Choice
          name="translationEngine"
          title={t('translate.engine')}
          choices={CHOICES.translationEngine}
          labelOf={(engine) => t(`translate.engines.${engine}`)}
        />
        {hasStyles && (
          <Choice
            name="readerStyle"
            title={t('translate.style')}
            choices={CHOICES.readerStyle}
            labelOf={(style) => t(`translate.styles.${style}`)}
          />
        )}
        <Text className="text-sm text-muted">{t('reader.gestures')}</Text>
      </View>
    </Sheet>
  );
}
