export { ReadScreen as default } from '@/lib/reader/read-screen';
