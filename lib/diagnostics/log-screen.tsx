import type { ReactElement } from 'react';

import { Notice } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { CopyLogButton } from './copy-log-button';
import { useErrorLog } from './error-log';

export function LogScreen(): ReactElement {
  const t = useText();
  const { lines } = useErrorLog();
  return (
    <Screen title={t('log.title')}>
      {lines.length === 0 ? (
        <Notice icon="check-circle-outline" title={t('log.empty')} />
      ) : (
        <>
          <Scroller>
            <Card className="p-3">
              <Text className="text-xs text-ink">{lines.join('\n\n')}</Text>
            </Card>
          </Scroller>
          <Dock>
            <CopyLogButton />
          </Dock>
        </>
      )}
    </Screen>
  );
}
