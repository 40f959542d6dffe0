export { SoundsScreen as default } from '@/lib/pronunciation/sounds-screen';
