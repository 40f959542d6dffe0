import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';

import { LIMITS } from '@/core/reader/limits';

import { Banner } from '../components/banner';
import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Card, Row } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { localServer } from '../platform/local-server';
import { pickFile } from '../platform/pick-file';
import type { PickedFile } from '../platform/picked-file';
import { Text, View } from '../platform/primitives';
import { reportFailedSave } from '../storage/user-database';
import { receiveFile } from './receive';
import type { Outcome } from './receive';
import { ServerCard } from './server-card';

interface Arrival {
  name: string;
  /** Missing while the file is being imported. */
  outcome?: Outcome;
}

function ArrivalRow({ name, outcome }: Arrival): ReactElement {
  const t = useText();
  if (outcome === undefined)
    return <Banner icon="timer-sand" text={`${name}\n${t('transfer.importing')}`} />;
  if (outcome.open === undefined)
    return <Banner tone="wrong" icon="alert-circle-outline" text={`${name}\n${outcome.message}`} />;
  return (
    <Card className="my-1">
      <Row
        icon="check-circle-outline"
        title={name}
        detail={outcome.message}
        onPress={outcome.open}
      />
    </Card>
  );
}

export function TransferScreen(): ReactElement {
  const t = useText();
  const [arrivals, setArrivals] = useState<Arrival[]>([]);
  const receive = useCallback(async (file: PickedFile) => {
    const arrival: Arrival = { name: file.name };
    setArrivals((earlier) => [arrival, ...earlier]);
    const outcome = await receiveFile(file);
    setArrivals((all) => all.map((each) => (each === arrival ? { ...each, outcome } : each)));
    return outcome.open === undefined ? outcome.message : undefined;
  }, []);
  const choose = async (): Promise<void> => {
    const file = await pickFile();
    if (file !== null) await receive(file);
  };
  return (
    <Screen title={t('transfer.title')}>
      <Scroller>
        <Card>
          {localServer === null ? (
            <Notice
              icon="web-off"
              title={t('transfer.notOnWeb')}
              detail={t('transfer.notOnWebHint')}
            />
          ) : (
            <ServerCard server={localServer} receive={receive} />
          )}
        </Card>
        <View className="gap-2 py-3">
          <Button
            quiet={localServer !== null}
            icon="folder-open-outline"
            label={t('transfer.choose')}
            onPress={() => reportFailedSave(choose())}
          />
          <Text className="text-center text-sm text-muted">
            {t('transfer.accepts', { size: LIMITS.file })}
          </Text>
        </View>
        {arrivals.map((arrival, place) => (
          <ArrivalRow key={arrivals.length - place} {...arrival} />
        ))}
      </Scroller>
    </Screen>
  );
}
