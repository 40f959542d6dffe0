export { MeScreen as default } from '@/lib/settings/me-screen';
