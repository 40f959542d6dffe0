import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { unique } from '@/core/collections';
import { LONGEST_FOLDER_NAME, wordSchema } from '@/core/protocol/records/study';

import { Chip } from '../components/buttons';
import { Dialog } from '../components/dialog';
import { FormField } from '../components/form-field';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { folderName } from './folder-name';
import { DEFAULT_FOLDER } from './word-book';
import type { Folder } from './word-book';

const newFolderSchema = z.object({ name: z.string().trim().min(1).pipe(wordSchema.shape.folder) });

interface MoveDialogProps {
  folders: Folder[];
  onMove: (folder: string) => void;
  onClose: () => void;
}

/** Old and new folders share a dialog: iOS may not show a modal that opens as another closes. */
export function MoveDialog({ folders, onMove, onClose }: MoveDialogProps): ReactElement {
  const t = useText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newFolderSchema),
    defaultValues: { name: '' },
  });
  const create = (): void => void handleSubmit(({ name }) => onMove(name))();
  return (
    <Dialog
      title={t('wordBook.moveTo')}
      confirmLabel={t('wordBook.create')}
      onConfirm={create}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {unique([DEFAULT_FOLDER, ...folders.map(({ name }) => name)]).map((name) => (
          <Chip
            key={name}
            icon="folder-outline"
            label={folderName(name)}
            onPress={() => onMove(name)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="name"
        label={t('wordBook.newFolder')}
        rule={t('wordBook.nameRule', { number: LONGEST_FOLDER_NAME })}
        onSubmitEditing={create}
      />
    </Dialog>
  );
}
