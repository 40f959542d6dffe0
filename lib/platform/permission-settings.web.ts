import { t } from 'i18next';

import { showToast } from '../components/toast';

/** No page may open the browser's settings, so this says where they are. */
export function openPermissionSettings(): void {
  showToast(t('camera.browserSettings'));
}
