import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/buttons';
import { copyText } from '../components/copy';
import { APP_RELEASE, useErrorLog } from './error-log';

export function CopyLogButton(): ReactElement {
  const { t } = useTranslation();
  const { lines } = useErrorLog();
  return (
    <Button
      quiet
      icon="content-copy"
      label={t('log.copy')}
      onPress={() => copyText([APP_RELEASE, ...lines].join('\n'))}
    />
  );
}
