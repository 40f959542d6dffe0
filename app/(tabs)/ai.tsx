export { HubScreen as default } from '@/lib/ai/hub-screen';
