export { ListeningScreen as default } from '@/lib/pronunciation/listening-screen';
