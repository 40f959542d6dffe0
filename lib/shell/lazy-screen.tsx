import { lazy } from 'react';
import type { ComponentType, ReactElement } from 'react';

/** For a screen with heavy libraries, which the web then leaves out of the bundle that it starts with. */
export function lazyScreen(load: () => Promise<ComponentType>): () => ReactElement {
  const Loaded = lazy(async () => ({ default: await load() }));
  // The router gives each route a Suspense boundary.
  return function LazyScreen() {
    return <Loaded />;
  };
}
