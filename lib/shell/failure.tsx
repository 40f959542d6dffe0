import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { CopyLogButton } from '../diagnostics/copy-log-button';
import { logError } from '../diagnostics/error-log';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { ThemeScope } from '../theme/theme';

interface FailureProps {
  title: string;
  detail: string;
  onRetry: () => void;
}

export function Failure({ title, detail, onRetry }: FailureProps): ReactElement {
  const t = useText();
  return (
    <View className="absolute inset-0 justify-center bg-page">
      <Notice icon="alert-circle-outline" title={title} detail={detail}>
        <Button label={t('common.retry')} onPress={onRetry} />
        <CopyLogButton />
      </Notice>
    </View>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useText();
  useEffect(() => logError(error), [error]);
  return (
    <ThemeScope>
      <Failure title={t('startup.crashed')} detail={error.message} onRetry={() => void retry()} />
    </ThemeScope>
  );
}
