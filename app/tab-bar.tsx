import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('@/lib/shell/animated-parts')).TabBarScreen,
}));
