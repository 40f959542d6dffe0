import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { unique } from '@/core/collections';
import { CORE_PACK } from '@/core/dictionary/pack';

import { Banner } from '../components/banner';
import { Screen, Scroller } from '../components/screen';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { TransferButton } from '../transfer/transfer-button';
import { PackCard } from './pack-card';
import { packManager, usePacks, usePackState } from './packs';

export function PacksScreen(): ReactElement {
  const t = useText();
  const packs = usePacks();
  const catalogue = usePackState((state) => state.catalogue);
  const isOffline = usePackState((state) => state.isOffline);
  useEffect(() => void packManager.readCatalogue(), []);
  // In the catalogue's order, so that a card stays where it is when its pack is installed.
  const ids = unique([CORE_PACK, ...[...catalogue, ...packs].map(({ id }) => id)]);
  return (
    <Screen title={t('packs.title')} actions={<TransferButton />}>
      <Scroller>
        {ids.map((id) => (
          <PackCard key={id} id={id} />
        ))}
        {isOffline && (
          <Banner
            icon="wifi-off"
            text={t('packs.offline')}
            action={{ label: t('common.retry'), onPress: () => void packManager.update() }}
          />
        )}
        <Text className="px-1 pt-2 text-sm text-muted">{t('packs.hint')}</Text>
      </Scroller>
    </Screen>
  );
}
