/**
 * The router's own stack and tabs, in plain elements. Its ready-made views build headers and
 * animations that the web never shows, for every open page, on every navigation.
 */
import { Navigator, TabRouter } from 'expo-router';
import type { ParamListBase, StackNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { PageShown } from '../hooks/use-gradual';
import type { PageTabsProps } from './navigators';

/** Measuring what is inside a hidden page makes the browser lay it out. */
function layOut(page: HTMLElement | null): void {
  page?.firstElementChild?.getBoundingClientRect();
}

interface PageProps {
  place: 'front' | 'behind' | 'coming';
  children: ReactNode;
}

/** A tab is drawn once it has been in front. A hidden page keeps its layout, and so shows quickly. */
function Page({ place, children }: PageProps): ReactElement {
  const [wasInFront, setInFront] = useState(place === 'front');
  if (place === 'front' && !wasInFront) setInFront(true);
  // The browser's Back restores the moment when the page was coming, but must close it.
  const isDrawn = place === 'coming' ? !wasInFront : wasInFront;
  const show = useRef<() => void>(undefined);
  const [shown] = useState(() => new Promise<void>((resolve) => (show.current = resolve)));
  useEffect(() => {
    if (wasInFront) show.current?.();
  }, [wasInFront]);
  const look = place === 'front' ? 'bg-page' : '-z-10 [content-visibility:hidden]';
  return (
    <div
      ref={place === 'coming' ? layOut : undefined}
      aria-hidden={place !== 'front'}
      className={`box absolute inset-0 [contain:strict] ${look}`}
    >
      <PageShown value={shown}>{isDrawn && children}</PageShown>
    </div>
  );
}

function Pages({ Bar }: Partial<PageTabsProps>): ReactElement {
  const { state, descriptors, describe, NavigationContent } = Navigator.useContext();
  const { routes, index } = state;
  const { preloadedRoutes = [] } = state as Partial<StackNavigationState<ParamListBase>>;
  const open = routes.map(({ key }, place) => (
    <Page key={key} place={place === index ? 'front' : 'behind'}>
      {descriptors[key]?.render()}
    </Page>
  ));
  const coming = preloadedRoutes.map((route) => (
    <Page key={route.key} place="coming">
      {describe(route, true).render()}
    </Page>
  ));
  return (
    <NavigationContent>
      <div className="box isolate flex-1">{[...open, ...coming]}</div>
      {Bar !== undefined && <Bar route={routes[index]?.name} />}
    </NavigationContent>
  );
}

export function PageStack(): ReactElement {
  return (
    <Navigator>
      <Pages />
    </Navigator>
  );
}

export function PageTabs({ Bar }: PageTabsProps): ReactElement {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }}>
      <Pages Bar={Bar} />
    </Navigator>
  );
}
