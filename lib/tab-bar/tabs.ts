import type { IconName } from '../components/icon';

/** In the order that a new user sees. */
export const TAB_NAMES = ['search', 'review', 'ai', 'reader', 'me'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const TABS: Record<TabName, { route: string; icon: IconName }> = {
  search: { route: 'index', icon: 'book-search' },
  review: { route: 'review', icon: 'cards' },
  ai: { route: 'ai', icon: 'creation' },
  reader: { route: 'reader', icon: 'book-open-variant' },
  me: { route: 'me', icon: 'account-circle' },
};
