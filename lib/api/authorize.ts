import type { AxiosError, AxiosInstance, InternalAxiosRequestConfig } from 'axios';
import { isAxiosError } from 'axios';

import { sessionSchema } from '@/core/protocol/accounts';
import type { Session } from '@/core/protocol/accounts';

import { Failure, failureOf } from './failure';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The request is sent only as this account. By default, the one signed in when it was made. */
    accountId?: string;
    isRepeat?: boolean;
  }
}

export interface SessionKeeper {
  read(): Promise<Session | null>;
  write(session: Session | null): Promise<void>;
}

const bearer = ({ accessToken }: Session): string => `Bearer ${accessToken}`;

/** By the status, since the body of a reply to a download is bytes. */
function isTokenRefused(error: AxiosError): boolean {
  return error.response?.status === 401 && failureOf(error) !== 'wrongPassword';
}

/** Makes `client` send the session's token, and refresh it once however many requests meet a 401. */
export function authorize(
  client: AxiosInstance,
  anonymous: AxiosInstance,
  keeper: SessionKeeper,
  onSignedOut: () => void,
): void {
  let refreshing: Promise<void> | undefined;

  async function refresh(rejected: InternalAxiosRequestConfig): Promise<void> {
    const session = await keeper.read();
    if (session === null || bearer(session) !== rejected.headers.Authorization) return;
    const { refreshToken } = session;
    const next = await anonymous.post('/auth/refresh', { refreshToken }).then(
      ({ data }) => sessionSchema.parse(data),
      (error: unknown) => {
        // Only a rejection signs the user out, never a network fault.
        if (failureOf(error) === 'signedOut') return null;
        throw error;
      },
    );
    // The user may have signed out meanwhile.
    if ((await keeper.read())?.refreshToken !== refreshToken) return;
    await keeper.write(next);
    if (next === null) onSignedOut();
  }

  client.interceptors.request.use(async (config) => {
    const session = await keeper.read();
    config.accountId ??= session?.account.id;
    if (session === null || session.account.id !== config.accountId) throw new Failure('signedOut');
    config.headers.Authorization = bearer(session);
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) && isTokenRefused(error) ? error.config : undefined;
    if (config === undefined || config.isRepeat) throw error;
    await (refreshing ??= refresh(config).finally(() => (refreshing = undefined)));
    return client.request({ ...config, isRepeat: true });
  });
}
