/**
 * The router's own stack and tabs, in plain elements. Its ready-made views build headers and
 * animations that the web never shows, for every open page, on every navigation.
 */
import { Navigator, TabRouter } from 'expo-router';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { PageTabsProps } from './navigators';

/** Drawn once it has been in front. Behind another it keeps its layout, so going back is quick. */
function Page({ isInFront, children }: { isInFront: boolean; children: ReactNode }): ReactElement {
  const [wasShown, setShown] = useState(isInFront);
  if (isInFront && !wasShown) setShown(true);
  const look = isInFront ? 'bg-page' : '-z-10 [content-visibility:hidden]';
  return (
    <div aria-hidden={!isInFront} className={`box absolute inset-0 ${look}`}>
      {wasShown && children}
    </div>
  );
}

function Pages({ Bar }: Partial<PageTabsProps>): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <div className="box isolate flex-1">
        {state.routes.map(({ key }, place) => (
          <Page key={key} isInFront={place === state.index}>
            {descriptors[key]?.render()}
          </Page>
        ))}
      </div>
      {Bar !== undefined && <Bar route={state.routes[state.index]?.name} />}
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
