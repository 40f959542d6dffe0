import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components/notice';
import { Screen } from '../components/screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Notice icon="link-off" title={t('common.noPage')} />
    </Screen>
  );
}
