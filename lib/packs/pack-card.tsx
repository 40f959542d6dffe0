import { useState } from 'react';
import type { ReactElement } from 'react';

import { CORE_PACK } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';
import { describeSize } from '@/core/files/size';

import { Button } from '../components/buttons';
import { Dialog } from '../components/dialog';
import { Badge, Card, ProgressBar } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { reportFailedSave } from '../storage/user-database';
import { packName } from './pack-name';
import { packManager, usePacks, usePackState } from './packs';

const COUNTED = ['words', 'sentences', 'recordings', 'articles', 'terms', 'papers'] as const;

async function sizeOnDisk(packs: Pack[], id: string): Promise<number | undefined> {
  const rows = await packs
    .find((pack) => pack.id === id)
    ?.db.all<{ size: number }>(
      'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size',
    );
  return rows?.[0]?.size;
}

function RemoveButton({ id, name }: { id: string; name: string }): ReactElement {
  const t = useText();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button quiet label={t('packs.remove')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('packs.removeQuestion', { name })}
          detail={t('packs.removeDetail')}
          confirmLabel={t('packs.remove')}
          onConfirm={() => reportFailedSave(packManager.remove(id))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PackCard({ id }: { id: string }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const pack = usePacks().find((each) => each.id === id);
  const listing = usePackState(({ catalogue }) => catalogue.find((each) => each.id === id));
  const transfer = usePackState(({ transfers }) => transfers[id]);
  const size = usePackQuery(sizeOnDisk, id).value ?? listing?.size;
  const state = transfer?.state ?? (pack === undefined ? 'available' : 'installed');
  const isOffered = listing !== undefined && !packManager.isCurrent(listing);
  const name = packName(id, (listing ?? pack?.credits.find((credit) => credit.id === id))?.name);
  const facts = [
    ...COUNTED.filter((kind) => (pack?.counts[kind] ?? 0) > 0).map((kind) =>
      t(`packs.counts.${kind}`, { number: pack?.counts[kind].toLocaleString(language) }),
    ),
    ...(isOffered ? [t('packs.downloadSize', { size: describeSize(listing.downloadSize) })] : []),
    ...(size === undefined ? [] : [t('packs.size', { size: describeSize(size) })]),
  ];
  const action = pack === undefined ? 'packs.install' : 'packs.update';
  return (
    <Card className="mb-2">
      <View
        role="group"
        aria-label={name}
        className="flex-row flex-wrap items-center justify-end gap-2 p-4"
      >
        <View className="max-w-full grow basis-48 gap-2">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="shrink text-base font-semibold text-ink">{name}</Text>
            <Badge>{t(`packs.states.${state}`)}</Badge>
          </View>
          <Text className="text-sm text-muted">{facts.join(' · ')}</Text>
          {transfer?.state === 'downloading' && (
            <ProgressBar fraction={transfer.progress} label={name} />
          )}
          {transfer?.state === 'failed' && (
            <Text className="text-sm text-wrong">{t(`packs.failures.${transfer.reason}`)}</Text>
          )}
        </View>
        {id !== CORE_PACK && (
          <View className="max-w-full flex-row flex-wrap justify-end gap-2">
            {transfer !== undefined && (
              <Button
                quiet
                label={t('common.cancel')}
                onPress={() => reportFailedSave(packManager.cancel(id))}
              />
            )}
            {state === 'installed' && <RemoveButton id={id} name={name} />}
            {isOffered && state !== 'downloading' && (
              <Button
                label={t(state === 'failed' ? 'common.retry' : action)}
                onPress={() => reportFailedSave(packManager.install(id))}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}
