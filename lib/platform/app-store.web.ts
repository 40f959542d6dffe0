import type { AppStore } from '../membership/store-billing';

export const appStore: AppStore | null = null;
