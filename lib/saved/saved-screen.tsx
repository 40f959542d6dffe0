import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleBanner } from '../ai/ai-status';
import { deleteOutput, readOutput } from '../ai/saved-outputs';
import type { AssistantKind } from '../assistant/assistant-screen';
import { Points } from '../assistant/points';
import { IconButton } from '../components/buttons';
import { Dialog } from '../components/dialog';
import { Notice } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { useLanguage } from '../i18n/i18n';
import { saveRecords, useRecords } from '../storage/user-database';
import { SAVED_KINDS, useKindParam } from './saved-kinds';

/** Needs neither a connection nor a membership. */
function Saved({ kind, id }: { kind: AssistantKind; id: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const saved = useRecords(readOutput<never, never>, kind, id);
  const [isDeleting, setDeleting] = useState(false);
  const { titleOf, View, needsInput } = SAVED_KINDS[kind];
  const remove = (): void => {
    setDeleting(false);
    saveRecords((db) => deleteOutput(db, id));
    router.dismissTo({ pathname: '/saved/[kind]', params: { kind } });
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
          <View {...saved} />
          {needsInput && (
            <Points title={t('saved.input')} points={[titleOf(saved.input, language)]} />
          )}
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

export function SavedScreen(): ReactElement {
  const kind = useKindParam();
  const { id } = useLocalSearchParams<{ id: string }>();
  return kind === undefined ? <Redirect href="/ai" /> : <Saved kind={kind} id={id} />;
}
