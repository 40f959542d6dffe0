export { EntryScreen as default } from '@/lib/entry/entry-screen';
