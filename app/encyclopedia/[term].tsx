export { TermScreen as default } from '@/lib/encyclopedia/term-screen';
