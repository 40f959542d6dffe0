export { SessionScreen as default } from '@/lib/review/session-screen';
