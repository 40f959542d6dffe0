import type Bugsnag from '@bugsnag/expo';

import { PRIVATE_REPORTS } from '../diagnostics/private-reports';

const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY ?? '';

/** Once started, Bugsnag catches crashes by itself. With no key it is never loaded. */
const client: Promise<ReturnType<typeof Bugsnag.start>> | null =
  apiKey === ''
    ? null
    : import('@bugsnag/expo').then((library) =>
        library.default.start({ ...PRIVATE_REPORTS, apiKey }),
      );

export function sendCrashReport(error: Error): void {
  void client?.then((bugsnag) => bugsnag.notify(error));
}
