import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { Button } from './buttons';
import { Overlay } from './overlay';

interface DialogProps {
  title: string;
  detail?: string;
  confirmLabel: string;
  disabled?: boolean;
  /** The caller closes the dialog. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A question in the middle of the screen, clear of the keyboard. */
export function Dialog({
  title,
  detail,
  confirmLabel,
  disabled,
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactElement {
  const t = useText();
  return (
    <Overlay dimmed label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="m-auto max-h-[90%] w-[88%] max-w-sm">
        <ScrollView
          className="grow-0 rounded-card border border-rule bg-card"
          contentContainerClassName="gap-3 p-4"
          keyboardShouldPersistTaps="handled"
        >
          <Text role="heading" className="text-lg font-semibold text-ink">
            {title}
          </Text>
          {detail !== undefined && <Text className="text-sm text-muted">{detail}</Text>}
          {children}
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button quiet label={t('common.cancel')} onPress={onClose} />
            <Button label={confirmLabel} disabled={disabled} onPress={onConfirm} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
