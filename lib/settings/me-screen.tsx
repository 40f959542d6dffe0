import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AccountRow } from '../account/account-row';
import type { IconName } from '../components/icon';
import { PickerRow } from '../components/pickers';
import { Screen, Scroller } from '../components/screen';
import { Card, Heading, Row } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { MembershipRow } from '../membership/membership-row';
import { Text } from '../platform/primitives';
import { NewCardCapRow } from '../review/new-card-cap-row';
import { Statistics } from '../review/statistics';
import { linkTo } from '../shell/links';
import { SyncRow } from '../sync/sync-row';
import { HiddenTabs } from '../tab-bar/hidden-tabs';
import { useSetting } from './setting-controls';
import { CHOICES } from './settings';
import type { Settings } from './settings';

type Listed = 'language' | 'theme' | 'accent' | 'speed';

interface SettingRowProps<Name extends Listed> {
  name: Name;
  icon: IconName;
  labelOf: (value: Settings[Name]) => string;
}

function SettingRow<Name extends Listed>({
  name,
  icon,
  labelOf,
}: SettingRowProps<Name>): ReactElement {
  const t = useText();
  const [value, setValue] = useSetting(name);
  const choices = CHOICES[name] as readonly string[] as Settings[Name][];
  return (
    <PickerRow
      icon={icon}
      title={t(`settings.${name}`)}
      choices={choices}
      labelOf={labelOf}
      selected={value}
      onSelect={setValue}
    />
  );
}

/** Each language under its own name, so that it can be found from any other. */
const LANGUAGE_NAMES = { zh: '简体中文', en: 'English', es: 'Español' };

export function MeScreen(): ReactElement {
  const t = useText();
  return (
    <Screen isTab title={t('tabBar.names.me')}>
      <Scroller>
        <Card>
          <AccountRow />
          <MembershipRow />
          <SyncRow />
        </Card>
        <HiddenTabs />
        <Heading>{t('settings.study')}</Heading>
        <Statistics />
        <Card className="mt-2">
          <Row icon="star-outline" title={t('wordBook.title')} onPress={linkTo('/word-book')} />
          <Row icon="marker" title={t('notes.title')} onPress={linkTo('/notes')} />
          <Row icon="bookshelf" title={t('packs.title')} onPress={linkTo('/word-packs')} />
          <Row icon="wifi" title={t('transfer.title')} onPress={linkTo('/transfer')} />
          <NewCardCapRow />
        </Card>
        <Heading>{t('settings.general')}</Heading>
        <Card>
          <SettingRow
            name="language"
            icon="translate"
            labelOf={(language) =>
              language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language]
            }
          />
          <SettingRow
            name="theme"
            icon="theme-light-dark"
            labelOf={(theme) => t(`settings.${theme}`)}
          />
          <Row icon="dock-bottom" title={t('tabBar.title')} onPress={linkTo('/tab-bar')} />
          <Row icon="keyboard" title={t('shortcuts.title')} onPress={linkTo('/shortcuts')} />
        </Card>
        <Heading>{t('settings.speech')}</Heading>
        <Card>
          <SettingRow name="accent" icon="earth" labelOf={(region) => t(`regions.${region}`)} />
          <SettingRow name="speed" icon="speedometer" labelOf={(speed) => t(`speech.${speed}`)} />
        </Card>
        <Heading>{t('settings.about')}</Heading>
        <Card>
          <Row
            icon="message-text-outline"
            title={t('feedback.title')}
            onPress={linkTo('/feedback')}
          />
          <Row icon="text-box-outline" title={t('log.title')} onPress={linkTo('/logs')} />
          <Row icon="copyright" title={t('credits.title')} onPress={linkTo('/credits')} />
        </Card>
        <Text className="mt-6 text-center text-xs text-muted">
          {t('common.appName')} {Constants.expoConfig?.version}
        </Text>
      </Scroller>
    </Screen>
  );
}
