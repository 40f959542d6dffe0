export { SpeakingScreen as default } from '@/lib/pronunciation/speaking-screen';
