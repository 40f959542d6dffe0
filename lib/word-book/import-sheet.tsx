import { useState } from 'react';
import type { ReactElement } from 'react';

import { LARGEST_LIST_MB, MOST_LISTED_WORDS } from '@/core/study/word-list';

import { Button, IconButton } from '../components/buttons';
import { copyText } from '../components/copy';
import { Sheet } from '../components/sheet';
import { Heading } from '../components/surfaces';
import { logError } from '../diagnostics/error-log';
import { useText } from '../i18n/text-context';
import { pickFile } from '../platform/pick-file';
import { Text, View } from '../platform/primitives';
import { folderName } from './folder-name';
import { importWords } from './word-files';
import type { ImportRefusal, ImportReport } from './word-files';

const LIST_TYPES = ['text/*', 'application/csv'];
/** The rest can be copied. */
const MISSING_SHOWN = 200;

function Report({ folder, added, present, missing }: ImportReport): ReactElement {
  const t = useText();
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
  const t = useText();
  const [isBusy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<ImportReport | ImportRefusal | 'failed'>();
  const choose = async (): Promise<void> => {
    try {
      const file = await pickFile(LIST_TYPES);
      if (file === null) return;
      setOutcome(undefined);
      setBusy(true);
      setOutcome(await importWords(file));
    } catch (error) {
      logError(error);
      setOutcome('failed');
    }
    setBusy(false);
  };
  return (
    <Sheet title={t('wordBook.import.title')} onClose={onClose}>
      <View className="gap-3 px-4">
        {typeof outcome !== 'object' ? (
          <>
            <Text className="text-sm text-muted">{t('wordBook.import.hint')}</Text>
            {outcome !== undefined && (
              <Text role="alert" className="text-sm text-wrong">
                {t(`wordBook.import.${outcome}`, {
                  size: LARGEST_LIST_MB,
                  number: MOST_LISTED_WORDS,
                })}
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
            <Report {...outcome} />
            <Button label={t('wordBook.import.done')} onPress={onClose} />
          </>
        )}
      </View>
    </Sheet>
  );
}
