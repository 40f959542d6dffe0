import type { ReactElement } from 'react';

import { Card, Heading, Row } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { openTab } from '../shell/links';
import { useTabConfig } from './tab-store';
import { TABS } from './tabs';

/** The way to the tabs that the bar leaves out. */
export function HiddenTabs(): ReactElement | null {
  const t = useText();
  const { hidden } = useTabConfig();
  if (hidden.length === 0) return null;
  return (
    <>
      <Heading>{t('tabBar.hidden')}</Heading>
      <Card>
        {hidden.map((name) => (
          <Row
            key={name}
            icon={TABS[name].icon}
            title={t(`tabBar.names.${name}`)}
            onPress={() => openTab(name)}
          />
        ))}
      </Card>
    </>
  );
}
