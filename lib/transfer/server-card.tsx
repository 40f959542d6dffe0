import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';
import type { UploadOptions } from './uploads';
import { useTransferServer } from './use-transfer-server';
import type { LocalServer } from './use-transfer-server';

interface ServerCardProps extends Pick<UploadOptions, 'receive'> {
  server: LocalServer;
}

function Listening({
  server,
  receive,
  host,
  onRestart,
}: ServerCardProps & { host: string; onRestart: () => void }): ReactElement | null {
  const t = useText();
  const state = useTransferServer(server, host, receive);
  useKeepAwake();
  const isCramped = useIsCramped();
  if (state.name === 'starting') return null;
  if (state.name !== 'listening')
    return (
      <Notice icon="alert-circle-outline" title={t(`transfer.${state.name}`)}>
        <Button label={t('transfer.restart')} onPress={onRestart} />
      </Notice>
    );
  return (
    <View className="items-center gap-1 px-4 py-6">
      <Text className="text-center text-sm text-muted">{t('transfer.open')}</Text>
      <Text className={`text-center font-semibold text-link ${isCramped ? 'text-sm' : 'text-xl'}`}>
        {state.address}
      </Text>
      <Text className="mt-4 text-center text-sm text-muted">{t('transfer.enterCode')}</Text>
      <Text className="text-3xl font-bold tracking-widest text-ink">{state.code}</Text>
      <Text className="mt-4 text-center text-sm text-muted">{t('transfer.stay')}</Text>
    </View>
  );
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The server runs only while this is on screen. */
export function ServerCard(props: ServerCardProps): ReactElement | null {
  const t = useText();
  const { useHost } = props.server;
  const host = useHost();
  const isFocused = useIsFocused();
  const isAway = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  const [run, setRun] = useState(0);
  if (host === null)
    return (
      <Notice icon="wifi-off" title={t('transfer.noWifi')} detail={t('transfer.noWifiHint')} />
    );
  if (!isFocused || isAway) return null;
  return (
    <Listening key={`${host} ${run}`} {...props} host={host} onRestart={() => setRun(run + 1)} />
  );
}
