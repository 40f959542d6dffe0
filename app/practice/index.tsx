export { PracticeScreen as default } from '@/lib/practice/practice-screen';
