import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '../components/surfaces';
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
  const { t, i18n } = useTranslation();
  const status = useSyncStatus();
  const state = syncState(status);
  const time = new Date(status.syncedAt).toLocaleTimeString(i18n.language, {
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
      end={state === 'signedOut' ? undefined : <Badge>{t(`sync.states.${state}`)}</Badge>}
      onPress={state === 'signedOut' ? linkTo('/sign-in') : syncNow}
    />
  );
}
