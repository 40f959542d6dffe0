import type { ReactElement } from 'react';

import { Notice } from '../components/notice';
import { Screen } from '../components/screen';
import { useText } from '../i18n/text-context';

export function NotFoundScreen(): ReactElement {
  const t = useText();
  return (
    <Screen>
      <Notice icon="link-off" title={t('common.noPage')} />
    </Screen>
  );
}
