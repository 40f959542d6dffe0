export { ShortTextScreen as default } from '@/lib/short-text/short-text-screen';
