import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Engine } from '@/core/protocol/ai/kind';

import type { FailureCode } from '../api/failure';
import { FailureBanner } from '../api/failure-banner';
import { Banner } from '../components/banner';
import type { BannerProps } from '../components/banner';
import type { Task } from '../hooks/use-task';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { linkTo } from '../shell/links';
import { usePalette } from '../theme/theme';

interface AiStatusProps {
  task: Omit<Task, 'run'>;
  onRetry: () => void;
}

/** A call that is under way, or why it failed and what to do about it. */
export function AiStatus({
  task: { isBusy, failure },
  onRetry,
}: AiStatusProps): ReactElement | null {
  const t = useText();
  const { link } = usePalette();
  if (isBusy) {
    return (
      <View className="min-h-11 flex-row items-center justify-center gap-2">
        <ActivityIndicator aria-hidden color={link} />
        <Text role="status" className="text-sm text-muted">
          {t('ai.working')}
        </Text>
      </View>
    );
  }
  if (failure === null) return null;
  const remedies: Partial<Record<FailureCode, BannerProps['action']>> = {
    signedOut: { label: t('account.sign-in'), onPress: linkTo('/sign-in') },
    notMember: { label: t('membership.buy'), onPress: linkTo('/paywall') },
    dailyLimit: undefined,
    noEngine: undefined,
  };
  const retry = { label: t('ai.tryAgain'), onPress: onRetry };
  return (
    <FailureBanner failure={failure} action={failure in remedies ? remedies[failure] : retry} />
  );
}

/** Goes above every reply, so that a canned one is never taken for a model's. */
export function SampleBanner({ engine }: { engine: Engine }): ReactElement | null {
  const t = useText();
  return engine === 'standIn' ? <Banner icon="flask-outline" text={t('ai.sample')} /> : null;
}
