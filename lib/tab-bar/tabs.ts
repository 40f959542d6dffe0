import type { IconName } from '../components/icon';

/** In the order that a new user sees. */
export const TAB_NAMES = ['search', 'review', 'ai', 'reader', 'me'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const TABS: Record<TabName, { route: string; path: string; icon: IconName }> = {
  search: { route: 'index', path: '/', icon: 'book-search' },
  review: { route: 'review', path: '/review', icon: 'cards' },
  ai: { route: 'ai', path: '/ai', icon: 'creation' },
  reader: { route: 'reader', path: '/reader', icon: 'book-open-variant' },
  me: { route: 'me', path: '/me', icon: 'account-circle' },
};
