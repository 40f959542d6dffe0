export { SignInScreen as default } from '@/lib/account/sign-in-screen';
