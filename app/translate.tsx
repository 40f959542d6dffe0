export { TranslateScreen as default } from '@/lib/translate/translate-screen';
