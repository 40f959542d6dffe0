import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';

import { PARTNERS, SCENARIO_GROUPS, SCENARIOS } from '@/core/chat/cast';
import type { Scenario } from '@/core/chat/cast';

import { AssistantScreen } from '../assistant/assistant-screen';
import { Icon } from '../components/icon';
import type { IconName } from '../components/icon';
import { Scroller } from '../components/screen';
import { Sheet } from '../components/sheet';
import { Heading, Row } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';

const FIVE_COLUMNS = 640;

function PartnerSheet({
  scenario,
  onClose,
}: {
  scenario: Scenario;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const language = useLanguage();
  const start = (partner: string): void => {
    onClose();
    router.push({ pathname: '/chat/[scenario]', params: { scenario: scenario.id, partner } });
  };
  return (
    <Sheet title={t('chat.choosePartner')} onClose={onClose}>
      {PARTNERS.map(({ country, home, accent }) => (
        <Row
          key={country}
          title={home[language]}
          detail={accent[language]}
          onPress={() => start(country)}
        />
      ))}
    </Sheet>
  );
}

function ScenarioTile({
  scenario,
  onPress,
}: {
  scenario: Scenario;
  onPress: () => void;
}): ReactElement {
  const isCramped = useIsCramped();
  const share = useIsCramped(FIVE_COLUMNS) ? 'w-1/3' : 'w-1/5';
  const language = useLanguage();
  return (
    <View className={`p-1 ${isCramped ? 'w-full' : share}`}>
      <Touchable
        className={`grow items-center rounded-card bg-card py-3 ${isCramped ? 'flex-row gap-3 px-4' : 'gap-0.5 px-1'}`}
        onPress={onPress}
      >
        <Icon name={scenario.icon as IconName} size={28} color="link" />
        <Text className={`text-sm text-ink ${isCramped ? 'flex-1' : 'max-w-full text-center'}`}>
          {scenario.title[language]}
        </Text>
        <Text className="text-xs text-muted">{scenario.level}</Text>
      </Touchable>
    </View>
  );
}

export function ScenariosScreen(): ReactElement {
  const t = useText();
  const [chosen, setChosen] = useState<Scenario | null>(null);
  return (
    <AssistantScreen kind="chat">
      <Scroller>
        {SCENARIO_GROUPS.map((group) => (
          <Fragment key={group}>
            <Heading>{t(`chat.groups.${group}`)}</Heading>
            <View className="-m-1 flex-row flex-wrap">
              {SCENARIOS.filter((scenario) => scenario.group === group).map((scenario) => (
                <ScenarioTile
                  key={scenario.id}
                  scenario={scenario}
                  onPress={() => setChosen(scenario)}
                />
              ))}
            </View>
          </Fragment>
        ))}
      </Scroller>
      {chosen !== null && <PartnerSheet scenario={chosen} onClose={() => setChosen(null)} />}
    </AssistantScreen>
  );
}
