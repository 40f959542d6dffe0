import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Pressable } from '../platform/primitives';
import { ThemeScope } from '../theme/theme';

interface OverlayProps {
  label: string;
  dimmed?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Above the screen until a tap outside it, Escape or Android's back button. */
export function Overlay({ label, dimmed = false, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          className={`absolute inset-0 web:cursor-default web:outline-none ${dimmed ? 'bg-black/40' : ''}`}
          onPress={onClose}
        />
        {children}
      </ThemeScope>
    </Modal>
  );
}
