import { Buffer } from 'buffer';
import type { ReactElement } from 'react';
import { create } from 'zustand';

import {
  FEEDBACK_CATEGORIES,
  feedbackSchema,
  LARGEST_SCREENSHOT_MB,
  LONGEST_FEEDBACK,
} from '@/core/protocol/feedback';
import type { Feedback } from '@/core/protocol/feedback';

import { FailureBanner } from '../api/failure-banner';
import { Button, Chip } from '../components/buttons';
import { Screen, Scroller } from '../components/screen';
import { TextArea } from '../components/text-area';
import { showToast } from '../components/toast';
import { useTask } from '../hooks/use-task';
import { useText } from '../i18n/text-context';
import { pickFile } from '../platform/pick-file';
import type { PickedFile } from '../platform/picked-file';
import { View } from '../platform/primitives';
import { submitFeedback } from './outbox';

/** Outside the screen, so that leaving it to take a screenshot loses nothing. */
const useDraft = create<Pick<Feedback, 'category' | 'text'> & { image: PickedFile | null }>(() => ({
  category: 'content',
  text: '',
  image: null,
}));

export function FeedbackScreen(): ReactElement {
  const t = useText();
  const { category, text, image } = useDraft();
  const { isBusy, failure, run } = useTask();

  // The file picker, since the photo library is asked for only by notes.
  const attach = async (): Promise<void> => {
    const file = await pickFile(['image/png', 'image/jpeg', 'image/webp']);
    if ((file?.size ?? 0) <= LARGEST_SCREENSHOT_MB * 2 ** 20) useDraft.setState({ image: file });
    else showToast(t('feedback.tooLarge', { limit: LARGEST_SCREENSHOT_MB }));
  };
  const send = async (): Promise<void> => {
    const screenshot = image && Buffer.from(await image.arrayBuffer()).toString('base64');
    showToast(t(`feedback.${await submitFeedback({ category, text, screenshot })}`));
    useDraft.setState(useDraft.getInitialState());
  };
  return (
    <Screen title={t('feedback.title')}>
      <Scroller>
        <View className="gap-2">
          <View className="flex-row flex-wrap gap-x-2">
            {FEEDBACK_CATEGORIES.map((each) => (
              <Chip
                key={each}
                label={t(`feedback.categories.${each}`)}
                checked={each === category}
                onPress={() => useDraft.setState({ category: each })}
              />
            ))}
          </View>
          <TextArea
            label={t('feedback.prompt')}
            className="min-h-40"
            value={text}
            limit={LONGEST_FEEDBACK}
            onChangeText={(next) => useDraft.setState({ text: next })}
          />
          <View className="items-start">
            {image === null ? (
              <Chip icon="image-plus" label={t('feedback.attach')} onPress={() => run(attach)} />
            ) : (
              <Chip
                icon="close"
                label={t('feedback.detach', { name: image.name })}
                onPress={() => useDraft.setState({ image: null })}
              />
            )}
          </View>
          <FailureBanner failure={failure} />
          <Button
            label={t('feedback.send')}
            disabled={isBusy || !feedbackSchema.shape.text.safeParse(text).success}
            onPress={() => run(send)}
          />
        </View>
      </Scroller>
    </Screen>
  );
}
