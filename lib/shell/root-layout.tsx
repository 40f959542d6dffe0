import '../theme/global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { CORE_PACK } from '@/core/dictionary/pack';

import { WordBubble } from '../bubble/word-bubble';
import { ProgressBar } from '../components/surfaces';
import { Toast } from '../components/toast';
import { TextScope } from '../i18n/text-context';
import { useText } from '../i18n/text-context';
import { AppShortcuts, HardwareKeyboard } from '../keyboard/hardware-keyboard';
import { SystemSearch } from '../outside-lookup/system-search';
import { usePackState } from '../packs/packs';
import { PageStack } from '../platform/navigators';
import { Text, View } from '../platform/primitives';
import { FirstTab } from '../tab-bar/first-tab';
import { ThemeScope, useScheme } from '../theme/theme';
import { Failure } from './failure';
import { useLinks } from './links';
import { useStartup } from './use-startup';

function Preparing({ progress }: { progress: number | null }): ReactElement {
  const t = useText();
  return (
    <View className="absolute inset-0 items-center justify-center gap-4 bg-page px-16">
      <Text className="text-2xl font-bold text-link">{t('common.appName')}</Text>
      {progress !== null && (
        <View className="w-full max-w-72 items-center gap-3">
          <ProgressBar fraction={progress} label={t('startup.installing')} />
          <Text className="text-center text-sm text-muted">{t('startup.installing')}</Text>
        </View>
      )}
    </View>
  );
}

export function RootLayout(): ReactElement {
  const t = useText();
  const { isReady, error, retry } = useStartup();
  useLinks();
  const hasCore = usePackState(({ packs }) => packs[0]?.id === CORE_PACK);
  const transfer = usePackState(({ transfers }) => transfers[CORE_PACK]);
  const failure =
    error?.message ?? (!hasCore && transfer?.state === 'failed' ? transfer.reason : null);
  return (
    <TextScope>
      <ThemeScope>
        <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
        <HardwareKeyboard>
          {isReady && <PageStack />}
          {failure === null ? (
            !(isReady && hasCore) && (
              <Preparing progress={transfer?.state === 'downloading' ? transfer.progress : null} />
            )
          ) : (
            <Failure
              title={t('startup.failed')}
              detail={`${t('startup.failedHint')}\n${failure}`}
              onRetry={retry}
            />
          )}
          {isReady && (
            <>
              <FirstTab />
              <SystemSearch />
              <AppShortcuts />
            </>
          )}
          <WordBubble />
          <Toast />
        </HardwareKeyboard>
      </ThemeScope>
    </TextScope>
  );
}
