import NotoSans from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { sessionKeeper, useSession } from '../account/session';
import { onReconnect } from '../api/connection';
import { logError } from '../diagnostics/error-log';
import { sendQueuedFeedback } from '../feedback/outbox';
import { applyLanguage } from '../i18n/i18n';
import { confirmMembership } from '../membership/billings';
import { packManager } from '../packs/packs';
import { keepOffline } from '../platform/host';
import { loadSettings } from '../settings/settings';
import { openUserDatabase, refreshRecords } from '../storage/user-database';
import { startSync } from '../sync/sync';

export interface Startup {
  isReady: boolean;
  error: Error | null;
  retry: () => void;
}

async function start(): Promise<void> {
  // Lookup works without the fonts or the keychain, so their failure does not stop it.
  const extras = Promise.allSettled([
    loadAsync({ NotoSans }),
    MaterialCommunityIcons.loadFont(),
    sessionKeeper.read(),
  ]);
  keepOffline();
  await Promise.all([extras, loadSettings(), openUserDatabase(), packManager.start()]);
  await startSync();
  void packManager.update();
  sendQueuedFeedback();
}

/** The device's language or another tab's records may have changed while the app was away. */
function catchUp(): void {
  applyLanguage();
  refreshRecords();
}

useSession.subscribe(confirmMembership);
onReconnect(confirmMembership);
onReconnect(sendQueuedFeedback);

export function useStartup(): Startup {
  const [state, setState] = useState<Omit<Startup, 'retry'>>({ isReady: false, error: null });
  const retry = useCallback(() => {
    setState({ isReady: false, error: null });
    start().then(
      () => {
        setState({ isReady: true, error: null });
      },
      (error: unknown) => {
        logError(error);
        setState({ isReady: false, error: error as Error });
      },
    );
  }, []);
  useEffect(() => {
    retry();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') catchUp();
    });
    return () => {
      subscription.remove();
    };
  }, [retry]);
  return { ...state, retry };
}
