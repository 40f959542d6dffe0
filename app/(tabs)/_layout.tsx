export { TabLayout as default } from '@/lib/shell/tab-layout';
