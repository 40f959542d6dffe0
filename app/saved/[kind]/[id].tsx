export { SavedScreen as default } from '@/lib/saved/saved-screen';
