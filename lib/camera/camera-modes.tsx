import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';

import type { OcrLanguage } from '@/core/protocol/ocr';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Scroller } from '../components/screen';
import { TabStrip } from '../components/tab-strip';
import { useText } from '../i18n/text-context';
import { openPermissionSettings } from '../platform/permission-settings';
import { View } from '../platform/primitives';
import { LiveCapture } from './live-capture';
import { PhotoCapture } from './photo-capture';

const MODES = ['live', 'photo'] as const;

/** Live capture or a photo, once the camera is allowed. */
export function CameraModes({ language }: { language: OcrLanguage }): ReactElement {
  const t = useText();
  const [permission, request, reread] = useCameraPermissions({ request: true });
  const [mode, setMode] = useState<(typeof MODES)[number]>('live');
  const isDenied = permission?.status === PermissionStatus.DENIED;
  // The user may be coming back from Settings.
  useEffect(() => {
    if (!isDenied) return;
    const watcher = AppState.addEventListener('change', (state) => {
      if (state === 'active') void reread();
    });
    return () => watcher.remove();
  }, [isDenied, reread]);

  if (permission?.granted !== true) {
    return (
      <Scroller>
        <Notice
          icon={isDenied ? 'camera-off-outline' : 'camera-outline'}
          title={t(isDenied ? 'camera.denied' : 'camera.asking')}
          detail={t('camera.why')}
        >
          {isDenied && <Button label={t('camera.openSettings')} onPress={openPermissionSettings} />}
          {permission?.canAskAgain === true && (
            <Button quiet={isDenied} label={t('camera.askAgain')} onPress={() => void request()} />
          )}
        </Notice>
      </Scroller>
    );
  }
  return (
    <>
      <View className="mb-3 w-full max-w-reading self-center md:px-3">
        <TabStrip
          tabs={MODES.map((value) => ({ value, label: t(`camera.modes.${value}`) }))}
          selected={mode}
          onSelect={setMode}
        />
      </View>
      {mode === 'live' ? <LiveCapture language={language} /> : <PhotoCapture language={language} />}
    </>
  );
}
