export { SearchScreen as default } from '@/lib/search/search-screen';
