export { SavedListScreen as default } from '@/lib/saved/saved-list-screen';
