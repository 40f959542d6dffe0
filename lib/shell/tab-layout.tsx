import { memo } from 'react';
import type { ReactElement } from 'react';

import { PageTabs } from '../platform/navigators';
import { TabBar } from '../tab-bar/tab-bar';

export const TabLayout = memo(function TabLayout(): ReactElement {
  return <PageTabs Bar={TabBar} />;
});
