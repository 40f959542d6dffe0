import type { ReactElement } from 'react';

import { IconButton } from '../components/buttons';
import { useText } from '../i18n/text-context';
import { linkTo } from '../shell/links';

export function TransferButton(): ReactElement {
  const t = useText();
  return (
    <IconButton icon="wifi" color="ink" label={t('transfer.title')} onPress={linkTo('/transfer')} />
  );
}
