import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../components/buttons';
import { copyText } from '../components/copy';
import { Sheet } from '../components/sheet';
import { Heading } from '../components/surfaces';
import { pickFile } from '../platform/pick-file';
import { Text, View } from '../platform/primitives';
import { folderName } from './folder-name';
import { importWords } from './word-files';
import type { ImportReport } from './word-files';

/** The rest can be copied. */
const MISSING_SHOWN = 200;

function Report({ folder, added, present, missing }: ImportReport): ReactElement {
  const { t } = useTranslation();
  const copyButton = (
    <IconButton
      icon="content-copy"
      size={20}
      label={t('wordBook.import.copy')}
      onPress={() => copyText(missing.join('\n'))}
    />
  );
  return (
    <View role="status">
      <Text className="text-base text-ink">
        {t('wordBook.import.added', { number: added, folder: folderName(folder) })}
      </Text>
      {present > 0 && (
        <Text className="text-sm text-muted">
          {t('wordBook.import.present', { number: present })}
        </Text>
      )}
      {missing.length > 0 && (
        <>
          <Heading action={copyButton}>
            {t('wordBook.import.missing', { number: missing.length })}
          </Heading>
          <Text className="rounded-card bg-well p-3 text-sm text-ink">
            {missing.slice(0, MISSING_SHOWN).join(', ')}
            {missing.length > MISSING_SHOWN && '…'}
          </Text>
        </>
      )}
    </View>
  );
}

export function ImportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);
  const [report, setReport] = useState<ImportReport>();
  const [error, setError] = useState<Error>();
  const choose = async (): Promise<void> => {
    try {
      const file = await pickFile(['text/*', 'application/csv']);
      if (file === null) return;
      setError(undefined);
      setBusy(true);
      setReport(await importWords(file));
    } catch (failure) {
      setError(failure as Error);
    }
    setBusy(false);
  };
  return (
    <Sheet title={t('wordBook.import.title')} onClose={onClose}>
      <View className="gap-3 px-4">
        {report === undefined ? (
          <>
            <Text className="text-sm text-muted">{t('wordBook.import.hint')}</Text>
            {error !== undefined && (
              <Text role="alert" className="text-sm text-wrong">
                {error.message}
              </Text>
            )}
            <Button
              label={t(isBusy ? 'wordBook.import.busy' : 'wordBook.import.choose')}
              disabled={isBusy}
              onPress={() => void choose()}
            />
          </>
        ) : (
          <>
            <Report {...report} />
            <Button label={t('wordBook.import.done')} onPress={onClose} />
          </>
        )}
      </View>
    </Sheet>
  );
}
