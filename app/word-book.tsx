export { WordBookScreen as default } from '@/lib/word-book/word-book-screen';
