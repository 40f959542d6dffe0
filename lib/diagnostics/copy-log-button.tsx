import type { ReactElement } from 'react';

import { Button } from '../components/buttons';
import { copyText } from '../components/copy';
import { useText } from '../i18n/text-context';
import { APP_RELEASE, useErrorLog } from './error-log';

export function CopyLogButton(): ReactElement {
  const t = useText();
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
