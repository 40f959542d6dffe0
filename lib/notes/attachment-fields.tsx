import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { MAX_MEDIA_MB } from '@/core/protocol/media';

import { Button, IconButton } from '../components/buttons';
import { logError } from '../diagnostics/error-log';
import { useText } from '../i18n/text-context';
import { portableClip } from '../platform/portable-clip';
import { Text, View } from '../platform/primitives';
import { useTake } from '../pronunciation/use-take';
import type { Take } from '../pronunciation/use-take';
import { addAttachment } from './attachment-files';
import { AttachmentView } from './attachment-view';
import type { Highlight } from './highlights';
import { pickImage } from './pick-image';
import { LONGEST_CLIP_SECONDS, RecordingBar } from './voice-clip';

type Keys = Pick<Highlight, 'audioKey' | 'imageKey'>;
type Problem = 'micDenied' | 'recordFailed' | 'imageTooLarge' | 'imageFailed';

const TAKE_PROBLEMS: Partial<Record<Take['state'], Problem>> = {
  denied: 'micDenied',
  failed: 'recordFailed',
};

function Removable({
  label,
  onRemove,
  children,
}: {
  label: string;
  onRemove: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row items-start">
      <View className="flex-1">{children}</View>
      <IconButton icon="close" size={20} label={label} onPress={onRemove} />
    </View>
  );
}

interface AttachmentFieldsProps extends Keys {
  onChange: (keys: Partial<Keys>) => void;
  /** While a clip is being recorded or a file prepared, saving would leave it out. */
  onBusy: (isBusy: boolean) => void;
}

export function AttachmentFields({
  audioKey,
  imageKey,
  onChange,
  onBusy,
}: AttachmentFieldsProps): ReactElement {
  const t = useText();
  const [isPreparing, setPreparing] = useState(false);
  const [fileProblem, setFileProblem] = useState<Problem>();

  const prepare = (work: Promise<void>, failure: Problem): void => {
    setFileProblem(undefined);
    setPreparing(true);
    void work
      .catch((error: unknown) => {
        logError(error);
        setFileProblem(failure);
      })
      .then(() => setPreparing(false));
  };
  const addClip = async (uri: string): Promise<void> => {
    onChange({ audioKey: await addAttachment(await portableClip(uri)) });
  };
  const addImage = async (): Promise<void> => {
    const image = await pickImage();
    if (image === 'tooLarge') setFileProblem('imageTooLarge');
    else if (image !== 'cancelled') onChange({ imageKey: await addAttachment(image) });
  };
  const { take, toggle } = useTake(LONGEST_CLIP_SECONDS, (uri) =>
    prepare(addClip(uri), 'recordFailed'),
  );
  const isBusy = isPreparing || take.state === 'starting' || take.state === 'recording';
  useEffect(() => onBusy(isBusy), [isBusy, onBusy]);
  const problem = fileProblem ?? TAKE_PROBLEMS[take.state];

  return (
    <>
      {take.state === 'recording' ? (
        <RecordingBar onStop={toggle} />
      ) : (
        (audioKey === null || imageKey === null) && (
          <View className="flex-row flex-wrap gap-2">
            {audioKey === null && (
              <Button
                quiet
                icon="microphone"
                label={t('notes.record')}
                disabled={isBusy}
                onPress={toggle}
              />
            )}
            {imageKey === null && (
              <Button
                quiet
                icon="image-outline"
                label={t('notes.addImage')}
                disabled={isBusy}
                onPress={() => prepare(addImage(), 'imageFailed')}
              />
            )}
          </View>
        )
      )}
      {problem !== undefined && (
        <Text role="alert" className="text-sm text-wrong">
          {t(`notes.${problem}`, { limit: MAX_MEDIA_MB })}
        </Text>
      )}
      {audioKey !== null && (
        <Removable label={t('notes.removeVoice')} onRemove={() => onChange({ audioKey: null })}>
          <AttachmentView as="voice" mediaKey={audioKey} />
        </Removable>
      )}
      {imageKey !== null && (
        <Removable label={t('notes.removeImage')} onRemove={() => onChange({ imageKey: null })}>
          <AttachmentView as="image" mediaKey={imageKey} />
        </Removable>
      )}
    </>
  );
}
