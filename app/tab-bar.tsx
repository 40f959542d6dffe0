import { lazyScreen } from '@/lib/shell/lazy-screen';

export default lazyScreen(async () => (await import('@/lib/tab-bar/tab-bar-screen')).TabBarScreen);
