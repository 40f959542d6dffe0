export { RootLayout as default } from '@/lib/shell/root-layout';
export { ErrorBoundary } from '@/lib/shell/failure';

export const unstable_settings = { initialRouteName: '(tabs)' };
