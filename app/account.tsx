export { AccountScreen as default } from '@/lib/account/account-screen';
