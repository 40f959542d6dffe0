/** The app's one pack manager, and the hooks that screens read it through. */
import axios from 'axios';
import { t } from 'i18next';
import { useStore } from 'zustand';

import coreListing from '@/build/core.json';
import type { Credit, Pack } from '@/core/dictionary/pack';
import { catalogueSchema, packListingSchema } from '@/core/protocol/packs';

import { showToast } from '../components/toast';
import { databaseFiles } from '../platform/databases';
import { API_URL } from '../platform/host';
import { PackManager } from './pack-manager';
import type { PackState } from './pack-manager';
import { packName } from './pack-name';

const CATALOGUE_TIMEOUT_MS = 15_000;

export const packManager = new PackManager({
  files: databaseFiles,
  core: packListingSchema.parse(coreListing),
  async fetchCatalogue() {
    if (API_URL === null) return [];
    const { data } = await axios.get<unknown>(`${API_URL}/packs`, {
      timeout: CATALOGUE_TIMEOUT_MS,
    });
    return catalogueSchema.parse(data);
  },
  downloadUrl: (id) => `${API_URL ?? ''}/packs/${id}`,
  onDamage(id) {
    showToast(t('packs.damaged', { name: packName(id) }));
  },
});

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
