import i18next from 'i18next';
import type { TFunction } from 'i18next';
import { createContext, use, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type Translate = (key: string, values?: object) => string;

const TextContext = createContext<TFunction>(i18next.t);

/** Looks up each text that has no values in it only once. */
function remembering(translate: Translate): Translate {
  const known: Record<string, string> = {};
  return (key, values) =>
    values === undefined ? (known[key] ??= translate(key)) : translate(key, values);
}

export function TextScope({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const text = useMemo(() => remembering(t as unknown as Translate) as unknown as TFunction, [t]);
  return <TextContext value={text}>{children}</TextContext>;
}

/**
 * `t` for rows and for pages that must open at once. `useTranslation` subscribes, and copies
 * the i18next instance, for each component that calls it.
 */
export function useText(): TFunction {
  return use(TextContext);
}
