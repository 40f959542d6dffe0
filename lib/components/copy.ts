import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from './toast';

/** Copies, and tells the user whether that worked. */
export function copyText(text: string): void {
  void setStringAsync(text)
    .catch(() => false)
    .then((isCopied) => showToast(t(isCopied ? 'common.copied' : 'common.copyFailed')));
}
