export { TranslationScreen as default } from '@/lib/entry/translation-screen';
