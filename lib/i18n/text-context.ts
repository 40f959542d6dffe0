import i18next from 'i18next';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

export const TextContext = createContext<TFunction>(i18next.t);

/**
 * The root layout's `t`, for rows and for pages that must open at once.
 * `useTranslation` subscribes and copies the i18next instance for each component that calls it.
 */
export function useText(): TFunction {
  return use(TextContext);
}
