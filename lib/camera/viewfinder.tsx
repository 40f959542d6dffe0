import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';

export const SQUARE =
  'relative aspect-square w-full max-w-md self-center overflow-hidden rounded-card bg-black';

interface ViewfinderProps {
  /** Called with the camera once it can take pictures, and with null when it no longer can. */
  onCamera: (camera: CameraView | null) => void;
}

function Preview({
  onCamera,
  onFailure,
}: ViewfinderProps & { onFailure: () => void }): ReactElement {
  const camera = useRef<CameraView>(null);
  useEffect(() => () => onCamera(null), [onCamera]);
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      animateShutter={false}
      onCameraReady={() => onCamera(camera.current)}
      onMountError={onFailure}
    />
  );
}

/** The camera is on only while its screen is in front. */
export function Viewfinder({
  onCamera,
  children,
}: ViewfinderProps & { children?: ReactNode }): ReactElement {
  const t = useText();
  const isFocused = useIsFocused();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) {
    return (
      <Notice icon="camera-off-outline" title={t('camera.failed')} detail={t('camera.failedHint')}>
        <Button label={t('common.retry')} onPress={() => setFailed(false)} />
      </Notice>
    );
  }
  return (
    <View aria-hidden className={SQUARE}>
      {isFocused && <Preview onCamera={onCamera} onFailure={() => setFailed(true)} />}
      {children}
    </View>
  );
}
