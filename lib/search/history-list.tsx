import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button, IconButton } from '../components/buttons';
import { Sheet } from '../components/sheet';
import { Card, Heading } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useGradualCount } from '../hooks/use-gradual';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { saveRecords, useRecords } from '../storage/user-database';
import { readHistory, removeFromHistory } from './history';

const EXAMPLES = ['hablaron', '银行', 'xuexi', 'miss'];

function Examples({ onPick }: { onPick: (query: string) => void }): ReactElement {
  const t = useText();
  return (
    <>
      <Heading>{t('search.tryThese')}</Heading>
      <View className="flex-row flex-wrap gap-2">
        {EXAMPLES.map((query) => (
          <Touchable
            key={query}
            className="grow items-center justify-center rounded-card bg-card px-3"
            onPress={() => {
              onPick(query);
            }}
          >
            <Text className="text-base text-ink">{query}</Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

export function HistoryList({ onPick }: { onPick: (query: string) => void }): ReactElement | null {
  const t = useText();
  const history = useRecords(readHistory);
  const shown = useGradualCount('history', 6);
  const [isConfirming, setConfirming] = useState(false);
  if (history === undefined) return null;
  if (history.length === 0) return <Examples onPick={onPick} />;

  const remove = (id: string | null): void => {
    setConfirming(false);
    saveRecords((db) => removeFromHistory(db, id));
  };
  const clearButton = (
    <IconButton
      icon="delete-outline"
      size={20}
      label={t('search.clearHistory')}
      onPress={() => {
        setConfirming(true);
      }}
    />
  );
  return (
    <>
      <Heading action={clearButton}>{t('search.history')}</Heading>
      <Card>
        {history.slice(0, shown).map(({ id, query, gloss }) => (
          <View key={id} className="-mt-px flex-row border-t border-rule">
            <Touchable
              className="flex-1 justify-center pl-4"
              onPress={() => {
                onPick(query);
              }}
            >
              <Text numberOfLines={1} className="text-base text-ink">
                {query}
                <Text className="text-sm text-muted">{`   ${gloss}`}</Text>
              </Text>
            </Touchable>
            <IconButton
              icon="close"
              size={18}
              label={t('search.removeFromHistory', { query })}
              onPress={() => {
                remove(id);
              }}
            />
          </View>
        ))}
      </Card>
      {isConfirming && (
        <Sheet
          title={t('search.clearHistoryQuestion')}
          onClose={() => {
            setConfirming(false);
          }}
        >
          <View className="gap-2 px-4 pt-2">
            <Button
              label={t('search.clearAll')}
              onPress={() => {
                remove(null);
              }}
            />
            <Button
              quiet
              label={t('common.cancel')}
              onPress={() => {
                setConfirming(false);
              }}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
