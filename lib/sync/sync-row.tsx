import type { ReactElement } from 'react';

import { Row } from '../components/surfaces';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { linkTo } from '../shell/links';
import { syncState, useSyncStatus } from './status';
import { syncNow } from './sync';

const ICONS = {
  signedOut: 'cloud-outline',
  syncing: 'cloud-sync-outline',
  pending: 'cloud-upload-outline',
  refused: 'cloud-alert',
  failed: 'cloud-off-outline',
  synced: 'cloud-check-outline',
} as const;

export function SyncRow(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const status = useSyncStatus();
  const state = syncState(status);
  const time = new Date(status.syncedAt).toLocaleTimeString(language, {
    hour: '2-digit',
    minute: '2-digit',
  });
  return (
    <Row
      icon={ICONS[state]}
      title={t('sync.title')}
      detail={t(`sync.details.${state}`, {
        pending: status.pending,
        refused: status.refused,
        time,
      })}
      badge={state === 'signedOut' ? undefined : t(`sync.states.${state}`)}
      onPress={state === 'signedOut' ? linkTo('/sign-in') : syncNow}
    />
  );
}
