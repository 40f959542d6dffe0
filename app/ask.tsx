export { AskScreen as default } from '@/lib/ask/ask-screen';
