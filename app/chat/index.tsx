export { ScenariosScreen as default } from '@/lib/chat/scenarios-screen';
