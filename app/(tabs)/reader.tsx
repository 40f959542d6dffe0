export { LibraryScreen as default } from '@/lib/reader/library-screen';
