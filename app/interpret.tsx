export { InterpretScreen as default } from '@/lib/interpret/interpret-screen';
