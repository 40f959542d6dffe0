import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { readInputs } from '../ai/saved-outputs';
import type { AssistantKind } from '../assistant/assistant-screen';
import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { useRecords } from '../storage/user-database';
import { SAVED_KINDS, useKindParam } from './saved-kinds';

const PAGE_SIZE = 30;
/** More than two lines hold. The text that a row cuts off is still laid out. */
const LONGEST_TITLE = 300;

function SavedList({ kind }: { kind: AssistantKind }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const dates = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeStyle: 'short' });
  const [shown, setShown] = useState(PAGE_SIZE);
  const saved = useRecords(readInputs, kind, shown + 1);
  return (
    <Screen title={t('saved.title', { name: t(`ai.names.${kind}`) })}>
      <Scroller>
        {saved?.length === 0 && (
          <Notice icon="history" title={t('saved.empty')} detail={t('saved.emptyHint')} />
        )}
        <Card className="mb-2">
          {saved?.slice(0, shown).map(({ id, input, createdAt }) => (
            <Touchable
              key={id}
              role="link"
              className="-mt-px border-t border-rule px-4 py-3"
              onPress={() => router.push({ pathname: '/saved/[kind]/[id]', params: { kind, id } })}
            >
              <Text numberOfLines={2} className="text-base text-ink">
                {SAVED_KINDS[kind].titleOf(input as never, language).slice(0, LONGEST_TITLE)}
              </Text>
              <Text className="text-sm text-muted">{dates.format(new Date(createdAt))}</Text>
            </Touchable>
          ))}
        </Card>
        {saved !== undefined && saved.length > shown && (
          <Button quiet label={t('saved.more')} onPress={() => setShown(shown + PAGE_SIZE)} />
        )}
      </Scroller>
    </Screen>
  );
}

export function SavedListScreen(): ReactElement {
  const kind = useKindParam();
  return kind === undefined ? <Redirect href="/ai" /> : <SavedList kind={kind} />;
}
