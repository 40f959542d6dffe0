export { VerbListScreen as default } from '@/lib/conjugation/verb-list-screen';
