export { AttemptScreen as default } from '@/lib/practice/attempt-screen';
