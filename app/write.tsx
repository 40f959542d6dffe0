export { WriteScreen as default } from '@/lib/write/write-screen';
