import { createContext, use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { useText } from '../i18n/text-context';
import { KeyLayer } from '../keyboard/key-layer';
import { Pressable, View } from '../platform/primitives';
import { ThemeScope } from '../theme/theme';

interface OverlayProps {
  label: string;
  dimmed?: boolean;
  /** Another overlay is open above it, and is all that a screen reader should see. */
  isCovered?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const IsInOverlay = createContext(false);

/** Above the screen until a tap outside it, Escape or Android's back button. */
export function Overlay({
  label,
  dimmed = false,
  isCovered,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const t = useText();
  const parts = (
    <>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        className={`absolute inset-0 web:cursor-default web:outline-none ${dimmed ? 'bg-black/40' : ''}`}
        onPress={onClose}
      />
      {children}
    </>
  );
  // A browser's dialog sees to its own keys, and Android's to Escape.
  const content =
    Platform.OS === 'web' ? (
      parts
    ) : (
      <KeyLayer shortcuts={() => (Platform.OS === 'ios' ? [{ dismiss: () => onClose() }] : [])}>
        {parts}
      </KeyLayer>
    );
  // When a modal closes together with one above it, iOS keeps the lower one, and the app freezes.
  if (Platform.OS === 'ios' && use(IsInOverlay)) {
    return (
      <View aria-modal aria-label={label} className="absolute inset-0">
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <IsInOverlay value>{content}</IsInOverlay>
      </ThemeScope>
    </Modal>
  );
}
