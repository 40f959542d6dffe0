import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import type { AiKindName } from '@/core/protocol/ai/kind';

import { AiScreen } from '../ai/ai-screen';
import { IconButton } from '../components/buttons';
import { useText } from '../i18n/text-context';

export type AssistantKind = Exclude<AiKindName, 'sentence'>;

type AssistantScreenProps = Omit<ComponentProps<typeof AiScreen>, 'title' | 'actions'> & {
  kind: AssistantKind;
  title?: string;
};

/** An AI feature's frame, with the way to what it has saved. */
export function AssistantScreen({ kind, title, ...screen }: AssistantScreenProps): ReactElement {
  const t = useText();
  const openSaved = (): void => router.push({ pathname: '/saved/[kind]', params: { kind } });
  return (
    <AiScreen
      title={title ?? t(`ai.names.${kind}`)}
      actions={<IconButton icon="history" label={t('saved.open')} onPress={openSaved} />}
      {...screen}
    />
  );
}
