import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Cause } from '@/core/reader/limits';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Screen } from '../components/screen';
import { useText } from '../i18n/text-context';
import { saveRecords } from '../storage/user-database';
import { removeDocument } from './documents';
import type { LibraryDocument } from './documents';
import { describeCause } from './library';

/** For what importing cannot tell: only a PDF viewer finds a PDF damaged or locked. */
export function CannotOpenScreen({
  document,
  cause,
}: {
  document: LibraryDocument;
  cause: Cause;
}): ReactElement {
  const t = useText();
  const remove = (): void => {
    router.dismissTo('/reader');
    saveRecords((db) => removeDocument(db, document));
  };
  return (
    <Screen title={document.title}>
      <Notice
        icon="file-alert-outline"
        title={t('reader.cannotOpen')}
        detail={describeCause(cause)}
      >
        <Button quiet label={t('reader.remove')} onPress={remove} />
      </Notice>
    </Screen>
  );
}
