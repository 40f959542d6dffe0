import type { ReactElement, ReactNode } from 'react';

import { LONGEST_MESSAGE, message } from '@/core/protocol/ai/text';

import { IconButton } from '../components/buttons';
import { TextField } from '../components/text-field';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';

interface ComposerProps {
  label: string;
  draft: string;
  isBusy?: boolean;
  onChange: (draft: string) => void;
  onSend: (text: string) => void;
  /** A button before the field. */
  children?: ReactNode;
}

export function Composer({
  label,
  draft,
  isBusy = false,
  onChange,
  onSend,
  children,
}: ComposerProps): ReactElement {
  const t = useText();
  const text = isBusy ? undefined : message.safeParse(draft).data;
  const send = (): void => {
    if (text !== undefined) onSend(text);
  };
  return (
    <>
      {draft.length > LONGEST_MESSAGE && (
        <Text role="alert" className="px-4 pb-1 text-right text-xs text-wrong">
          {t('common.tooLong')} {draft.length} / {LONGEST_MESSAGE}
        </Text>
      )}
      <View className="min-h-12 flex-row items-center rounded-full border border-rule bg-card px-1 web:focus-within:border-link">
        {children ?? <View className="w-3" />}
        <TextField
          label={label}
          className="text-[16px] web:outline-none"
          autoCapitalize="sentences"
          enterKeyHint="send"
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web has no submitBehavior
          blurOnSubmit={false}
          value={draft}
          onChangeText={onChange}
          onSubmitEditing={send}
        />
        <IconButton
          icon="send"
          color="link"
          label={t('conversation.send')}
          disabled={text === undefined}
          onPress={send}
        />
      </View>
    </>
  );
}
