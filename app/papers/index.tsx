export { PapersScreen as default } from '@/lib/papers/papers-screen';
