import type { ReactElement, ReactNode } from 'react';

import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { Icon } from './icon';
import type { IconName } from './icon';

interface NoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** An empty or failed state: what happened, and what to do next. */
export function Notice({ icon, title, detail, children }: NoticeProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <Icon name={icon} size={40} />
      <Text className="text-center text-base font-semibold text-ink">{title}</Text>
      {detail !== undefined && <Text className="text-center text-sm text-muted">{detail}</Text>}
      {children !== undefined && <View className="mt-2 w-full max-w-72 gap-2">{children}</View>}
    </View>
  );
}

export function ReadError({ error }: { error: Error | undefined }): ReactElement | null {
  const t = useText();
  if (error === undefined) return null;
  return (
    <Notice icon="alert-circle-outline" title={t('common.readFailed')} detail={error.message} />
  );
}
