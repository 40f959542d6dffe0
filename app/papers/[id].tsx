export { PaperScreen as default } from '@/lib/papers/paper-screen';
