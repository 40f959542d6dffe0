export { NotFoundScreen as default } from '@/lib/shell/not-found-screen';
