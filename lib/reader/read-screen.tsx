import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Screen } from '../components/screen';
import { useText } from '../i18n/text-context';
import { readDocumentHighlights } from '../notes/highlights';
import { linkTo } from '../shell/links';
import { useRecords } from '../storage/user-database';
import { readDocument } from './documents';
import { OpenDocument } from './open-document';

export function ReadScreen(): ReactElement {
  const t = useText();
  const { id, highlight } = useLocalSearchParams<{ id: string; highlight?: string }>();
  const document = useRecords(readDocument, id);
  const highlights = useRecords(readDocumentHighlights, id);
  if (document === undefined || document === null || highlights === undefined) {
    return (
      <Screen ground="card">
        {document === null && (
          <Notice icon="file-hidden" title={t('reader.missing')} detail={t('reader.missingHint')}>
            <Button label={t('reader.toLibrary')} onPress={linkTo('/reader')} />
          </Notice>
        )}
      </Screen>
    );
  }
  const start = highlights.find((each) => each.id === highlight)?.range;
  return <OpenDocument key={document.id} {...{ document, highlights, start }} />;
}
