import { useState } from 'react';
import type { ReactElement } from 'react';

import { describeSize } from '@/core/files/size';

import { IconButton } from '../components/buttons';
import { Dialog } from '../components/dialog';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { saveRecords } from '../storage/user-database';
import { removeDocument } from './documents';
import type { LibraryDocument } from './documents';
import { openDocument } from './library';

export function DocumentRow({ document }: { document: LibraryDocument }): ReactElement {
  const t = useText();
  const [isAsking, setAsking] = useState(false);
  const { id, title, type, size, position, progress } = document;
  const state =
    position === ''
      ? t('reader.unread')
      : t('reader.read', { percent: Math.floor(100 * progress) });
  return (
    <View className="-mt-px flex-row items-center border-t border-rule pr-1">
      <Touchable
        role="link"
        className="flex-1 flex-row items-center gap-3 py-3 pl-4"
        onPress={() => openDocument(id)}
      >
        <View className="h-16 min-w-12 items-center justify-center rounded-chip border-l-4 border-accent bg-tint px-1">
          <Text className="text-xs font-semibold text-link">{type.toUpperCase()}</Text>
        </View>
        <View className="flex-1">
          <Text numberOfLines={2} className="text-base font-semibold text-ink">
            {title}
          </Text>
          <Text className="text-sm text-muted">{`${state} · ${describeSize(size)}`}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        size={20}
        label={t('reader.removeNamed', { title })}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('reader.removeNamed', { title })}
          detail={t('reader.removeHint')}
          confirmLabel={t('reader.remove')}
          onConfirm={() => saveRecords((db) => removeDocument(db, document))}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
