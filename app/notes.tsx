export { NotesScreen as default } from '@/lib/notes/notes-screen';
