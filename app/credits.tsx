export { CreditsScreen as default } from '@/lib/credits/credits-screen';
