import type { ReactElement } from 'react';

import { Banner } from '../components/banner';
import { Dialog } from '../components/dialog';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import type { Dictation } from './use-dictation';

const HEARD_SHOWN = 120;

/** What is being heard, the question before speech leaves the device, or why the user has to type. */
export function DictationNotices({ heard, fault, answerConsent }: Dictation): ReactElement | null {
  const t = useText();
  if (heard !== null) {
    return (
      <Text className="px-2 py-1 text-center text-base text-link">
        {heard === '' ? t('conversation.listening') : heard.slice(-HEARD_SHOWN)}
      </Text>
    );
  }
  if (fault !== null)
    return <Banner icon="microphone-off" text={t(`conversation.faults.${fault}`)} />;
  if (answerConsent === null) return null;
  return (
    <Dialog
      title={t('conversation.consent.title')}
      detail={t('conversation.consent.detail')}
      confirmLabel={t('conversation.consent.allow')}
      onConfirm={() => answerConsent(true)}
      onClose={() => answerConsent(false)}
    />
  );
}
