import axios from 'axios';
import type { AxiosInstance } from 'axios';
import { t } from 'i18next';

import { sessionKeeper } from '../account/session';
import { showToast } from '../components/toast';
import { API_URL } from '../platform/host';
import { authorize } from './authorize';
import { setOnline } from './connection';
import { failureOf } from './failure';

const TIMEOUT_MS = 20_000;

function createClient(): AxiosInstance {
  const client = axios.create({
    baseURL: API_URL ?? undefined,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    (response) => {
      setOnline(true);
      return response;
    },
    (error: unknown) => {
      if (axios.isAxiosError(error) && !axios.isCancel(error))
        setOnline(failureOf(error) !== 'offline');
      throw error;
    },
  );
  return client;
}

/** For what needs no account. */
export const openApi = createClient();

/** For requests as the signed-in user. */
export const api = createClient();
authorize(api, openApi, sessionKeeper, () => showToast(t('account.lapsed')));
