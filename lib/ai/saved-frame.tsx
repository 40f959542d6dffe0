import { router, useLocalSearchParams } from 'expo-router';
import type { Href } from 'expo-router';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { AiKindName } from '@/core/protocol/ai/kind';

import { IconButton } from '../components/buttons';
import { Dialog } from '../components/dialog';
import { Notice } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { useText } from '../i18n/text-context';
import { useHushOnLeaving } from '../speech/use-hush';
import { saveRecords, useRecords } from '../storage/user-database';
import { SampleBanner } from './ai-status';
import { deleteOutput, readOutput } from './saved-outputs';
import type { SavedOutput } from './saved-outputs';

interface SavedFrameProps<Input, Output> {
  kind: AiKindName;
  /** The screen to show after a deletion. */
  list: Href;
  children: (saved: SavedOutput<Input, Output>) => ReactNode;
}

/** The saved output that the route's `id` names. It needs neither a connection nor a membership. */
export function SavedFrame<Input, Output>({
  kind,
  list,
  children,
}: SavedFrameProps<Input, Output>): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useRecords(readOutput<Input, Output>, kind, id);
  const [isDeleting, setDeleting] = useState(false);
  useHushOnLeaving();
  const remove = (): void => {
    setDeleting(false);
    saveRecords((db) => deleteOutput(db, id));
    router.dismissTo(list);
  };
  return (
    <Screen
      title={t(`ai.names.${kind}`)}
      actions={
        saved !== null && (
          <IconButton
            icon="delete-outline"
            label={t('saved.delete')}
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      {saved === null && <Notice icon="history" title={t('saved.gone')} />}
      {saved !== null && saved !== undefined && (
        <Scroller>
          <SampleBanner engine={saved.engine} />
          {children(saved)}
        </Scroller>
      )}
      {isDeleting && (
        <Dialog
          title={t('saved.confirm')}
          confirmLabel={t('saved.delete')}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
