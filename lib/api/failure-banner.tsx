import type { ReactElement } from 'react';

import { DAILY_AI_REQUESTS } from '@/core/protocol/ai/kind';

import { Banner } from '../components/banner';
import type { BannerProps } from '../components/banner';
import { useText } from '../i18n/text-context';
import type { FailureCode } from './failure';

export function FailureBanner({
  failure,
  action,
}: { failure: FailureCode | null } & Pick<BannerProps, 'action'>): ReactElement | null {
  const t = useText();
  if (failure === null) return null;
  return (
    <Banner
      tone={failure === 'offline' ? 'hint' : 'wrong'}
      icon={failure === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
      text={t(`failures.${failure}`, { limit: DAILY_AI_REQUESTS })}
      action={action}
    />
  );
}
