export { MissedScreen as default } from '@/lib/reference/missed-screen';
