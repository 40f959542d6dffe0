import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { openTab } from '../shell/links';
import { visibleTabs } from './tab-config';
import { useTabConfig } from './tab-store';

/** A launch that follows no link opens the bar's first tab. */
export function FirstTab(): null {
  const { q: linkedQuery } = useGlobalSearchParams<{ q?: string }>();
  const [isPlainLaunch] = useState(usePathname() === '/' && linkedQuery === undefined);
  useEffect(() => {
    const [first = 'search'] = visibleTabs(useTabConfig.getState());
    if (isPlainLaunch && first !== 'search') openTab(first);
  }, [isPlainLaunch]);
  return null;
}
