export { ConjugationScreen as default } from '@/lib/conjugation/conjugation-screen';
