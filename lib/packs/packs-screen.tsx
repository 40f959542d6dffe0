import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unique } from '@/core/collections';
import type { PackInfo } from '@/core/dictionary/pack';

import { Button } from '../components/buttons';
import { Screen, Scroller } from '../components/screen';
import { Badge, Card, ProgressBar } from '../components/surfaces';
import { Text, View } from '../platform/primitives';
import { packName } from './pack-name';
import { packManager, usePacks, usePackState } from './packs';

const COUNTED: (keyof PackInfo['counts'])[] = ['words', 'sentences', 'recordings', 'articles'];

function PackCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const pack = usePacks().find((each) => each.id === id);
  const listing = usePackState(({ catalogue }) => catalogue.find((each) => each.id === id));
  const transfer = usePackState(({ transfers }) => transfers[id]);
  const state = transfer?.state ?? (pack === undefined ? 'available' : 'installed');
  const counts = COUNTED.filter((kind) => (pack?.counts[kind] ?? 0) > 0).map((kind) =>
    t(`packs.counts.${kind}`, { number: pack?.counts[kind].toLocaleString() }),
  );
  const size = listing === undefined ? [] : [`${(listing.size / 1e6).toFixed(1)} MB`];
  const name = packName(id, listing?.name);
  return (
    <Card className="mb-2 gap-2 p-4">
      <View className="flex-row items-center justify-between gap-2">
        <Text className="shrink text-base font-semibold text-ink">{name}</Text>
        <Badge>{t(`packs.states.${state}`)}</Badge>
      </View>
      <Text className="text-sm text-muted">{[...counts, ...size].join(' · ')}</Text>
      {transfer?.state === 'downloading' && (
        <ProgressBar fraction={transfer.progress} label={name} />
      )}
      {transfer?.state === 'failed' && (
        <Text className="text-sm text-wrong">{t('packs.failed', { reason: transfer.reason })}</Text>
      )}
      {listing !== undefined && state !== 'downloading' && !packManager.isCurrent(listing) && (
        <Button
          quiet
          label={t(state === 'failed' ? 'common.retry' : 'packs.install')}
          onPress={() => void packManager.install(listing)}
        />
      )}
    </Card>
  );
}

export function PacksScreen(): ReactElement {
  const { t } = useTranslation();
  const packs = usePacks();
  const catalogue = usePackState((state) => state.catalogue);
  useEffect(() => void packManager.readCatalogue(), []);
  return (
    <Screen title={t('packs.title')}>
      <Scroller>
        {unique([...packs, ...catalogue].map(({ id }) => id)).map((id) => (
          <PackCard key={id} id={id} />
        ))}
        <Text className="px-1 pt-2 text-sm text-muted">{t('packs.hint')}</Text>
      </Scroller>
    </Screen>
  );
}
