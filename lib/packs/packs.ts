/** The app's one pack manager, and the hooks that screens read it through. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { t } from 'i18next';
import { useStore } from 'zustand';

import coreListing from '@/build/core.json';
import type { Credit, Pack } from '@/core/dictionary/pack';
import { catalogueSchema, packListingSchema } from '@/core/protocol/packs';

import { onReconnect } from '../api/connection';
import { showToast } from '../components/toast';
import { databaseFiles } from '../platform/databases';
import { userFiles } from '../platform/files';
import { API_URL } from '../platform/host';
import { Downloads } from './downloads';
import { PackManager } from './pack-manager';
import type { PackState } from './pack-manager';
import { packName } from './pack-name';

const CATALOGUE_TIMEOUT_MS = 15_000;

export const packManager = new PackManager({
  files: databaseFiles,
  downloads: new Downloads(userFiles),
  core: packListingSchema.parse(coreListing),
  async fetchCatalogue() {
    if (API_URL === null) return [];
    const { data } = await axios.get<unknown>(`${API_URL}/packs`, {
      timeout: CATALOGUE_TIMEOUT_MS,
    });
    return catalogueSchema.parse(data);
  },
  downloadUrl: (id) => `${API_URL ?? ''}/packs/${id}`,
  readChoice: (id) => AsyncStorage.getItem(`pack.${id}`),
  saveChoice: (id, choice) => AsyncStorage.setItem(`pack.${id}`, choice),
  onDamage(id) {
    showToast(id === null ? t('packs.importDamaged') : t('packs.damaged', { name: packName(id) }));
  },
});

function resumeInterrupted(): void {
  const { isOffline, transfers } = packManager.store.getState();
  const wasCut = Object.values(transfers).some(
    (each) => each?.state === 'failed' && each.reason === 'network',
  );
  if (isOffline || wasCut) void packManager.update();
}

onReconnect(resumeInterrupted);

export function usePackState<Slice>(select: (state: PackState) => Slice): Slice {
  return useStore(packManager.store, select);
}

export function usePacks(): Pack[] {
  return usePackState(({ packs }) => packs);
}

export function useCredit(source: string): Credit | undefined {
  return usePackState(({ packs }) =>
    packs.flatMap(({ credits }) => credits).find(({ id }) => id === source),
  );
}
