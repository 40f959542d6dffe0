import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { Sheet } from '../components/sheet';
import { Card } from '../components/surfaces';
import { useGradualCount } from '../hooks/use-gradual';
import { useText } from '../i18n/text-context';
import { pickFile } from '../platform/pick-file';
import { Text, View } from '../platform/primitives';
import { reportFailedSave, useRecords } from '../storage/user-database';
import { TransferButton } from '../transfer/transfer-button';
import { DocumentRow } from './document-row';
import { readDocuments } from './documents';
import { addFileToLibrary, describeFailure, openDocument } from './library';
import { addSampleOnce } from './sample';

const FIRST_ROWS = 14;

export function LibraryScreen(): ReactElement {
  const t = useText();
  const documents = useRecords(readDocuments);
  const drawn = useGradualCount(documents === undefined ? undefined : 'library', FIRST_ROWS);
  const [isAdding, setAdding] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => reportFailedSave(addSampleOnce()), []);

  const importFile = async (): Promise<void> => {
    try {
      // Android knows many EPUBs only as binary files, so the picker is not narrowed by type.
      const file = await pickFile();
      setAdding(true);
      if (file !== null) openDocument(await addFileToLibrary(file));
    } catch (error) {
      setFailure(describeFailure(error));
    }
    setAdding(false);
  };

  return (
    <Screen isTab title={t('tabBar.names.reader')} actions={<TransferButton />}>
      <Scroller>
        <Card>
          {documents?.slice(0, drawn).map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Card>
        {documents?.length === 0 ? (
          <Notice icon="bookshelf" title={t('reader.empty')} detail={t('reader.emptyHint')} />
        ) : (
          <Text className="px-1 pt-3 text-sm text-muted">{t('reader.gestures')}</Text>
        )}
      </Scroller>
      <Dock>
        <Button
          icon="plus"
          label={t(isAdding ? 'reader.importing' : 'reader.import')}
          disabled={isAdding}
          onPress={() => void importFile()}
        />
      </Dock>
      {failure !== null && (
        <Sheet title={t('reader.cannotOpen')} onClose={() => setFailure(null)}>
          <View className="gap-4 px-4">
            <Text role="alert" className="text-base text-ink">
              {failure}
            </Text>
            <Button quiet label={t('reader.understood')} onPress={() => setFailure(null)} />
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
